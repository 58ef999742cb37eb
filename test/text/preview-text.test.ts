import { EMPTY_APP_DATA } from '@/domain/app-data';
import { previewTriggers } from '@/domain/evaluation/trigger-preview';
import type { Match } from '@/domain/triggers/match-trigger';
import type { Reading } from '@/domain/triggers/source-state';
import type { Trigger } from '@/domain/triggers/trigger';
import { formatMatchCount, formatPreview } from '@/text/trigger-text';

import { buildTrigger, TEXT_CONTEXT } from '../support/trigger-text';

const NOW = '2027-01-11T10:24:00+01:00';
const NOW_MS = Date.parse(NOW);
const CAFE = { connectedSsid: 'Cafe', nearbySsids: ['Library'] };
const PRIVATE_TEXT = 'private text';

function formatLiveLine(trigger: Trigger, reading: Reading) {
  const sources = { [trigger.type]: { status: 'available', reading } };
  const previews = previewTriggers([trigger], [], { data: EMPTY_APP_DATA, sources, nowMs: NOW_MS });
  return formatPreview(previews[0]!, TEXT_CONTEXT, NOW_MS);
}

test.each<[string, Trigger, Reading]>([
  ['Matches now: ends at 17:00', buildTrigger('time'), null],
  ['No match: starts on Friday at 09:00', buildTrigger('time', { days: [5] }), null],
  ['No match: starts at 17:00', { ...buildTrigger('time'), isNegated: true }, null],
  [
    'Matches now: the times cover the whole week',
    buildTrigger('time', { days: [0, 1, 2, 3, 4, 5, 6], end: '09:00' }),
    null,
  ],
  ['No match: no such entry in the next 7 days', buildTrigger('calendar'), { entries: [] }],
  [
    'No match: battery at 80%, charging',
    buildTrigger('battery'),
    { levelPct: 80, isCharging: true },
  ],
  [
    'No match: a call is ringing, but with another number',
    buildTrigger('call', { phoneNumbers: ['112'] }),
    { callState: 'ringing', phoneNumber: '110', missedCalls: [] },
  ],
  ['No match: nothing connected', buildTrigger('accessory'), { accessories: [] }],
  ['No match: connected to Cafe', buildTrigger('wifi', { ssids: ['Office'] }), CAFE],
  ['Matches now: near Cafe and Library', buildTrigger('wifi', { mode: 'nearby' }), CAFE],
  [
    'Waiting for an answer…',
    buildTrigger('wifi', { mode: 'nearby' }),
    { connectedSsid: null, nearbySsids: null },
  ],
  ['Matches now: screen on and locked', buildTrigger('screen'), { isOn: true, isLocked: true }],
  [
    'Matches now: connected to Car stereo',
    buildTrigger('bluetooth'),
    { connectedAddresses: ['AA:01'] },
  ],
  [
    'No match: using another app',
    buildTrigger('application', { appIds: ['com.maps'] }),
    { foregroundAppId: 'com.launcher' },
  ],
  [
    'No match: 1.11 km away',
    buildTrigger('location', { lat: 52.5, lon: 13.4 }),
    { lat: 52.51, lon: 13.4, accuracyM: 5 },
  ],
  ['No match: phone upright', buildTrigger('orientation'), { position: 'portrait' }],
  ['No match: in another cell', buildTrigger('cell', { cellIds: ['a'] }), { cellId: 'b' }],
  [
    'No match: switched off until the next scan',
    buildTrigger('nfc', { tagIds: ['a'] }),
    { scans: [] },
  ],
  [
    'No match: GPS off',
    buildTrigger('radio', { radioStates: { gps: true } }),
    { wifi: true, gps: false },
  ],
  ['No match: no alarm is set', buildTrigger('alarm'), { nextAlarmAt: null }],
])('the live line reads "%s"', (expected, trigger, reading) => {
  expect(formatLiveLine(trigger, reading)).toBe(expected);
});

test('the live line omits the text of a message', () => {
  const messages = [{ phoneNumber: '112', text: PRIVATE_TEXT, at: NOW }];
  expect(formatLiveLine(buildTrigger('sms'), { messages })).toBe('Matches now: ends at 10:29');
});

test('the live line omits the text of a notification', () => {
  const notifications = [{ appId: 'com.maps', title: PRIVATE_TEXT, text: PRIVATE_TEXT }];
  expect(formatLiveLine(buildTrigger('notification'), { notifications })).toBe(
    'Matches now: such a notification is showing',
  );
});

test.each<[Match[], string]>([
  [['matched', 'unmatched', 'pending'], '1 of 3 triggers matches now'],
  [['matched', 'matched'], '2 of 2 triggers match now'],
  [['unmatched'], 'Its trigger does not match now'],
  [[], 'Needs an enabled trigger to start'],
])('the results %j read "%s"', (matches, expected) => {
  expect(formatMatchCount(matches)).toBe(expected);
});
