import * as z from 'zod';

import type { AppData } from '../app-data';
import { preferencesSchema } from '../app-settings';
import { eventOptionsSchema } from '../events/event';
import { profileSchema } from '../profiles/profile';
import { triggerSchema } from '../triggers/trigger';

export const BACKUP_SCHEMA_VERSION = 1;

const backupEventSchema = eventOptionsSchema.extend({
  manualOrder: z.number().int(),
  isEnabled: z.boolean(),
});

/** The export file. It holds no runtime state and no log. */
export const backupSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  profiles: z.array(profileSchema),
  events: z.array(backupEventSchema),
  triggers: z.array(triggerSchema),
  preferences: preferencesSchema,
});

export type Backup = z.infer<typeof backupSchema>;
export type ImportMode = 'replace' | 'merge';

export function createBackup({ profiles, events, triggers, appSettings }: AppData): Backup {
  const { eventsEnabled, activeProfileId, ...preferences } = appSettings;
  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    profiles,
    events: events.map(({ state, delayStartedAt, lastStartAt, lastEndAt, ...options }) => ({
      ...options,
      isEnabled: state !== 'stopped',
    })),
    triggers,
    preferences,
  };
}

/** Has no indentation, so that the largest setup still fits in the size limit of an import. */
export function serializeBackup(data: AppData): string {
  // An import takes a literal U+FFFD as the sign of a wrong encoding.
  return JSON.stringify(createBackup(data)).replaceAll('\uFFFD', '\\uFFFD');
}
