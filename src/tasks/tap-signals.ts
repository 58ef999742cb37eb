import type { Engine } from '@/engine/engine-types';
import { getState } from '@/engine/store';
import { createTaskQueues } from '@/engine/task-queues';
import type { Clock } from '@/ports/clock';

import type { Signal } from './signal';

type ActivationSignal = Extract<Signal, { type: 'activateProfile' }>;
type TapTargets = { engine: Engine; clock: Clock };

/** Taps run in order, so that `isAlreadyActivated` sees the log entries of all earlier ones. */
const enqueueTap = createTaskQueues().createQueue();

/** Kotlin delivers a signal again when JavaScript or the process ended before its task did. */
function isAlreadyActivated({ engine, clock }: TapTargets, signal: ActivationSignal): boolean {
  const latestChoice = getState(engine.store).data.log.findLast(({ cause }) => cause === 'chosen');
  if (latestChoice?.profileId !== signal.profileId) return false;
  const chosenAtMs = Date.parse(latestChoice.at);
  // An entry from the future was written before the clock was set back.
  return chosenAtMs >= signal.receivedAtMs && chosenAtMs <= clock.getNowMs();
}

export function handleActivationTap(targets: TapTargets, signal: ActivationSignal): Promise<void> {
  return enqueueTap(async () => {
    if (isAlreadyActivated(targets, signal)) return;
    await targets.engine.activateProfile(signal.profileId, { source: signal.source });
  });
}

export function handleResumeTap({ engine }: TapTargets): Promise<void> {
  return enqueueTap(() => engine.resumeEvents());
}
