import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState } from 'react-native';

import { handleSignal, runSignalTask, type SignalTargets } from './signal-task';

/** Must equal `TASK_NAME` in HeadlessTaskRunner.kt. */
const SIGNAL_TASK_NAME = 'AttuneSignal';

export const CHECK_TASK_NAME = 'periodic-check';

/** Connects the engine to everything that wakes the app. Call it while the entry file loads. */
export function registerTasks(targets: SignalTargets): void {
  AppRegistry.registerHeadlessTask(
    SIGNAL_TASK_NAME,
    () =>
      ({ signalJson }: { signalJson: string }) =>
        runSignalTask(targets, signalJson),
  );

  defineTask(CHECK_TASK_NAME, async () => {
    await handleSignal(targets, { type: 'check' });
    return BackgroundTaskResult.Success;
  });

  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void handleSignal(targets, { type: 'check' });
  });
}
