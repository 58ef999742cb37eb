import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import sortBy from 'lodash/sortBy';

import type { Activation } from '../activation-log';
import type { Interval } from '../triggers/intervals';
import { type ForecastPoint, type ProfileSpan, createSpans } from './forecast';

export const FORECAST_DAY_COUNT = 7;
const MAX_DRAWN_SPAN_COUNT = 48;

/** A local day, which has 23 or 25 hours when daylight saving starts or ends. */
export type TimelineDay = Interval & {
  /** The spans that overlap the day; the first and the last can reach beyond it. */
  spans: ProfileSpan[];
};

/** The start of the local day that is `dayOffset` days after that of `nowMs`. */
export function getDayStartMs(nowMs: number, dayOffset = 0): number {
  return startOfDay(addDays(nowMs, dayOffset)).getTime();
}

/** Prepends to `forecast` what `log` records since the start of its first day. */
export function createTimeline(log: readonly Activation[], forecast: ProfileSpan[]): ProfileSpan[] {
  const [firstSpan] = forecast;
  const lastSpan = forecast.at(-1);
  if (!firstSpan || !lastSpan) return [];

  const dayStartMs = getDayStartMs(firstSpan.startMs);
  const loggedPoints = log
    .filter(({ isActive }) => isActive)
    .map((activation): ForecastPoint => {
      return { startMs: Date.parse(activation.at), profileId: activation.profileId, activation };
    })
    .filter(({ startMs }) => startMs <= firstSpan.startMs)
    // The log is out of order after the clock was set back.
    .sort((first, second) => first.startMs - second.startMs);
  const unloggedPoint: ForecastPoint = { startMs: -Infinity, profileId: null };

  return createSpans([unloggedPoint, ...loggedPoints, ...forecast], lastSpan.endMs).filter(
    ({ startMs, endMs }) => endMs > Math.max(startMs, dayStartMs),
  );
}

export function getTimelineDay(timeline: readonly ProfileSpan[], dayMs: number): TimelineDay {
  const startMs = getDayStartMs(dayMs);
  const endMs = getDayStartMs(dayMs, 1);
  const spans = timeline.filter((span) => span.startMs < endMs && span.endMs > startMs);
  return { startMs, endMs, spans };
}

/** The day's spans in order, without the shortest when there are too many to draw. */
export function listDrawnSpans({ spans }: TimelineDay): ProfileSpan[] {
  const longestFirst = sortBy(spans, ({ startMs, endMs }) => startMs - endMs);
  return sortBy(longestFirst.slice(0, MAX_DRAWN_SPAN_COUNT), ({ startMs }) => startMs);
}

/** The position of `atMs` on the day's clock face, from 0 to 1, so that all days share one axis. */
export function getDayFraction(atMs: number, { startMs, endMs }: Interval): number {
  if (atMs <= startMs) return 0;
  if (atMs >= endMs) return 1;
  const date = new Date(atMs);
  return (date.getHours() * 60 + date.getMinutes()) / (24 * 60);
}

/** The first span of `forecast` with another profile than the one that it begins with. */
export function findNextChange(forecast: readonly ProfileSpan[]): ProfileSpan | undefined {
  return forecast.find(({ profileId }) => profileId !== forecast[0]?.profileId);
}
