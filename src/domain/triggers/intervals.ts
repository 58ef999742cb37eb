import { SECOND_MS, toTimestamp } from '../timestamps';
import type { MatchContext, MatchOutcome } from './definition';

/** From `startMs` (inclusive) to `endMs` (exclusive). */
export type Interval = { startMs: number; endMs: number };

/** Matches inside any of `intervals`. Touching or overlapping intervals count as one. */
export function matchIntervals(intervals: Interval[], nowMs: number): MatchOutcome {
  const remaining = intervals
    .filter(({ startMs, endMs }) => endMs > nowMs && endMs > startMs)
    .sort((first, second) => first.startMs - second.startMs);

  let matchEndMs = nowMs;
  for (const { startMs, endMs } of remaining) {
    if (startMs > matchEndMs) break;
    matchEndMs = Math.max(matchEndMs, endMs);
  }
  return matchEndMs > nowMs
    ? { isMatch: true, boundaryMs: matchEndMs }
    : { isMatch: false, boundaryMs: remaining[0]?.startMs };
}

/** Matches for `durationSec` after the latest of `occurrences` or the remembered occurrence. */
export function matchAfterOccurrence(
  occurrences: readonly { at: string }[],
  durationSec: number,
  { nowMs, state }: MatchContext,
): MatchOutcome {
  const timestamps = occurrences.map(({ at }) => at).concat(state.occurredAt ?? []);
  if (timestamps.length === 0) return { isMatch: false };

  const latestMs = Math.max(...timestamps.map((timestamp) => Date.parse(timestamp)));
  const endMs = latestMs + durationSec * SECOND_MS;
  if (endMs <= nowMs) return { isMatch: false };
  return { isMatch: true, boundaryMs: endMs, state: { occurredAt: toTimestamp(latestMs) } };
}
