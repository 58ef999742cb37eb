import { listDeleteConsequences } from '@/text/delete-text';
import { formatEventSummary, formatProfileSummary } from '@/text/editor-text';
import { formatCountdown } from '@/text/event-state-text';

import { createSeedData } from '../../dev/fakes/seed-data';

test.each([
  [true, 0, { startName: 'Car' }, 'Car, then back'],
  [true, 0, { startName: 'Car', endName: 'Home' }, 'Car, then back'],
  [false, 2, { startName: 'Work', endName: 'Home' }, 'Work, then Home · Priority 2'],
  [false, 0, { startName: 'Work' }, 'Work'],
  [true, 0, {}, 'No start profile'],
  [false, 0, { endName: 'Home' }, 'No start profile, then Home'],
])('undo %s, priority %d and %j read "%s"', (undoPrevious, priority, names, expected) => {
  expect(formatEventSummary({ undoPrevious, priority }, names)).toBe(expected);
});

test('a profile without settings says so', () => {
  expect(formatProfileSummary({}, {})).toBe('Changes nothing yet');
});

test('a profile summary includes settings that are off or zero', () => {
  expect(formatProfileSummary({ wifi: false, 'volumes.media': 0 }, {})).toBe(
    'Media 0% · Wi-Fi off',
  );
});

test.each([
  [42_000, '0:42'],
  [725_000, '12:05'],
  [86_400_000, '24:00:00'],
  [-3000, '0:00'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test('the delete warning has one line for an event that uses the profile twice', () => {
  const data = createSeedData({
    profiles: [{ id: 'Work' }],
    events: [{ id: 'Shift', startProfileId: 'Work', endProfileId: 'Work' }, { id: 'Other' }],
  });
  expect(listDeleteConsequences(data, 'Work')).toEqual(['Shift will have no start or end profile']);
});
