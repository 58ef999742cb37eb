import { formatFinding } from '@/text/finding-text';

import type { TriggerSeed } from '../../../dev/fakes/seed-data';
import { createWifiTrigger, createWindow } from '../../support/phone';
import { checkSetup, createEvent, listProblems } from './check-setup';

const OFFICE_WIFI = createWifiTrigger('Office');
const ANY_WIFI: TriggerSeed = { type: 'wifi', params: { ssids: [], mode: 'connected' } };
const NFC: TriggerSeed = { type: 'nfc', params: { tagIds: ['tag'], durationSec: null } };

const negate = (trigger: TriggerSeed): TriggerSeed => ({ ...trigger, isNegated: true });

function createBattery(minPct: number, maxPct: number): TriggerSeed {
  return { type: 'battery', params: { minPct, maxPct, charging: 'any' } };
}

function createLocation(lat: number): TriggerSeed {
  return { type: 'location', params: { lat, lon: 13, radiusM: 1000 } };
}

function createScreen(screenState: 'on' | 'off' | 'unlocked'): TriggerSeed {
  return { type: 'screen', params: { screenState } };
}

function createRadio(wifi: boolean): TriggerSeed {
  return { type: 'radio', params: { radioStates: { wifi } } };
}

function createDayWindow(day: number, start: string, end: string): TriggerSeed {
  return { type: 'time', params: { days: [day], start, end } };
}

test('an event whose triggers are all switched off is reported', () => {
  const event = createEvent([{ ...OFFICE_WIFI, enabled: false }]);
  expect(listProblems([event])).toEqual(['event noTriggers']);
});

test('a stopped event is not checked', () => {
  expect(listProblems([createEvent([], { state: 'stopped' })])).toEqual([]);
});

test('an unsupported source is reported', () => {
  const problems = listProblems([createEvent([NFC, OFFICE_WIFI])], { unsupportedTypes: ['nfc'] });
  expect(problems).toEqual(['event unsupportedTrigger']);
});

test('an unsupported alternative beside a supported one is accepted', () => {
  const event = createEvent([NFC, OFFICE_WIFI], { matchMode: 'any' });
  expect(listProblems([event], { unsupportedTypes: ['nfc'] })).toEqual([]);
});

test.each<[string, TriggerSeed[]]>([
  ['disjoint battery ranges', [createBattery(0, 20), createBattery(21, 100)]],
  ['the negation of every battery level', [negate(createBattery(0, 100))]],
  ['two networks', [OFFICE_WIFI, createWifiTrigger('Cafe')]],
  ['a trigger and its negation', [NFC, negate(NFC)]],
  ['a screen that is off and unlocked', [createScreen('off'), createScreen('unlocked')]],
  ['distant locations', [createLocation(52), createLocation(53)]],
  ['a radio that is on and off', [createRadio(true), createRadio(false)]],
  ['a network with Wi-Fi off', [OFFICE_WIFI, createRadio(false)]],
])('%s is a contradiction', (_title, triggers) => {
  expect(listProblems([createEvent(triggers)])).toEqual(['event contradiction']);
});

test.each<[string, TriggerSeed[]]>([
  ['battery ranges that share one level', [createBattery(0, 20), createBattery(20, 100)]],
  ['any network but one', [ANY_WIFI, negate(OFFICE_WIFI)]],
  ['a screen that is on and locked', [createScreen('on'), negate(createScreen('unlocked'))]],
  ['overlapping locations', [createLocation(52), createLocation(52.01)]],
  ['one location without another', [createLocation(52), negate(createLocation(53))]],
  [
    'windows that overlap after Sunday midnight',
    [createDayWindow(0, '22:00', '07:00'), createDayWindow(1, '06:00', '09:00')],
  ],
])('%s is accepted', (_title, triggers) => {
  expect(listProblems([createEvent(triggers)])).toEqual([]);
});

test('windows that only touch never overlap', () => {
  const event = createEvent([createWindow('09:00', '12:00'), createWindow('12:00', '17:00')]);
  expect(listProblems([event])).toEqual(['event noTimeWindow']);
});

test('exclusive triggers are accepted as alternatives', () => {
  const event = createEvent([OFFICE_WIFI, createWifiTrigger('Cafe')], { matchMode: 'any' });
  expect(listProblems([event])).toEqual([]);
});

test('a delay as long as its window is reported with both durations', () => {
  const event = createEvent([createWindow('12:00', '12:30')], { name: 'Lunch', delaySec: 1800 });
  expect(checkSetup([event]).map(formatFinding)).toEqual([
    {
      title: 'Lunch can never start',
      message: 'It waits 30 min, but its time lasts only 30 min. Shorten the start delay.',
    },
  ]);
});

test('a window across the end of the week counts whole against the delay', () => {
  const event = createEvent([createDayWindow(0, '23:00', '01:00')], { delaySec: 5400 });
  expect(listProblems([event])).toEqual([]);
});
