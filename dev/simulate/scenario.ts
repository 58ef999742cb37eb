import mapValues from 'lodash/mapValues';
import * as z from 'zod';

import { timestampSchema } from '@/domain/common-schemas';
import { settingKeySchema, settingValuesSchema } from '@/domain/settings/setting-values';
import { SOURCE_TYPES } from '@/domain/triggers/source-state';

import { READING_SCHEMAS } from './readings';
import { eventSeedSchema, profileSeedSchema } from './seed-schemas';

const instantSchema = timestampSchema.transform((timestamp) => Date.parse(timestamp));
const sourceTypeSchema = z.enum(SOURCE_TYPES);
const timeZoneSchema = z.string().refine(isTimeZone, 'Expected an IANA time zone');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const readingStepSchema = z
  .object({
    action: z.literal('setReading'),
    type: sourceTypeSchema,
    reading: z.unknown().optional(),
  })
  .transform((step, context) => {
    const { data = null, error } = READING_SCHEMAS[step.type].nullish().safeParse(step.reading);
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['reading', ...path], message });
    }
    return { ...step, reading: data };
  });

const stepSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('advanceClock'), at: instantSchema }),
  readingStepSchema,
  z.object({ action: z.literal('denySource'), type: sourceTypeSchema }),
  z.object({ action: z.literal('denySetting'), key: settingKeySchema }),
  z.object({ action: z.literal('setDeviceSetting'), key: settingKeySchema, value: z.unknown() }),
  z.object({
    action: z.literal('activateProfile'),
    profileId: z.string(),
    durationSec: z.number().nonnegative().nullish(),
  }),
  z.object({ action: z.literal('resumeEvents') }),
  z.object({
    action: z.literal('setEventEnabled'),
    eventId: z.string(),
    isEnabled: z.boolean().default(false),
  }),
  z.object({ action: z.literal('setEventsEnabled'), isEnabled: z.boolean().default(false) }),
  z.object({ action: z.literal('deleteProfile'), profileId: z.string() }),
  z.object({ action: z.literal('setTimeZone'), timeZone: timeZoneSchema }),
  z.object({ action: z.literal('runBackgroundCheck') }),
  z.object({ action: z.literal('restartProcess'), at: instantSchema.nullish() }),
]);

export const scenarioSchema = z.object({
  timeZone: timeZoneSchema,
  startAt: instantSchema,
  profiles: z.array(profileSeedSchema).default([]),
  events: z.array(eventSeedSchema).default([]),
  activeProfileId: z.string().nullable().default(null),
  deviceSettings: settingValuesSchema.strict().default({}),
  readings: z.strictObject(mapValues(READING_SCHEMAS, (schema) => schema.nullish())).default({}),
  steps: z.array(stepSchema),
});

export type Scenario = z.infer<typeof scenarioSchema>;
export type Step = z.infer<typeof stepSchema>;
