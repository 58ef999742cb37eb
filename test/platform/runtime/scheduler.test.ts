import { createScheduler } from '@/platform/runtime/scheduler';

function createSchedulerWithFakes() {
  const nativeModule = {
    setAlarm: jest.fn(),
    getAlarmMs: jest.fn(),
    setBackgroundRequired: jest.fn(),
  };
  const backgroundTask = { registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() };
  const scheduler = createScheduler(nativeModule, backgroundTask, 'check');
  return { scheduler, nativeModule, backgroundTask };
}

test('requiring the background registers the 15-minute background task', async () => {
  const { scheduler, backgroundTask } = createSchedulerWithFakes();

  await scheduler.setBackgroundRequired(true);

  expect(backgroundTask.registerTaskAsync).toHaveBeenCalledWith('check', { minimumInterval: 15 });
});

test('releasing the background ends the service and the background task', async () => {
  const { scheduler, nativeModule, backgroundTask } = createSchedulerWithFakes();

  await scheduler.setBackgroundRequired(false);

  expect(nativeModule.setBackgroundRequired).toHaveBeenCalledWith(false);
  expect(backgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('check');
});

test('the service starts even when the background task cannot be registered', async () => {
  const { scheduler, nativeModule, backgroundTask } = createSchedulerWithFakes();
  backgroundTask.registerTaskAsync.mockRejectedValue(new Error('WorkManager unavailable'));

  await expect(scheduler.setBackgroundRequired(true)).rejects.toThrow('WorkManager unavailable');

  expect(nativeModule.setBackgroundRequired).toHaveBeenCalledWith(true);
});
