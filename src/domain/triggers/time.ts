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

const DAY_MINUTES = 24 * 60;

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

/** Lists the windows up to the first that begins after both `nowMs` and the window before it. */
function listWindows({ days, start, end }: TimeParams, nowMs: number): Interval[] {
  const today = new Date(nowMs);
  const weekday = today.getDay();
  const startMinute = getMinuteOfDay(start);
  const durationMinutes =
    (getMinuteOfDay(end) - startMinute + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;

  const windows: Interval[] = [];
  // Yesterday's window may cross midnight, and the next one may be a whole week away.
  for (let dayOffset = -1; dayOffset <= 7; dayOffset += 1) {
    if (!days.includes((weekday + dayOffset + 7) % 7)) continue;
    const startMs = getLocalTimeMs(today, dayOffset * DAY_MINUTES + startMinute);
    const localEndMs = getLocalTimeMs(
      today,
      dayOffset * DAY_MINUTES + startMinute + durationMinutes,
    );
    // A skipped hour can move the start past the end; the window then keeps its duration.
    const endMs = localEndMs > startMs ? localEndMs : startMs + durationMinutes * MINUTE_MS;
    if (endMs <= nowMs) continue;
    const isAfterGap = startMs > (windows.at(-1)?.endMs ?? nowMs);
    windows.push({ startMs, endMs });
    if (isAfterGap) break;
  }
  return windows;
}

/** The time trigger reads the clock alone, so its reading is null. */
export const timeTrigger: TriggerDefinition<TimeParams, null> = {
  defaultParams: { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' },
  matchReading: (params, _reading, { nowMs }) => matchIntervals(listWindows(params, nowMs), nowMs),
};
