import * as z from 'zod';

import {
  createIntegerSchema,
  delaySchema,
  idSchema,
  nameSchema,
  timestampSchema,
  uriSchema,
} from '../common-schemas';
import { SECOND_MS } from '../timestamps';
import { triggerSchema } from '../triggers/trigger';

export const MIN_PRIORITY = -5;
export const MAX_PRIORITY = 5;

const eventStateSchema = z.enum(['stopped', 'waiting', 'delaying', 'running', 'paused']);

export const eventOptionsSchema = z.object({
  id: idSchema,
  name: nameSchema,
  priority: createIntegerSchema(MIN_PRIORITY, MAX_PRIORITY),
  startProfileId: idSchema.nullable(),
  endProfileId: idSchema.nullable(),
  ignoreManual: z.boolean(),
  undoPrevious: z.boolean(),
  matchMode: z.enum(['all', 'any']),
  delaySec: delaySchema,
  endDelaySec: delaySchema,
  soundUri: uriSchema.nullable(),
});

export const eventSchema = eventOptionsSchema.extend({
  manualOrder: z.number().int(),
  state: eventStateSchema,
  /** When the start delay (while delaying) or the end delay (while running or paused) began. */
  delayStartedAt: timestampSchema.nullable(),
  lastStartAt: timestampSchema.nullable(),
  lastEndAt: timestampSchema.nullable(),
});

/** The fields that the owner edits. */
export const eventDraftSchema = eventOptionsSchema.extend({
  isEnabled: z.boolean(),
  triggers: z.array(triggerSchema),
});

export type EventState = z.infer<typeof eventStateSchema>;
export type AutomationEvent = z.infer<typeof eventSchema>;
export type EventDraft = z.infer<typeof eventDraftSchema>;

export function createEventDraft(id: string): EventDraft {
  return {
    id,
    name: '',
    priority: 0,
    startProfileId: null,
    endProfileId: null,
    ignoreManual: false,
    undoPrevious: true,
    matchMode: 'all',
    delaySec: 0,
    endDelaySec: 0,
    soundUri: null,
    isEnabled: true,
    triggers: [],
  };
}

/** Returns when the event's current start or end delay elapses, or null when there is none. */
export function getDeadlineMs(event: AutomationEvent): number | null {
  if (event.delayStartedAt === null) return null;
  const delaySec = event.state === 'delaying' ? event.delaySec : event.endDelaySec;
  return Date.parse(event.delayStartedAt) + delaySec * SECOND_MS;
}

/** Whether the event has started and not ended yet. */
export function isInProgress(event: AutomationEvent): boolean {
  return event.state === 'running' || event.state === 'paused';
}
