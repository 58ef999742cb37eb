import * as z from 'zod';

import { timestampSchema } from '@/domain/common-schemas';
import { settingKeySchema, settingValuesSchema } from '@/domain/settings/setting-values';
import { TRIGGER_TYPES } from '@/domain/triggers/trigger';

const instantSchema = timestampSchema.transform((timestamp) => Date.parse(timestamp));
const triggerTypeSchema = z.enum(TRIGGER_TYPES).exclude(['time']);
const readingSchema = z.looseObject({}).nullable();

const stepSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('advanceClock'), at: instantSchema }),
  z.object({ action: z.literal('setReading'), type: triggerTypeSchema, reading: readingSchema }),
  z.object({ action: z.literal('denySource'), type: triggerTypeSchema }),
  z.object({ action: z.literal('denySetting'), key: settingKeySchema }),
  z.object({ action: z.literal('setDeviceSetting'), key: settingKeySchema, value: z.unknown() }),
  z.object({
    action: z.literal('activateProfile'),
    profileId: z.string(),
    durationSec: z.number().positive().nullish(),
  }),
  z.object({ action: z.literal('resumeEvents') }),
  z.object({ action: z.literal('setEventEnabled'), eventId: z.string(), isEnabled: z.boolean() }),
  z.object({ action: z.literal('setEventsEnabled'), isEnabled: z.boolean() }),
  z.object({ action: z.literal('deleteProfile'), profileId: z.string() }),
  z.object({ action: z.literal('setTimeZone'), timeZone: z.string() }),
  z.object({ action: z.literal('runBackgroundCheck') }),
  z.object({ action: z.literal('restartProcess'), at: instantSchema.optional() }),
]);

/** Profiles and events are validated in full once their omitted fields have been filled in. */
export const scenarioSchema = z.object({
  timeZone: z.string(),
  startAt: instantSchema,
  profiles: z.array(z.looseObject({ id: z.string() })).default([]),
  events: z.array(z.looseObject({ id: z.string() })).default([]),
  activeProfileId: z.string().nullable().default(null),
  deviceSettings: settingValuesSchema.default({}),
  readings: z.partialRecord(triggerTypeSchema, readingSchema).default({}),
  steps: z.array(stepSchema),
});

export type Scenario = z.infer<typeof scenarioSchema>;
export type Step = z.infer<typeof stepSchema>;
