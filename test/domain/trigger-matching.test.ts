import type { TriggerState } from '@/domain/triggers/definition';
import { matchTrigger } from '@/domain/triggers/match-trigger';
import { createTrigger, getTriggerDefinition } from '@/domain/triggers/registry';
import type { Reading } from '@/domain/triggers/source-state';
import type { Trigger, TriggerParams, TriggerType } from '@/domain/triggers/trigger';

import { getTimeMs } from '../support/phone';

const NOW_MS = getTimeMs('10:00');
const toIso = (time: string) => new Date(getTimeMs(time)).toISOString();

function matchReading<Type extends TriggerType>(
  type: Type,
  params: Partial<TriggerParams<Type>>,
  reading: Reading<Type>,
  state: TriggerState = {},
  nowMs = NOW_MS,
) {
  const allParams = { ...getTriggerDefinition(type).defaultParams, ...params };
  const trigger = { ...createTrigger(type, 'trigger', 'event'), params: allParams } as Trigger;
  return matchTrigger(trigger, { status: 'available', reading }, state, nowMs);
}

function isMatched<Type extends TriggerType>(...args: Parameters<typeof matchReading<Type>>) {
  return matchReading(...args).match === 'matched';
}

describe('calendar', () => {
  const entry = {
    calendarId: 'work',
    title: 'Weekly Planning',
    startAt: toIso('09:30'),
    endAt: toIso('10:30'),
    isAllDay: false,
    isBusy: true,
  };

  test.each([
    ['an entry in progress', {}, {}, true],
    ['an entry that ends now', {}, { endAt: toIso('10:00') }, false],
    ['an entry within the lead time', { leadSec: 600 }, { startAt: toIso('10:10') }, true],
    ['another calendar', { calendarIds: ['family'] }, {}, false],
    ['a title in another case', { titleContains: 'planning' }, {}, true],
    ['an all-day entry by default', {}, { isAllDay: true }, false],
    ['a free entry when busy is required', { isBusyOnly: true }, { isBusy: false }, false],
  ])('%s', (_title, params, fields, expected) => {
    expect(isMatched('calendar', params, { entries: [{ ...entry, ...fields }] })).toBe(expected);
  });

  test('back-to-back entries have one boundary, at the end of the last', () => {
    const entries = [entry, { ...entry, startAt: toIso('10:30'), endAt: toIso('11:00') }];
    expect(matchReading('calendar', {}, { entries }).boundaryMs).toBe(getTimeMs('11:00'));
  });
});

test.each([
  [9, false, false],
  [10, false, true],
  [20, false, true],
  [21, false, false],
  [15, true, false],
])(
  'battery 10–20%% unplugged: level %i, charging %s gives %s',
  (levelPct, isCharging, expected) => {
    const params = { minPct: 10, maxPct: 20, charging: 'no' } as const;
    expect(isMatched('battery', params, { levelPct, isCharging })).toBe(expected);
  },
);

describe('call', () => {
  test.each([
    ['0171 2345678', '+49 171 2345678', true],
    ['555-0142', '+1 (202) 555-0142', true],
    ['0171 2345678', '0172 2345678', false],
    ['22000', '+49 171 2322000', false],
    ['22000', '22 000', true],
    ['Bank24', 'BANK24', true],
    ['Bank24', 'Shop24', false],
    ['0171 2345678', null, false],
  ])('listed %s against caller %s gives %s', (listed, phoneNumber, expected) => {
    const reading = { callState: 'ringing' as const, phoneNumber, missedCalls: [] };
    expect(isMatched('call', { phoneNumbers: [listed] }, reading)).toBe(expected);
  });

  test('a withheld number matches an empty list', () => {
    const reading = { callState: 'ringing' as const, phoneNumber: null, missedCalls: [] };
    expect(isMatched('call', {}, reading)).toBe(true);
  });

  test('a missed call matches until its duration ends', () => {
    const missedCalls = [{ phoneNumber: '12345', at: toIso('09:58') }];
    const reading = { callState: 'idle' as const, phoneNumber: null, missedCalls };
    expect(matchReading('call', { callState: 'missed', durationSec: 300 }, reading)).toMatchObject({
      match: 'matched',
      boundaryMs: getTimeMs('10:03'),
    });
  });
});

