import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { CalendarEntry } from '@/domain/triggers/calendar';
import type { Clock } from '@/ports/clock';

import { createAnswer, type SourceAdapter } from '../source-adapter';

/** Eight days and the longest lead time, with a day's margin for all-day entries stored in UTC. */
const FIRST_DAY_OFFSET = -1;
const LAST_DAY_OFFSET = 11;

type CalendarEvent = {
  id: string;
  calendarId: string;
  title: string | null;
  startDate: string | Date;
  endDate: string | Date;
  allDay: boolean;
  availability: string | null;
  status: string | null;
};

/** The part of expo-calendar in use. An empty `calendarIds` means all visible calendars. */
export type CalendarLibrary = {
  listEvents(calendarIds: string[], startDate: Date, endDate: Date): Promise<CalendarEvent[]>;
};

/** Android stores the bounds of an all-day entry as midnight UTC. */
function convertBound(bound: string | Date, isAllDay: boolean): string {
  const date = new Date(bound);
  if (!isAllDay) return date.toISOString();
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).toISOString();
}

function convertEvent(event: CalendarEvent): CalendarEntry {
  return {
    calendarId: event.calendarId,
    title: event.title ?? '',
    startAt: convertBound(event.startDate, event.allDay),
    endAt: convertBound(event.endDate, event.allDay),
    isAllDay: event.allDay,
    isBusy: event.availability !== 'free',
  };
}

export function createCalendarAdapter(
  calendar: CalendarLibrary,
  clock: Clock,
): SourceAdapter<'calendar'> {
  return {
    async convertSnapshot({ declinedEventIds }) {
      // Whole days keep the reading equal from one check to the next.
      const today = startOfDay(clock.getNowMs());
      const events = await calendar.listEvents(
        [],
        addDays(today, FIRST_DAY_OFFSET),
        addDays(today, LAST_DAY_OFFSET),
      );
      const declinedIds = new Set(declinedEventIds);
      const entries = events
        .filter(({ id, status }) => status !== 'canceled' && !declinedIds.has(id))
        .map(convertEvent);
      return createAnswer({ entries });
    },
  };
}
