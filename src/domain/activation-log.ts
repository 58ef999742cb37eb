import * as z from 'zod';

import { idSchema, timestampSchema } from './common-schemas';
import { skippedSettingSchema } from './settings/skipped-setting';

const MAX_LOG_LENGTH = 1000;
/** Keeps the log within the size limit of a storage key when many settings fail. */
const MAX_LOGGED_SKIP_COUNT = 5000;
const MAX_NOTICE_COUNT = 50;

/** One change of the active profile or of the device's settings. */
export const activationSchema = z.object({
  profileId: idSchema.nullable(),
  source: z.enum(['manual', 'event', 'undo', 'widget', 'shortcut']),
  eventId: idSchema.nullable(),
  at: timestampSchema,
  cause: z.enum([
    'chosen',
    'timerStarted',
    'timerEnded',
    'eventStarted',
    'eventEnded',
    'eventsResumed',
    'setupEdited',
    'accessGranted',
  ]),
  /** Whether this entry made `profileId`, or no profile when that is null, the active one. */
  isActive: z.boolean(),
  /** Names at the time of the entry, which stay readable after a deletion. */
  profileName: z.string().nullable(),
  eventName: z.string().nullable(),
});

export const logEntrySchema = activationSchema.extend({
  id: idSchema,
  skippedSettings: z.array(skippedSettingSchema),
});

/** Something that the owner must be told and that is not an activation. */
export const noticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lateWakeUp'), at: timestampSchema, dueAt: timestampSchema }),
  z.object({
    type: z.literal('loopStopped'),
    at: timestampSchema,
    eventId: idSchema,
    eventName: z.string(),
  }),
]);

export type Activation = z.infer<typeof activationSchema>;
export type ManualSource = Extract<Activation['source'], 'manual' | 'widget' | 'shortcut'>;
export type LogEntry = z.infer<typeof logEntrySchema>;
export type Notice = z.infer<typeof noticeSchema>;

export function appendLogEntries(log: LogEntry[], entries: LogEntry[]): LogEntry[] {
  const latestEntries = log.concat(entries).slice(-MAX_LOG_LENGTH);
  let skipCount = 0;
  const lastDroppedIndex = latestEntries.findLastIndex(({ skippedSettings }) => {
    skipCount += skippedSettings.length;
    return skipCount > MAX_LOGGED_SKIP_COUNT;
  });
  return latestEntries.slice(lastDroppedIndex + 1);
}

export function appendNotices(notices: Notice[], newNotices: Notice[]): Notice[] {
  return newNotices.length === 0 ? notices : notices.concat(newNotices).slice(-MAX_NOTICE_COUNT);
}
