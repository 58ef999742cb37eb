import omit from 'lodash/omit';
import * as z from 'zod';

import { delaySchema } from '../common-schemas';
import { SECOND_MS } from '../timestamps';
import type { MatchContext, TriggerDefinition, TriggerState } from './definition';
import { matchIntervals } from './intervals';

export const alarmParamsSchema = z
  .object({ leadSec: delaySchema, durationSec: delaySchema })
  .refine(({ leadSec, durationSec }) => leadSec + durationSec > 0, {
    path: ['durationSec'],
    error: 'Choose a time before or after the alarm',
  });

export type AlarmParams = z.infer<typeof alarmParamsSchema>;
export type AlarmReading = { nextAlarmAt: string | null };

/** `nextAlarmAt` moves on when an alarm rings, so an upcoming alarm that is now past has rung. */
function trackAlarms(nextAlarmAt: string | null, { nowMs, state }: MatchContext): TriggerState {
  const { upcomingAlarmAt } = state;
  const hasRung = upcomingAlarmAt !== undefined && Date.parse(upcomingAlarmAt) <= nowMs;
  const occurredAt =
    hasRung && upcomingAlarmAt !== nextAlarmAt ? upcomingAlarmAt : state.occurredAt;
  return {
    ...(occurredAt && { occurredAt }),
    ...(nextAlarmAt && { upcomingAlarmAt: nextAlarmAt }),
  };
}

export const alarmTrigger: TriggerDefinition<AlarmParams, AlarmReading> = {
  defaultParams: { leadSec: 0, durationSec: 600 },
  matchReading({ leadSec, durationSec }, { nextAlarmAt }, context) {
    const state = trackAlarms(nextAlarmAt, context);
    const intervals = [state.occurredAt, state.upcomingAlarmAt]
      .filter((alarmAt) => alarmAt !== undefined)
      .map((alarmAt) => ({
        startMs: Date.parse(alarmAt) - leadSec * SECOND_MS,
        endMs: Date.parse(alarmAt) + durationSec * SECOND_MS,
      }));
    return { ...matchIntervals(intervals, context.nowMs), state };
  },
  // An upcoming alarm may have been cancelled while the trigger was out of use.
  getInitialState: (_params, { state }) => omit(state, 'upcomingAlarmAt'),
};
