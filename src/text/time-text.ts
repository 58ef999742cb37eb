import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import memoize from 'lodash/memoize';

import type { Locale } from '@/ports/locale';

import { formatCount } from './list-text';

/** Indexed like `Date.getDay`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function formatShortWeekday(day: number): string {
  return WEEKDAY_NAMES[day]?.slice(0, 3) ?? '';
}

/** Formats in UTC, because a cached formatter would keep the zone in which it was created. */
const getTimeFormatter = memoize(
  ({ languageTag, uses24HourClock }: Locale) =>
    new Intl.DateTimeFormat(languageTag, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
      timeZone: 'UTC',
    }),
  ({ languageTag, uses24HourClock }) => `${languageTag} ${uses24HourClock}`,
);

/** Formats an HH:MM value: "09:00" or "9:00 AM". */
export function formatClockTime(clockTime: string, locale: Locale): string {
  return getTimeFormatter(locale).format(Date.parse(`1970-01-01T${clockTime}:00Z`));
}

export function formatTime(atMs: number, locale: Locale): string {
  const date = new Date(atMs);
  return getTimeFormatter(locale).format(Date.UTC(1970, 0, 1, date.getHours(), date.getMinutes()));
}

/** "Today", "Yesterday", "Tomorrow", a weekday within a week, or else the date. */
export function formatDay(atMs: number, nowMs: number, locale: Locale): string {
  const dayOffset = differenceInCalendarDays(atMs, nowMs);
  const date = new Date(atMs);
  if (Math.abs(dayOffset) >= 7) {
    return date.toLocaleDateString(locale.languageTag, { day: 'numeric', month: 'long' });
  }
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? WEEKDAY_NAMES[date.getDay()] ?? '';
}

/** For use inside a sentence: "at 09:00", "tomorrow at 09:00" or "on Friday at 09:00". */
export function formatMoment(atMs: number, nowMs: number, locale: Locale): string {
  const time = `at ${formatTime(atMs, locale)}`;
  const dayOffset = differenceInCalendarDays(atMs, nowMs);
  if (dayOffset === 0) return time;
  const day = formatDay(atMs, nowMs, locale);
  return Math.abs(dayOffset) === 1 ? `${day.toLowerCase()} ${time}` : `on ${day} ${time}`;
}

/** "15 s", "2 min 30 s", "1 hour" or "2 hours 15 min". */
export function formatDuration(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor((totalSec % 3600) / 60);
  const seconds = totalSec % 60;
  const parts = [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && `${minutes} min`,
    seconds > 0 && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(' ') || '0 s';
}
