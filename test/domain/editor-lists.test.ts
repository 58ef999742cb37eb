import { type EventSort, filterEvents, sortEvents } from '@/domain/editor-lists';

import { createSeedData, type Seed } from '../../dev/fakes/seed-data';

function listSortedIds(seed: Seed, sort: EventSort) {
  return sortEvents(createSeedData(seed), sort).map(({ id }) => id);
}

test('the name order ignores case and accents', () => {
  const events = [{ id: 'Zoo' }, { id: 'École' }, { id: 'car' }];
  expect(listSortedIds({ events }, 'name')).toEqual(['car', 'École', 'Zoo']);
});

test('the name order compares numbers by value', () => {
  const events = [{ id: 'Shift 10' }, { id: 'Shift 2' }];
  expect(listSortedIds({ events }, 'name')).toEqual(['Shift 2', 'Shift 10']);
});

test('the priority order is highest first, with ties in manual order', () => {
  const events = [
    { id: 'low', priority: -1 },
    { id: 'b' },
    { id: 'a' },
    { id: 'high', priority: 5 },
  ];
  expect(listSortedIds({ events }, 'priority')).toEqual(['high', 'b', 'a', 'low']);
});

test('the start profile order puts events without one last', () => {
  const profiles = [{ id: 'Work' }, { id: 'Car' }];
  const events = [
    { id: 'none' },
    { id: 'office', startProfileId: 'Work' },
    { id: 'driving', startProfileId: 'Car' },
  ];
  expect(listSortedIds({ profiles, events }, 'startProfile')).toEqual([
    'driving',
    'office',
    'none',
  ]);
});

test('the running filter leaves out delaying and paused events', () => {
  const states = ['delaying', 'running', 'paused'] as const;
  const { events } = createSeedData({ events: states.map((state) => ({ id: state, state })) });
  expect(filterEvents(events, 'running').map(({ id }) => id)).toEqual(['running']);
});
