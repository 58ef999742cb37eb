import { combineMatches, matchTrigger } from '@/domain/triggers/match-trigger';
import { createTrigger } from '@/domain/triggers/registry';
import type { SourceState } from '@/domain/triggers/source-state';

import { getTimeMs } from '../support/phone';

const NOW_MS = getTimeMs('10:00');

describe('a negated trigger', () => {
  const trigger = { ...createTrigger('battery', 'trigger', 'event'), isNegated: true };

  test.each<[string, SourceState, string]>([
    [
      'a real answer',
      { status: 'available', reading: { levelPct: 90, isCharging: false } },
      'matched',
    ],
    ['a denied source', { status: 'denied' }, 'unmatched'],
    ['an unsupported source', { status: 'unsupported' }, 'unmatched'],
    ['no answer yet', { status: 'noAnswer' }, 'pending'],
  ])('with %s', (_title, source, expected) => {
    expect(matchTrigger(trigger, source, {}, NOW_MS).match).toBe(expected);
  });

  test('with no answer for 30 s is unmatched', () => {
    const state = { noAnswerSince: new Date(NOW_MS - 30_000).toISOString() };
    expect(matchTrigger(trigger, { status: 'noAnswer' }, state, NOW_MS).match).toBe('unmatched');
  });
});

test.each([
  ['all', ['matched', 'pending', 'unmatched'], 'unmatched'],
  ['all', ['matched', 'pending'], 'pending'],
  ['any', ['unmatched', 'pending', 'matched'], 'matched'],
  ['any', ['unmatched', 'pending'], 'pending'],
  ['all', [], 'unmatched'],
  ['any', [], 'unmatched'],
] as const)('%s of %j is %s', (matchMode, matches, expected) => {
  expect(combineMatches(matches, matchMode)).toBe(expected);
});
