import type { Scheduler } from '@/ports/clock';

import type { RuntimeModule } from '../../../modules/attune-device/src/runtime-module';

const CHECK_INTERVAL_MINUTES = 15;

/** The part of expo-background-task in use. */
type BackgroundTaskLibrary = {
  registerTaskAsync(taskName: string, options: { minimumInterval: number }): Promise<void>;
  unregisterTaskAsync(taskName: string): Promise<void>;
};

/** `checkTaskName` names the expo-task-manager task that runs the periodic check. */
export function createScheduler(
  nativeModule: RuntimeModule,
  backgroundTask: BackgroundTaskLibrary,
  checkTaskName: string,
): Scheduler {
  return {
    setAlarm: (atMs) => nativeModule.setAlarm(atMs),
    getAlarmMs: () => nativeModule.getAlarmMs(),
    async setBackgroundRequired(isRequired) {
      // The native alarm comes first: expo-background-task runs only with a network connection.
      await nativeModule.setBackgroundRequired(isRequired);
      await (isRequired
        ? backgroundTask.registerTaskAsync(checkTaskName, {
            minimumInterval: CHECK_INTERVAL_MINUTES,
          })
        : backgroundTask.unregisterTaskAsync(checkTaskName));
    },
  };
}