describe('wifi', () => {
  test.each([
    ['connected', ['Office'], 'office', [], false],
    ['connected', [], 'Cafe', [], true],
    ['connected', [], null, [], false],
    ['notConnected', ['Office'], 'Cafe', [], true],
    ['notConnected', [], 'Cafe', [], false],
    ['nearby', ['Office'], null, ['Office'], true],
    ['nearby', ['Office'], 'Office', [], true],
  ] as const)(
    '%s to %j, on %s, near %j gives %s',
    (mode, ssids, connectedSsid, nearby, expected) => {
      const reading = { connectedSsid, nearbySsids: [...nearby] };
      expect(isMatched('wifi', { mode, ssids: [...ssids] }, reading)).toBe(expected);
    },
  );

  test('nearby is pending before the first scan', () => {
    const reading = { connectedSsid: null, nearbySsids: null };
    expect(matchReading('wifi', { mode: 'nearby' }, reading).match).toBe('pending');
  });
});

describe('sms', () => {
  test('remembers only the time of a matching message', () => {
    const messages = [{ phoneNumber: '12345', text: 'Secret', at: toIso('09:59') }];
    expect(matchReading('sms', {}, { messages }).state).toEqual({ occurredAt: toIso('09:59') });
  });

  test('matches from its state after the message is gone', () => {
    expect(isMatched('sms', {}, { messages: [] }, { occurredAt: toIso('09:59') })).toBe(true);
  });
});

describe('nfc toggle', () => {
  const scans = [{ tagId: 'desk', at: toIso('09:59') }];

  test('a scan that was already handled does not toggle again', () => {
    const { state } = matchReading('nfc', { tagIds: ['desk'] }, { scans });
    expect(isMatched('nfc', { tagIds: ['desk'] }, { scans }, state)).toBe(true);
  });

  test('a second scan switches it off', () => {
    const { state } = matchReading('nfc', { tagIds: ['desk'] }, { scans });
    const reading = { scans: [...scans, { tagId: 'desk', at: toIso('10:00') }] };
    expect(isMatched('nfc', { tagIds: ['desk'] }, reading, state)).toBe(false);
  });
});

describe('alarm', () => {
  const params = { leadSec: 300, durationSec: 600 };

  test('matches from the lead time', () => {
    expect(isMatched('alarm', params, { nextAlarmAt: toIso('10:05') })).toBe(true);
  });

  test('keeps matching after the alarm rang and the reading moved on', () => {
    const state = { upcomingAlarmAt: toIso('09:55') };
    expect(matchReading('alarm', params, { nextAlarmAt: null }, state)).toMatchObject({
      match: 'matched',
      boundaryMs: getTimeMs('10:05'),
    });
  });

  test('stops matching when the alarm is cancelled before it rings', () => {
    const state = { upcomingAlarmAt: toIso('10:02') };
    expect(isMatched('alarm', params, { nextAlarmAt: null }, state)).toBe(false);
  });
});

describe('other types', () => {
  test('accessory matches any listed one', () => {
    const params = { accessories: ['carDock' as const, 'usbAudio' as const] };
    expect(isMatched('accessory', params, { accessories: ['usbAudio'] })).toBe(true);
  });

  test('screen is not unlocked while it is off', () => {
    expect(isMatched('screen', { screenState: 'unlocked' }, { isOn: false, isLocked: false })).toBe(
      false,
    );
  });

  test('bluetooth compares addresses in any case', () => {
    expect(
      isMatched('bluetooth', { addresses: ['aa:bb'] }, { connectedAddresses: ['AA:BB'] }),
    ).toBe(true);
  });

  test('notification finds its text in the title', () => {
    const notifications = [{ appId: 'com.example.chat', title: 'Urgent', text: '' }];
    expect(isMatched('notification', { textContains: 'urgent' }, { notifications })).toBe(true);
  });

  test("notification ignores the app's own", () => {
    const notifications = [{ appId: 'app.attune.profiles', title: 'Work', text: '' }];
    expect(isMatched('notification', {}, { notifications })).toBe(false);
  });

  test('application matches the foreground app', () => {
    expect(isMatched('application', { appIds: ['maps'] }, { foregroundAppId: 'maps' })).toBe(true);
  });

  test.each([
    [111, false],
    [112, true],
  ])('location 111.2 m away with radius %i gives %s', (radiusM, expected) => {
    const reading = { lat: 52.521, lon: 13.405, accuracyM: 10 };
    expect(isMatched('location', { lat: 52.52, lon: 13.405, radiusM }, reading)).toBe(expected);
  });

  test('orientation matches a listed position', () => {
    expect(isMatched('orientation', { positions: ['faceDown'] }, { position: 'faceDown' })).toBe(
      true,
    );
  });

  test('cell does not match without service', () => {
    expect(isMatched('cell', { cellIds: ['1'] }, { cellId: null })).toBe(false);
  });

  test('radio needs every listed state', () => {
    const params = { radioStates: { wifi: true, gps: false } };
    expect(isMatched('radio', params, { wifi: true, gps: true })).toBe(false);
  });
});
