import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';

import {
  SETTING_KEYS,
  type SettingKey,
  type SettingValues,
} from '@/domain/settings/setting-values';
import type { SettingSupport } from '@/ports/device-settings';

import { createTestSettings } from './create-test-settings';

const API_LEVELS = [28, 33, 36];
const ASK = 'requiresUserAction';

/** Each differs from the fake phone's initial state. */
const VALUES: Required<SettingValues> = {
  ringerMode: 'vibrate',
  'volumes.ring': 43,
  'volumes.notification': 43,
  'volumes.system': 43,
  'volumes.media': 20,
  'volumes.alarm': 100,
  'volumes.call': 40,
  speakerphone: true,
  ringtoneUri: 'content://media/internal/audio/media/7',
  notificationSoundUri: 'content://media/internal/audio/media/8',
  alarmSoundUri: 'content://media/internal/audio/media/9',
  airplane: true,
  autoSync: true,
  mobileData: true,
  networkType: '3g',
  wifi: true,
  bluetooth: true,
  gps: true,
  nfc: true,
  hotspot: true,
  connectSsid: 'Office',
  screenTimeoutSec: 120,
  brightness: 80,
  autoRotate: true,
  wallpaperUri: 'file:///data/wallpapers/1',
  lockscreen: false,
  launchAppId: 'com.example.maps',
  lockDevice: true,
};

/** One result for every level, or one for each of `API_LEVELS`. */
type Expected = SettingSupport | SettingSupport[];

const EXPECTED: Record<SettingKey, { granted: Expected; denied: Expected }> = {
  ringerMode: { granted: 'ok', denied: 'denied' },
  'volumes.ring': { granted: 'ok', denied: 'denied' },
  'volumes.notification': { granted: 'ok', denied: 'denied' },
  'volumes.system': { granted: 'ok', denied: 'denied' },
  'volumes.media': { granted: 'ok', denied: 'ok' },
  'volumes.alarm': { granted: 'ok', denied: 'ok' },
  'volumes.call': { granted: 'ok', denied: 'ok' },
  speakerphone: {
    granted: ['ok', 'unsupported', 'unsupported'],
    denied: ['ok', 'unsupported', 'unsupported'],
  },
  ringtoneUri: { granted: 'ok', denied: 'denied' },
  notificationSoundUri: { granted: 'ok', denied: 'denied' },
  alarmSoundUri: { granted: 'ok', denied: 'denied' },
  airplane: { granted: 'ok', denied: ASK },
  autoSync: { granted: 'ok', denied: 'ok' },
  mobileData: { granted: 'ok', denied: ASK },
  networkType: { granted: [ASK, 'ok', 'ok'], denied: ASK },
  wifi: { granted: 'ok', denied: ['ok', ASK, ASK] },
  bluetooth: { granted: 'ok', denied: ['ok', 'denied', 'denied'] },
  gps: { granted: 'ok', denied: ASK },
  nfc: { granted: 'ok', denied: ASK },
  hotspot: { granted: ASK, denied: ASK },
  connectSsid: { granted: ['ok', ASK, ASK], denied: ['ok', ASK, ASK] },
  screenTimeoutSec: { granted: 'ok', denied: 'denied' },
  brightness: { granted: 'ok', denied: 'denied' },
  autoRotate: { granted: 'ok', denied: 'denied' },
  wallpaperUri: { granted: 'ok', denied: 'ok' },
  lockscreen: { granted: 'ok', denied: 'ok' },
  launchAppId: { granted: 'ok', denied: ['ok', 'denied', 'denied'] },
  lockDevice: { granted: 'ok', denied: 'denied' },
};

const cases = SETTING_KEYS.flatMap((key) =>
  (['granted', 'denied'] as const).flatMap((access) =>
    API_LEVELS.map((apiLevel, index) => {
      const results = EXPECTED[key][access];
      const expected = typeof results === 'string' ? results : results[index];
      return { key, access, apiLevel, expected, isGranted: access === 'granted' };
    }),
  ),
);

type Phone = ReturnType<typeof createTestSettings>['phone'];

function getDeviceState({ savedLevels, commands, elapsedMs, ...deviceState }: Phone) {
  return cloneDeep(deviceState);
}

test.each(cases)('$key on API $apiLevel with access $access is $expected', async (testCase) => {
  const { settings } = createTestSettings(testCase);

  expect(await settings.isSupported(testCase.key)).toBe(testCase.expected);
  expect(await settings.apply(testCase.key, VALUES[testCase.key])).toBe(testCase.expected);
});

test.each(cases)(
  '$key on API $apiLevel with access $access changes the phone only when it is ok',
  async (testCase) => {
    const { settings, phone } = createTestSettings(testCase);
    const initialState = getDeviceState(phone);

    await settings.apply(testCase.key, VALUES[testCase.key]);

    expect(isEqual(getDeviceState(phone), initialState)).toBe(testCase.expected !== 'ok');
  },
);

const WRITE_ONLY_KEYS: SettingKey[] = ['wallpaperUri', 'launchAppId', 'lockDevice'];

describe.each(
  cases.filter(
    ({ key, expected, isGranted }) =>
      isGranted && expected === 'ok' && !WRITE_ONLY_KEYS.includes(key),
  ),
)('$key on API $apiLevel', ({ key, apiLevel }) => {
  test('reads back the applied value', async () => {
    const { settings } = createTestSettings({ apiLevel });

    await settings.apply(key, VALUES[key]);

    expect(await settings.readValue(key)).toBe(VALUES[key]);
  });

  test('returns to its initial state when the value read earlier is applied', async () => {
    const { settings, phone } = createTestSettings({ apiLevel });
    const initialState = getDeviceState(phone);
    const savedValue = await settings.readValue(key);

    await settings.apply(key, VALUES[key]);
    await settings.apply(key, savedValue!);

    expect(getDeviceState(phone)).toEqual(initialState);
  });
});

test.each(WRITE_ONLY_KEYS)('%s has no value to restore', async (key) => {
  expect(await createTestSettings().settings.readValue(key)).toBeUndefined();
});

test.each([
  'wifi',
  'bluetooth',
  'mobileData',
  'networkType',
  'gps',
  'nfc',
  'hotspot',
  'connectSsid',
  'speakerphone',
] as const)('%s is unsupported without its hardware', async (key) => {
  const { settings } = createTestSettings({ apiLevel: 28, hardware: [] });

  expect(await settings.isSupported(key)).toBe('unsupported');
});
