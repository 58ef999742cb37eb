import { addDays } from 'date-fns/addDays';
import * as z from 'zod';

import { MINUTE_MS } from '../timestamps';
import type { TriggerDefinition } from './definition';
import { type Interval, matchIntervals } from './intervals';

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

export const timeParamsSchema = z.object({
  /** The days on which the window starts; 0 is Sunday. */
  days: z.array(z.number().int().min(0).max(6)).min(1, 'Choose at least one day'),
  start: clockTimeSchema,
  end: clockTimeSchema,
});

export type TimeParams = z.infer<typeof timeParamsSchema>;

/** From yesterday, whose window may cross midnight, to the same weekday next week. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

function getMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** `Date` resolves a repeated local time to its first occurrence and moves a skipped one later. */
function getLocalTimeMs(day: Date, minuteOfDay: number): number {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, minuteOfDay).getTime();
}

/** Returns the first instant after `nowMs` at which the local time is `clockTime` (HH:MM). */
export function getNextClockTimeMs(clockTime: string, nowMs: number): number {
  const minuteOfDay = getMinuteOfDay(clockTime);
  const todayMs = getLocalTimeMs(new Date(nowMs), minuteOfDay);
  return todayMs > nowMs ? todayMs : getLocalTimeMs(addDays(nowMs, 1), minuteOfDay);
}

function listWindows({ days, start, end }: TimeParams, nowMs: number): Interval[] {
  const today = new Date(nowMs);
  const startMinute = getMinuteOfDay(start);
  const durationMinutes = (getMinuteOfDay(end) - startMinute + 1440) % 1440 || 1440;

  return DAY_OFFSETS.filter((offset) => days.includes((today.getDay() + offset + 7) % 7)).map(
    (offset) => {
      const startMs = getLocalTimeMs(today, offset * 1440 + startMinute);
      const endMs = getLocalTimeMs(today, offset * 1440 + startMinute + durationMinutes);
      // A skipped hour can move the start past the end; the window then keeps its duration.
      return { startMs, endMs: endMs > startMs ? endMs : startMs + durationMinutes * MINUTE_MS };
    },
  );
}

/** The time trigger reads the clock alone, so its reading is null. */
export const timeTrigger: TriggerDefinition<TimeParams, null> = {
  defaultParams: { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' },
  matchReading: (params, _reading, { nowMs }) => matchIntervals(listWindows(params, nowMs), nowMs),
};
