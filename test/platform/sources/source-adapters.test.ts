import { createSourceAdapters } from '@/platform/sources/source-adapters';

import { convertToReading } from './source-results';

const AT = '2027-01-11T06:30:00.000Z';
const AT_MS = Date.parse(AT);

function createAdapters(batteryLevel = 1) {
  const libraries = {
    battery: { getBatteryLevelAsync: () => Promise.resolve(batteryLevel) },
    calendar: { listEvents: () => Promise.resolve([]) },
    location: { getLastKnownPositionAsync: () => Promise.resolve(null) },
  };
  return createSourceAdapters(libraries, { getNowMs: () => AT_MS });
}

const adapters = createAdapters();

describe('accessory', () => {
  test.each([
    ['the built-in earpiece and speaker', [1, 2], null, []],
    ['wired headphones', [2, 4], null, ['wiredHeadset']],
    ['a USB headset', [2, 22], null, ['usbAudio']],
    ['a headset with two Bluetooth profiles', [7, 8], null, ['bluetoothAudio']],
    ['a car dock', [2], 2, ['carDock']],
    ['a digital desk dock', [2], 4, ['deskDock']],
    ['a phone taken out of its dock', [2], 0, []],
  ])('reads %s', async (_description, audioDeviceTypes, dockState, accessories) => {
    const reading = await convertToReading(adapters.accessory, { audioDeviceTypes, dockState });

    expect(reading).toEqual({ accessories });
  });
});

describe('alarm', () => {
  test.each([
    ["a clock app's alarm counts", AT_MS, 'com.example.clock', AT],
    ['an alarm with no creator counts', AT_MS, null, AT],
    ["a calendar app's reminder does not count", AT_MS, 'com.example.calendar', null],
    ['no alarm is null', null, null, null],
  ])('%s', async (_description, triggerAtMs, creatorAppId, nextAlarmAt) => {
    const snapshot = { triggerAtMs, creatorAppId, clockAppIds: ['com.example.clock'] };

    expect(await convertToReading(adapters.alarm, snapshot)).toEqual({ nextAlarmAt });
  });
});

describe('application', () => {
  test.each([
    ['the app that resumed last is in the foreground', true, 'com.example.maps'],
    ['no app is in the foreground while the screen is off', false, null],
  ])('%s', async (_description, isScreenOn, foregroundAppId) => {
    const snapshot = { isScreenOn, lastResumedAppId: 'com.example.maps' };

    expect(await convertToReading(adapters.application, snapshot)).toEqual({ foregroundAppId });
  });
});

describe('battery', () => {
  test('the level is a whole percentage, and plugged in counts as charging', async () => {
    const { battery } = createAdapters(Math.fround(0.29));

    const reading = await convertToReading(battery, { isPluggedIn: true });

    expect(reading).toEqual({ levelPct: 29, isCharging: true });
  });

  test('an unknown level is no answer', async () => {
    const { battery } = createAdapters(-1);

    expect(await convertToReading(battery, { isPluggedIn: false })).toBe('noAnswer');
  });
});

describe('nfc', () => {
  test.each([
    ['a tag that is discovered again at once is one scan', '04A1', 400, 1],
    ['a tag that is scanned again later is two scans', '04A1', 5000, 2],
    ['two tags in quick succession are two scans', '04B2', 400, 2],
  ])('%s', async (_description, secondTagId, intervalMs, scanCount) => {
    const occurrences = [
      { tagId: '04A1', atMs: AT_MS },
      { tagId: secondTagId, atMs: AT_MS + intervalMs },
    ];

    const reading = await convertToReading(adapters.nfc, { occurrences });

    expect(reading).toHaveProperty('scans.length', scanCount);
  });
});

describe('notification', () => {
  const chat = { appId: 'com.example.chat', title: null, text: 'Hello', expandedText: 'On call' };
  const mail = { appId: 'com.example.mail', title: 'Inbox', text: null, expandedText: null };

  test('the text includes the expanded text', async () => {
    expect(await convertToReading(adapters.notification, { notifications: [chat] })).toEqual({
      notifications: [{ appId: 'com.example.chat', title: '', text: 'Hello\nOn call' }],
    });
  });

  test('a reordering gives the same reading', async () => {
    expect(await convertToReading(adapters.notification, { notifications: [mail, chat] })).toEqual(
      await convertToReading(adapters.notification, { notifications: [chat, mail] }),
    );
  });

  test('a listener that is not connected yet is no answer', async () => {
    expect(await convertToReading(adapters.notification, { notifications: null })).toBe('noAnswer');
  });
});

test('the parts of a long SMS are one message, timed by its arrival', async () => {
  const occurrences = [{ phoneNumber: 'Bank', textParts: ['Call me ur', 'gently'], atMs: AT_MS }];

  expect(await convertToReading(adapters.sms, { occurrences })).toEqual({
    messages: [{ phoneNumber: 'Bank', text: 'Call me urgently', at: AT }],
  });
});

test('a radio that Android does not report stays missing', async () => {
  expect(await convertToReading(adapters.radio, { wifi: true })).toStrictEqual({ wifi: true });
});

test('the screen state is reported as it is', async () => {
  const snapshot = { isOn: true, isLocked: true };

  expect(await convertToReading(adapters.screen, snapshot)).toEqual(snapshot);
});
