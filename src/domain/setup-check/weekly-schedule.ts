import memoize from 'lodash/memoize';

import type { AutomationEvent } from '../events/event';
import { MINUTE_MS } from '../timestamps';
import type { Interval } from '../triggers/intervals';
import { combineMatches, matchTrigger } from '../triggers/match-trigger';
import type { Trigger } from '../triggers/trigger';

const HOUR_MS = 60 * MINUTE_MS;
const WEEK_MS = 7 * 24 * HOUR_MS;

/** Sorted, disjoint windows, as offsets from the start of a week. */
export type WeeklySchedule = readonly Interval[];

export const WHOLE_WEEK: WeeklySchedule = [{ startMs: 0, endMs: WEEK_MS }];

type MatchMode = AutomationEvent['matchMode'];

/** Runs the time triggers through a reference week that has no daylight-saving change. */
function createSchedule(timeTriggers: readonly Trigger[], matchMode: MatchMode): WeeklySchedule {
  const weekStartMs = new Date(2024, 0, 8).getTime();
  const windows: Interval[] = [];
  let startMs = 0;
  while (startMs < WEEK_MS) {
    const atMs = weekStartMs + startMs;
    const results = timeTriggers.map((trigger) => matchTrigger(trigger, undefined, {}, atMs));
    const boundariesMs = results.map(({ boundaryMs }) => boundaryMs - weekStartMs);
    const endMs = Math.min(WEEK_MS, ...boundariesMs);
    const matches = results.map(({ match }) => match);
    if (combineMatches(matches, matchMode) === 'matched') {
      const lastWindow = windows.at(-1);
      if (lastWindow?.endMs === startMs) lastWindow.endMs = endMs;
      else windows.push({ startMs, endMs });
    }
    startMs = endMs;
  }
  return windows;
}

/** Equal for triggers that always give the same result. */
export function getTriggerKey({ type, isNegated, params }: Trigger): string {
  return JSON.stringify([type, isNegated, params]);
}

/** When `timeTriggers`, of which there is at least one, match together. */
export const getWeeklySchedule = memoize(
  createSchedule,
  (timeTriggers, matchMode) => matchMode + timeTriggers.map(getTriggerKey).join(),
);

/** Infinite for the whole week. A window that crosses the end of the week counts as one. */
export function getLongestWindowMs(schedule: WeeklySchedule): number {
  const durationsMs = schedule.map(({ startMs, endMs }) => endMs - startMs);
  const [first] = schedule;
  const last = schedule.at(-1);
  if (first?.startMs === 0 && last?.endMs === WEEK_MS) {
    durationsMs.push(first === last ? Infinity : first.endMs + WEEK_MS - last.startMs);
  }
  return Math.max(0, ...durationsMs);
}

/** Bit N is set when `schedule` touches hour N of any day. */
export function getHourMask(schedule: WeeklySchedule): number {
  let mask = 0;
  for (const { startMs, endMs } of schedule) {
    const firstHour = Math.floor(startMs / HOUR_MS);
    const endHour = Math.min(endMs / HOUR_MS, firstHour + 24);
    for (let hour = firstHour; hour < endHour; hour += 1) mask |= 1 << (hour % 24);
  }
  return mask;
}

export function containsSchedule(outer: WeeklySchedule, inner: WeeklySchedule): boolean {
  return inner.every(({ startMs, endMs }) =>
    outer.some((window) => window.startMs <= startMs && window.endMs >= endMs),
  );
}
