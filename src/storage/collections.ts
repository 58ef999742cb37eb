import * as z from 'zod';

import { logEntrySchema, noticeSchema } from '@/domain/activation-log';
import { type AppData, runtimeSchema } from '@/domain/app-data';
import { appSettingsSchema } from '@/domain/app-settings';
import { eventSchema } from '@/domain/events/event';
import { profileSchema } from '@/domain/profiles/profile';
import { triggerSchema } from '@/domain/triggers/trigger';

export const STORAGE_SCHEMA_VERSION = 1;

/** Android reads at most 2 MB from one row. */
const MAX_VALUE_SIZE_MB = 1.5;

export type CollectionName = keyof AppData;
export type StoredName = CollectionName | 'schemaVersion';

export const COLLECTION_SCHEMAS: { [Name in CollectionName]: z.ZodType<AppData[Name]> } = {
  profiles: z.array(profileSchema),
  events: z.array(eventSchema),
  triggers: z.array(triggerSchema),
  appSettings: appSettingsSchema,
  runtime: runtimeSchema,
  log: z.array(logEntrySchema),
  notices: z.array(noticeSchema),
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
export const SETUP_NAMES = ['profiles', 'events', 'triggers'] as const;

/** These refer to each other by id, so none is usable when the setup is corrupt. */
export const LINKED_NAMES: readonly CollectionName[] = [...SETUP_NAMES, 'runtime'];

export function getStorageKey(name: StoredName): string {
  return `attune.${name}`;
}

/** Returns the owner's message when an edit makes a collection too large to store, or null. */
export function findSizeProblem(previous: AppData, edited: AppData): string | null {
  const oversizedName = SETUP_NAMES.find(
    (name) =>
      edited[name] !== previous[name] &&
      new TextEncoder().encode(JSON.stringify(edited[name])).length > MAX_VALUE_SIZE_MB * 1024 ** 2,
  );
  if (!oversizedName) return null;
  return `The ${oversizedName} would take more than the ${MAX_VALUE_SIZE_MB} MB that Attune can store`;
}
