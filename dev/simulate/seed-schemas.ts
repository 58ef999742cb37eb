import * as z from 'zod';

import { eventSchema } from '@/domain/events/event';
import { profileSchema } from '@/domain/profiles/profile';
import { findParamErrors } from '@/domain/triggers/param-errors';
import { createTrigger } from '@/domain/triggers/registry';
import {
  type Trigger,
  TRIGGER_TYPES,
  type TriggerParams,
  type TriggerType,
} from '@/domain/triggers/trigger';

import type { TriggerSeed } from '../fakes/seed-data';

/** The values of omitted params, which restrict nothing. Any other param is required. */
const NEUTRAL_PARAMS: { [Type in TriggerType]?: Partial<TriggerParams<Type>> } = {
  time: { days: [0, 1, 2, 3, 4, 5, 6] },
  calendar: {
    calendarIds: [],
    titleContains: '',
    includesAllDay: false,
    isBusyOnly: false,
    leadSec: 0,
  },
  battery: { minPct: 0, maxPct: 100, charging: 'any' },
  call: { phoneNumbers: [], durationSec: 0 },
  wifi: { ssids: [], mode: 'connected' },
  bluetooth: { addresses: [] },
  sms: { phoneNumbers: [], textContains: '' },
  notification: { appIds: [], textContains: '' },
  nfc: { durationSec: null },
  alarm: { leadSec: 0, durationSec: 0 },
};

const triggerSeedSchema = z
  .object({
    type: z.enum(TRIGGER_TYPES),
    enabled: z.boolean().default(true),
    isNegated: z.boolean().default(false),
    params: z.looseObject({}).default({}),
  })
  .transform((fields, context) => {
    const seed = { ...fields, params: { ...NEUTRAL_PARAMS[fields.type], ...fields.params } };
    const trigger = { ...createTrigger(seed.type, 'trigger', 'event'), ...seed } as Trigger;
    for (const [name, message] of Object.entries(findParamErrors(trigger))) {
      context.addIssue({ code: 'custom', path: ['params', name], message });
    }
    return seed as TriggerSeed;
  });

export const profileSeedSchema = profileSchema.partial().required({ id: true });

export const eventSeedSchema = eventSchema
  .partial()
  .required({ id: true })
  .extend({
    // The other states need layers and deadlines, which only the engine creates.
    state: z.enum(['waiting', 'stopped']).default('waiting'),
    triggers: z.array(triggerSeedSchema).default([]),
  });
