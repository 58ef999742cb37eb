import * as z from 'zod';

import { idSchema } from '@/domain/common-schemas';
import { SOURCE_TYPES } from '@/domain/triggers/source-state';

/** What Kotlin hands to `SignalDispatcher`. A signal never holds message or notification text. */
const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['alarm', 'check', 'clockChange', 'resumeEvents', 'activityPaused']) }),
  z.object({ type: z.literal('sourceChange'), sourceType: z.enum(SOURCE_TYPES) }),
  z.object({
    type: z.literal('activateProfile'),
    profileId: idSchema,
    source: z.enum(['widget', 'shortcut']),
    receivedAtMs: z.number(),
  }),
]);

export type Signal = z.infer<typeof signalSchema>;

/** Throws when `signalJson` is not a known signal. */
export function parseSignal(signalJson: string): Signal {
  return signalSchema.parse(JSON.parse(signalJson));
}
