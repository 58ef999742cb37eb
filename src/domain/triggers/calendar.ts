import * as z from 'zod';

import { delaySchema, idSchema, textFilterSchema } from '../common-schemas';
import { SECOND_MS } from '../timestamps';
import type { TriggerDefinition } from './definition';
import { containsText, isListedOrAny } from './filters';
import { matchIntervals } from './intervals';

export const calendarParamsSchema = z.object({
  calendarIds: z.array(idSchema),
  titleContains: textFilterSchema,
  includesAllDay: z.boolean(),
  isBusyOnly: z.boolean(),
  leadSec: delaySchema,
});

export type CalendarParams = z.infer<typeof calendarParamsSchema>;

export type CalendarEntry = {
  calendarId: string;
  title: string;
  startAt: string;
  endAt: string;
  isAllDay: boolean;
  isBusy: boolean;
};

/** Covers the present and at least the next eight days, for lead times and the forecast. */
export type CalendarReading = { entries: CalendarEntry[] };

function isMatchingEntry(params: CalendarParams, entry: CalendarEntry): boolean {
  return (
    isListedOrAny(params.calendarIds, entry.calendarId) &&
    containsText(entry.title, params.titleContains) &&
    (params.includesAllDay || !entry.isAllDay) &&
    (entry.isBusy || !params.isBusyOnly)
  );
}

export const calendarTrigger: TriggerDefinition<CalendarParams, CalendarReading> = {
  defaultParams: {
    calendarIds: [],
    titleContains: '',
    includesAllDay: false,
    isBusyOnly: true,
    leadSec: 0,
  },
  matchReading(params, { entries }, { nowMs }) {
    const intervals = entries
      .filter((entry) => isMatchingEntry(params, entry))
      .map(({ startAt, endAt }) => ({
        startMs: Date.parse(startAt) - params.leadSec * SECOND_MS,
        endMs: Date.parse(endAt),
      }));
    return matchIntervals(intervals, nowMs);
  },
};
