import { formatFinding } from '@/text/finding-text';

import type { EventSeed, ProfileSeed } from '../../../dev/fakes/seed-data';
import { SAMPLE_EVENTS, SAMPLE_PROFILES } from '../../../dev/sample-data';
import { createWifiTrigger, createWindow } from '../../support/phone';
import { checkSetup, createEvent, listProblems } from './check-setup';

const DAY = createWindow('09:00', '17:00');
const LUNCH = createWindow('12:00', '13:00');
const OFFICE_WIFI = createWifiTrigger('Office');
const OFFLINE: ProfileSeed = { id: 'offline', settings: { wifi: false } };

test('the sample setup has no findings', () => {
  const events = SAMPLE_EVENTS.map((event): EventSeed => ({ ...event, state: 'waiting' }));
  expect(checkSetup(events, { profiles: SAMPLE_PROFILES })).toEqual([]);
});

describe('an event that never wins', () => {
  const createCompetitor = (fields: Partial<EventSeed> = {}) =>
    createEvent([DAY], { id: 'competitor', priority: 1, startProfileId: 'meeting', ...fields });

  test('is reported when a higher event covers its time', () => {
    expect(listProblems([createEvent([LUNCH]), createCompetitor()])).toEqual(['event outranked']);
  });

  test('is reported when an earlier event of equal priority has the same triggers', () => {
    const events = [createCompetitor({ priority: 0 }), createEvent([DAY])];
    expect(listProblems(events)).toEqual(['event outranked']);
  });

  test.each<[string, Partial<EventSeed>]>([
    ['starts earlier at equal priority', { priority: 0 }],
    ['has a further condition', { triggers: [DAY, OFFICE_WIFI] }],
    ['covers only part of its time', { triggers: [createWindow('12:30', '17:00')] }],
    ['changes other settings', { startProfileId: 'saver' }],
    ['is stopped', { state: 'stopped' }],
  ])('is not reported when the other event %s', (_title, fields) => {
    expect(listProblems([createCompetitor(fields), createEvent([LUNCH])])).toEqual([]);
  });

  test('is not reported when it alone ignores a manual choice', () => {
    expect(
      listProblems([createEvent([LUNCH], { ignoreManual: true }), createCompetitor()]),
    ).toEqual([]);
  });
});

describe('a profile that stays on', () => {
  test('is reported without an undo or an end profile', () => {
    const event = createEvent([DAY], { name: 'Office', undoPrevious: false });
    expect(checkSetup([event]).map((finding) => formatFinding(finding).title)).toEqual([
      'work stays on after Office ends',
    ]);
  });

  test('is not reported when events take turns', () => {
    const evening = createEvent([createWindow('17:00', '18:00')], {
      id: 'evening',
      startProfileId: 'home',
      undoPrevious: false,
    });
    expect(listProblems([createEvent([DAY], { undoPrevious: false }), evening])).toEqual([]);
  });

  test('is not reported when it only opens an app', () => {
    const profiles = [{ id: 'maps', settings: { launchAppId: 'com.example.maps' } }];
    const event = createEvent([DAY], { startProfileId: 'maps', undoPrevious: false });
    expect(listProblems([event], { profiles })).toEqual([]);
  });
});

describe('a profile that switches off what a trigger needs', () => {
  test('is reported once, on the event, when it is that event’s start profile', () => {
    const event = createEvent([OFFICE_WIFI], { startProfileId: 'offline' });
    expect(listProblems([event], { profiles: [OFFLINE] })).toEqual(['event blocksOwnTrigger']);
  });

  test('is reported when nothing switches the radio back on', () => {
    const problems = listProblems([createEvent([OFFICE_WIFI])], { profiles: [OFFLINE] });
    expect(problems).toEqual(['offline blocksTrigger']);
  });

  test('is not reported when another profile switches the radio on', () => {
    const profiles = [OFFLINE, { id: 'online', settings: { wifi: true } }];
    expect(listProblems([createEvent([OFFICE_WIFI])], { profiles })).toEqual([]);
  });

  test('is not reported when its own event undoes it', () => {
    const night = createEvent([createWindow('23:00', '06:00')], {
      id: 'night',
      startProfileId: 'offline',
    });
    expect(listProblems([createEvent([OFFICE_WIFI]), night], { profiles: [OFFLINE] })).toEqual([]);
  });
});

test('ring mode with an inherited ring volume of 0 is reported', () => {
  const profiles: ProfileSeed[] = [
    { id: 'muted', settings: { volumes: { ring: 0 } } },
    { id: 'ringing', sourceProfileId: 'muted', settings: { ringerMode: 'ring' } },
  ];
  expect(listProblems([], { profiles })).toEqual(['ringing inaudibleRing']);
});

describe('an event without a start profile', () => {
  test('is reported when it has no other effect', () => {
    expect(listProblems([createEvent([DAY], { startProfileId: null })])).toEqual([
      'event noEffect',
    ]);
  });

  test('is not reported when it has an end profile', () => {
    const event = createEvent([DAY], { startProfileId: null, endProfileId: 'home' });
    expect(listProblems([event])).toEqual([]);
  });
});
