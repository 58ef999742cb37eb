import { keepIfEqual } from '@/domain/collections';
import type { SettingKey } from '@/domain/settings/setting-values';

import type { AutomationRunner, EngineParts } from './automation-runner';
import { type Capabilities, readCapabilities } from './capabilities';
import { planSkippedSettings } from './skipped-settings';
import { getState, updateState } from './store';
import type { Enqueue } from './task-queues';

/**
 * Returns the function that reads the capabilities and acts on new ones. It reads in its own queue,
 * because the many device calls would delay a signal in the command queue.
 */
export function createCapabilityRefresh(
  { services, store, statusPublisher }: EngineParts,
  runner: AutomationRunner,
  enqueueCommand: Enqueue,
  enqueueRefresh: Enqueue,
): () => Promise<void> {
  async function applyCapabilities(
    previous: Capabilities | null,
    next: Capabilities | null,
  ): Promise<void> {
    const isNewlyAllowed = (key: SettingKey): boolean =>
      next?.settings[key] === 'ok' && previous?.settings[key] !== 'ok';
    const { data } = getState(store);
    const nowMs = services.clock.getNowMs();
    await runner.runChange(
      await planSkippedSettings(data, services.deviceSettings, isNewlyAllowed, nowMs),
    );

    if (previous === null || next === previous) return;
    // A notification that Android refused earlier may be allowed now.
    statusPublisher.invalidateStatus();
    await runner.runCommand({ type: 'check' });
  }

  return () =>
    enqueueRefresh(async () => {
      const previous = getState(store).capabilities;
      const capabilities = keepIfEqual(previous, (await readCapabilities(services)) ?? previous);
      updateState(store, { capabilities });
      await enqueueCommand(() => applyCapabilities(previous, capabilities));
    });
}
