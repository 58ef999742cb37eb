import { readdirSync } from 'node:fs';
import path from 'node:path';

import type * as Expo from 'expo';
import type * as ReactNative from 'react-native';

import { type Seed, storeSeed } from '../../dev/fakes/seed-data';
import { createFakeStorage } from '../../dev/fakes/fake-storage';
import { createNotificationHarness } from '../platform/notifications/notification-harness';
import { createFakeSettingsModule } from '../platform/settings/fake-settings-module';
import { createSourceDevice } from '../platform/sources/fake-source-device';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

const SEED: Seed = {
  profiles: [{ id: 'work', settings: { ringerMode: 'vibrate' } }],
  appSettings: { toast: false },
};

const resolveEmpty = () => Promise.resolve(null);

function listScreenModules() {
  const files = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(app\/.*|pages\/.*|components\/.*|root)\.tsx?$/.test(file))
    .map((file) => path.join(SOURCE_DIRECTORY, file));
  return [...files, 'expo-router'];
}

/** Evaluates index.ts with no window, and runs the task that Kotlin starts for a widget tap. */
async function tapWidgetInDeadProcess() {
  jest.resetModules();
  const evaluatedScreenModules: string[] = [];
  for (const name of listScreenModules()) {
    jest.doMock(name, () => evaluatedScreenModules.push(name));
  }

  const { native, phone } = createFakeSettingsModule();
  const nativeModules: Record<string, object> = {
    AttuneSettings: native,
    AttuneSources: createSourceDevice({}).nativeModule,
    AttuneRuntime: {
      setAlarm: resolveEmpty,
      getAlarmMs: resolveEmpty,
      setBackgroundRequired: resolveEmpty,
    },
    AttuneHome: { saveSnapshot: resolveEmpty, cancelUserActions: resolveEmpty },
  };
  const expo = jest.requireActual<typeof Expo>('expo');
  jest.doMock('expo', () => ({
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name: string) =>
      nativeModules[name] ?? expo.requireNativeModule<object>(name),
  }));
  jest.doMock('expo-calendar', () => ({}));
  jest.doMock('expo-notifications', () => createNotificationHarness().library);
  const storage = createFakeStorage();
  await storeSeed(storage, SEED);
  jest.doMock('@react-native-async-storage/async-storage', () => storage);

  const { AppRegistry } = jest.requireActual<typeof ReactNative>('react-native');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('../../index');

  const [, createTask] = registerHeadlessTask.mock.calls.find(([name]) => name === 'AttuneSignal')!;
  const signal = { type: 'activateProfile', profileId: 'work', source: 'widget', receivedAtMs: 0 };
  await createTask()({ signalJson: JSON.stringify(signal) });
  return { evaluatedScreenModules, phone };
}

test('a headless start evaluates no screen module', async () => {
  const { evaluatedScreenModules } = await tapWidgetInDeadProcess();

  expect(evaluatedScreenModules).toEqual([]);
});

test("a signal task reaches the native module's setting call", async () => {
  const { phone } = await tapWidgetInDeadProcess();

  expect(phone.audio.ringerMode).toBe('vibrate');
});
