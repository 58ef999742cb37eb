import * as z from 'zod';

import { timestampSchema } from '@/domain/common-schemas';
import { ACCESSORIES } from '@/domain/triggers/accessory';
import { POSITIONS } from '@/domain/triggers/orientation';
import type { Reading, SourceType } from '@/domain/triggers/source-state';

const flagSchema = z.boolean().default(false);
const numberSchema = z.number().default(0);
const textSchema = z.string().default('');
const nullableTextSchema = z.string().nullable().default(null);

function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema).default([]);
}

/** The readings of a scenario file. An omitted field has its neutral value. */
export const READING_SCHEMAS: { [Type in SourceType]: z.ZodType<Reading<Type>> } = {
  calendar: z.object({
    entries: createListSchema(
      z.object({
        calendarId: textSchema,
        title: textSchema,
        startAt: timestampSchema,
        endAt: timestampSchema,
        isAllDay: flagSchema,
        isBusy: flagSchema,
      }),
    ),
  }),
  battery: z.object({ levelPct: numberSchema, isCharging: flagSchema }),
  call: z.object({
    callState: z.enum(['idle', 'ringing', 'active']).default('idle'),
    phoneNumber: nullableTextSchema,
    missedCalls: createListSchema(
      z.object({ phoneNumber: nullableTextSchema, at: timestampSchema }),
    ),
  }),
  accessory: z.object({ accessories: createListSchema(z.enum(ACCESSORIES)) }),
  wifi: z.object({
    connectedSsid: nullableTextSchema,
    nearbySsids: z.array(z.string()).nullable().default([]),
  }),
  screen: z.object({ isOn: flagSchema, isLocked: flagSchema }),
  bluetooth: z.object({ connectedAddresses: createListSchema(z.string()) }),
  sms: z.object({
    messages: createListSchema(
      z.object({ phoneNumber: nullableTextSchema, text: textSchema, at: timestampSchema }),
    ),
  }),
  notification: z.object({
    notifications: createListSchema(
      z.object({ appId: textSchema, title: textSchema, text: textSchema }),
    ),
  }),
  application: z.object({ foregroundAppId: nullableTextSchema }),
  location: z.object({ lat: numberSchema, lon: numberSchema, accuracyM: numberSchema }),
  orientation: z.object({ position: z.enum(POSITIONS) }),
  cell: z.object({ cellId: nullableTextSchema }),
  nfc: z.object({ scans: createListSchema(z.object({ tagId: z.string(), at: timestampSchema })) }),
  radio: z.object({
    wifi: flagSchema,
    bluetooth: flagSchema,
    mobileData: flagSchema,
    gps: flagSchema,
    nfc: flagSchema,
    airplane: flagSchema,
  }),
  alarm: z.object({ nextAlarmAt: timestampSchema.nullable().default(null) }),
};
