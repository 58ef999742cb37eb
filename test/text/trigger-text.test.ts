import type { Trigger } from '@/domain/triggers/trigger';
import { formatTrigger, formatTriggerBrief, formatTriggerCondition } from '@/text/trigger-text';

import { buildTrigger, TEXT_CONTEXT } from '../support/trigger-text';

const PLACE = { lat: 52.5, lon: 13.4 };

describe.each<[Trigger, string, string, string]>([
  [
    buildTrigger('time'),
    'Mon–Fri, 09:00–17:00',
    'Outside Mon–Fri, 09:00–17:00',
    'Mon–Fri 09:00–17:00',
  ],
  [
    buildTrigger('time', { days: [0, 1, 2, 3, 4, 5, 6] }),
    'Daily, 09:00–17:00',
    'Outside 09:00–17:00',
    'Daily 09:00–17:00',
  ],
  [
    buildTrigger('calendar'),
    'During a busy entry in any calendar',
    'Not during a busy entry in any calendar',
    'When busy',
  ],
  [
    buildTrigger('battery', { charging: 'any' }),
    'Battery up to 20%',
    'Battery not up to 20%',
    'Up to 20%',
  ],
  [
    buildTrigger('battery', { maxPct: 100, charging: 'yes' }),
    'Charging',
    'Not charging',
    'Charging',
  ],
  [
    buildTrigger('battery', { minPct: 10 }),
    'Battery at 10–20%, not charging',
    'Battery not at 10–20%, or charging',
    'At 10–20%',
  ],
  [buildTrigger('call'), 'A call is ringing', 'No call is ringing', 'Ringing'],
  [
    buildTrigger('call', { callState: 'missed', phoneNumbers: ['112'] }),
    'Within 5 min of a missed call from 112',
    'Not within 5 min of a missed call from 112',
    'Missed call',
  ],
  [
    buildTrigger('accessory', { accessories: ['usbAudio'] }),
    'USB audio connected',
    'No USB audio connected',
    'USB audio',
  ],
  [
    buildTrigger('wifi', { ssids: ['eduroam'] }),
    'Connected to eduroam',
    'Not connected to eduroam',
    'eduroam',
  ],
  [
    buildTrigger('wifi', { mode: 'notConnected' }),
    'Not connected to any Wi-Fi',
    'Connected to any Wi-Fi',
    'Not on Wi-Fi',
  ],
  [buildTrigger('screen', { screenState: 'off' }), 'Screen off', 'Screen on', 'Screen off'],
  [
    buildTrigger('bluetooth', { addresses: ['AA:01'] }),
    'Connected to Car stereo',
    'Not connected to Car stereo',
    'Car stereo',
  ],
  [
    buildTrigger('sms'),
    'Within 5 min of a message',
    'Not within 5 min of a message',
    'Any message',
  ],
  [
    buildTrigger('notification', { appIds: ['com.maps'] }),
    'A notification from Maps is showing',
    'No notification from Maps is showing',
    'Maps',
  ],
  [buildTrigger('application', { appIds: ['com.maps'] }), 'Using Maps', 'Not using Maps', 'Maps'],
  [
    buildTrigger('location', { ...PLACE, radiusM: 1500, label: 'Home' }),
    'Within 1.5 km of Home',
    'More than 1.5 km from Home',
    'Home',
  ],
  [buildTrigger('orientation'), 'Phone face down', 'Phone not face down', 'Face down'],
  [
    buildTrigger('cell', { cellIds: ['a', 'b'] }),
    'In one of 2 saved cells',
    'Not in one of 2 saved cells',
    '2 cells',
  ],
  [
    buildTrigger('nfc', { tagIds: ['a'] }),
    'Switched on with the tag',
    'Switched off with the tag',
    '1 tag',
  ],
  [
    buildTrigger('radio', { radioStates: { wifi: true, gps: false } }),
    'Wi-Fi on and GPS off',
    'Wi-Fi off or GPS on',
    'Wi-Fi on and GPS off',
  ],
  [
    buildTrigger('alarm'),
    'Within 10 min after an alarm',
    'Not within 10 min after an alarm',
    '10 min after',
  ],
])('trigger %#', (trigger, title, negatedTitle, brief) => {
  test(`reads "${title}"`, () => {
    expect(formatTrigger(trigger, TEXT_CONTEXT)).toBe(title);
  });

  test(`negated, reads "${negatedTitle}"`, () => {
    expect(formatTrigger({ ...trigger, isNegated: true }, TEXT_CONTEXT)).toBe(negatedTitle);
  });

  test(`has the chip "${brief}"`, () => {
    expect(formatTriggerBrief(trigger, TEXT_CONTEXT)).toBe(brief);
  });
});

test.each([
  [[5, 6, 0, 1], 'Fri–Mon'],
  [[0, 6], 'Sat, Sun'],
  [[0, 1, 3], 'Mon, Wed, Sun'],
])('the days %j read "%s"', (days, expected) => {
  expect(formatTrigger(buildTrigger('time', { days }), TEXT_CONTEXT)).toBe(
    `${expected}, 09:00–17:00`,
  );
});

test('equal times read as a whole day', () => {
  const trigger = buildTrigger('time', { start: '00:00', end: '00:00' });
  expect(formatTrigger(trigger, TEXT_CONTEXT)).toBe('Mon–Fri, all day');
});

test('days and times follow the locale', () => {
  const locale = { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 };
  expect(formatTrigger(buildTrigger('time', { days: [0, 3] }), { locale })).toMatch(
    /^Sun, Wed, 9:00\sAM–5:00\sPM$/,
  );
});

test('an app that is not installed is not shown by its id', () => {
  const trigger = buildTrigger('application', { appIds: ['com.example.removed'] });
  expect(formatTrigger(trigger, TEXT_CONTEXT)).toBe('Using the chosen app');
});

test('a condition starts in lower case and keeps the case of names', () => {
  const trigger = buildTrigger('wifi', { ssids: ['Office'] });
  expect(formatTriggerCondition(trigger, TEXT_CONTEXT)).toBe('connected to Office');
});
