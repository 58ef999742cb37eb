import * as z from 'zod';

import { timestampSchema } from '../common-schemas';
import type { SettingKey } from '../settings/setting-values';

/** What a trigger remembers between evaluations. It never holds message or notification text. */
export const triggerStateSchema = z
  .object({
    noAnswerSince: timestampSchema,
    /** The latest matching message, missed call or scan, or the alarm that rang last. */
    occurredAt: timestampSchema,
    upcomingAlarmAt: timestampSchema,
    isToggledOn: z.boolean(),
  })
  .partial();

export type TriggerState = z.infer<typeof triggerStateSchema>;

export type MatchContext = { nowMs: number; state: TriggerState };

export type MatchOutcome = {
  /** Null when the reading lacks the part that this trigger needs. */
  isMatch: boolean | null;
  /** The next instant at which the outcome can change without a new reading. */
  boundaryMs?: number;
  /** Replaces the stored state. */
  state?: TriggerState;
};

export type TriggerDefinition<Params, Reading> = {
  defaultParams: Params;
  matchReading(params: Params, reading: Reading, context: MatchContext): MatchOutcome;
  /** The radios whose state changes this trigger's reading. */
  listRadios?(params: Params): SettingKey[];
  /** True when the source costs battery, so that it runs only while it can decide an event. */
  isSampled?(params: Params): boolean;
  /** Returns the state of a trigger that comes into use at `nowMs`. */
  getInitialState?(params: Params, context: MatchContext): TriggerState;
};
