import type { SourceType } from '@/domain/triggers/source-state';
import type { Engine } from '@/engine/engine-types';
import type { Clock } from '@/ports/clock';

import { parseSignal, type Signal } from './signal';
import { handleActivationTap, handleResumeTap } from './tap-signals';

export type SignalTargets = {
  engine: Engine;
  clock: Clock;
  triggerSource: { handleSourceChange(type: SourceType): Promise<void> };
};

function routeSignal(targets: SignalTargets, signal: Signal): Promise<void> {
  const { engine, triggerSource } = targets;
  switch (signal.type) {
    case 'alarm':
      return engine.handleAlarm();
    case 'check':
      return engine.runCheck();
    case 'clockChange':
      return engine.handleClockChange();
    case 'resumeEvents':
      return handleResumeTap(targets);
    case 'activateProfile':
      return handleActivationTap(targets, signal);
    case 'sourceChange':
      return triggerSource.handleSourceChange(signal.sourceType);
    case 'activityPaused':
      // The task itself is the purpose: it keeps timers running for commands that a screen started.
      return Promise.resolve();
  }
}

/** Resolves when the engine has finished all the work that `signal` caused. */
export async function handleSignal(targets: SignalTargets, signal: Signal): Promise<void> {
  await targets.engine.start();
  try {
    await routeSignal(targets, signal);
  } finally {
    await targets.engine.waitUntilIdle();
  }
}

/** Never rejects: React Native would keep a rejected task, and its wake lock, until the timeout. */
export async function runSignalTask(targets: SignalTargets, signalJson: string): Promise<void> {
  try {
    await handleSignal(targets, parseSignal(signalJson));
  } catch (error) {
    console.error(`Handling signal ${signalJson} failed`, error);
  }
}
