import type { Engine } from '@/engine/engine-types';
import { createStore } from '@/engine/store';
import { runSignalTask } from '@/tasks/signal-task';

/** Each call is recorded when it finishes, one turn of the event loop after it was made. */
function createTargets() {
  const calls: unknown[][] = [];
  const createMethod = (name: string) =>
    jest.fn(async (...callArguments: unknown[]) => {
      await new Promise((resolve) => setImmediate(resolve));
      calls.push([name, ...callArguments]);
    });
  const engine = {
    store: createStore(),
    start: createMethod('start'),
    waitUntilIdle: createMethod('waitUntilIdle'),
    handleAlarm: createMethod('handleAlarm'),
    handleClockChange: createMethod('handleClockChange'),
    runCheck: createMethod('runCheck'),
    resumeEvents: createMethod('resumeEvents'),
    activateProfile: createMethod('activateProfile'),
  };
  const triggerSource = { handleSourceChange: createMethod('handleSourceChange') };
  const clock = { getNowMs: () => 0 };
  const runTask = (signalJson: string) =>
    runSignalTask({ engine: engine as unknown as Engine, clock, triggerSource }, signalJson);
  return { calls, engine, runTask };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ type: 'alarm' }, ['handleAlarm']],
  [{ type: 'check' }, ['runCheck']],
  [{ type: 'clockChange' }, ['handleClockChange']],
  [{ type: 'resumeEvents' }, ['resumeEvents']],
  [{ type: 'sourceChange', sourceType: 'sms' }, ['handleSourceChange', 'sms']],
  [
    { type: 'activateProfile', profileId: 'work', source: 'widget', receivedAtMs: 0 },
    ['activateProfile', 'work', { source: 'widget' }],
  ],
])('%j is handled between the start of the engine and its idle state', async (signal, call) => {
  const { calls, runTask } = createTargets();

  await runTask(JSON.stringify(signal));

  expect(calls).toEqual([['start'], call, ['waitUntilIdle']]);
});

test('leaving the app keeps a task alive until running commands have finished', async () => {
  const { calls, runTask } = createTargets();

  await runTask('{"type":"activityPaused"}');

  expect(calls).toEqual([['start'], ['waitUntilIdle']]);
});

test.each([
  '{',
  '{"type":"deleteProfile","profileId":"work"}',
  '{"type":"activateProfile","profileId":"work","source":"event","receivedAtMs":0}',
  '{"type":"sourceChange","sourceType":"time"}',
])('the invalid signal %s is logged and reaches nothing', async (signalJson) => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { calls, runTask } = createTargets();

  await runTask(signalJson);

  expect(calls).toEqual([]);
  expect(logError).toHaveBeenCalledTimes(1);
});

test('a failed command still ends the task normally, once the engine is idle', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { calls, engine, runTask } = createTargets();
  engine.handleAlarm.mockRejectedValue(new Error('Evaluation failed'));

  await runTask('{"type":"alarm"}');

  expect(calls).toEqual([['start'], ['waitUntilIdle']]);
});
