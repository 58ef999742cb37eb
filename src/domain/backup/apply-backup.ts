import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { AppData, Setup } from '../app-data';
import { groupByKey, indexById, keepIfEqual, renumberItems } from '../collections';
import { applyEventOptions } from '../events/event-edits';
import type { Backup, ImportMode } from './backup';

export type ChangeCounts = { addedCount: number; updatedCount: number; removedCount: number };
export type ImportPreview = { profiles: ChangeCounts; events: ChangeCounts };

/** Existing items keep their index, and new ones follow them. */
function mergeById<Item extends { id: string }>(existing: Item[], imported: Item[]): Item[] {
  return [
    ...existing.map((item) => indexById(imported).get(item.id) ?? item),
    ...imported.filter(({ id }) => !indexById(existing).has(id)),
  ];
}

/** The file's setup. An event that exists in `data` keeps its state. */
export function getBackupSetup(backup: Backup, data: Setup, nowMs: number): Setup {
  const existingEvents = indexById(data.events);
  return {
    profiles: sortBy(backup.profiles, 'order'),
    events: sortBy(backup.events, 'manualOrder').map((options) =>
      applyEventOptions(existingEvents.get(options.id), options, nowMs),
    ),
    triggers: backup.triggers,
  };
}

/** An imported event brings its whole list of triggers. */
function mergeSetups(existing: Setup, imported: Setup): Setup {
  const importedEvents = indexById(imported.events);
  return {
    profiles: mergeById(existing.profiles, imported.profiles),
    events: mergeById(existing.events, imported.events),
    triggers: [
      ...existing.triggers.filter(({ eventId }) => !importedEvents.has(eventId)),
      ...imported.triggers,
    ],
  };
}

/** Gives `data` the items of `setup`, numbered in their order. */
function withSetup(data: AppData, setup: Setup): AppData {
  return {
    ...data,
    profiles: keepIfEqual(data.profiles, renumberItems(setup.profiles, 'order')),
    events: keepIfEqual(data.events, renumberItems(setup.events, 'manualOrder')),
    triggers: keepIfEqual(data.triggers, setup.triggers),
  };
}

/** A merge keeps this phone's preferences. The caller validates the result. */
export function applyBackup(
  data: AppData,
  backup: Backup,
  mode: ImportMode,
  nowMs: number,
): AppData {
  const imported = getBackupSetup(backup, data, nowMs);
  if (mode === 'merge') return withSetup(data, mergeSetups(data, imported));
  const appSettings = keepIfEqual(data.appSettings, { ...data.appSettings, ...backup.preferences });
  return withSetup({ ...data, appSettings }, imported);
}

function countChanges<Item extends { id: string }>(before: Item[], after: Item[]): ChangeCounts {
  const previousItems = indexById(before);
  const keptItems = after.filter(({ id }) => previousItems.has(id));
  return {
    addedCount: after.length - keptItems.length,
    updatedCount: keptItems.filter((item) => !isEqual(item, previousItems.get(item.id))).length,
    removedCount: before.length - keptItems.length,
  };
}

/** The items without the fields whose change alone is not an update. */
function getComparableItems({ profiles, events, triggers }: Setup): {
  [Name in keyof ImportPreview]: { id: string }[];
} {
  const triggersByEventId = groupByKey(triggers, ({ eventId }) => eventId);
  return {
    profiles: profiles.map(({ order, createdAt, updatedAt, ...fields }) => fields),
    events: events.map(({ manualOrder, ...fields }) => ({
      ...fields,
      triggers: triggersByEventId.get(fields.id),
    })),
  };
}

export function previewImport(
  data: AppData,
  backup: Backup,
  mode: ImportMode,
  nowMs: number,
): ImportPreview {
  const before = getComparableItems(data);
  const after = getComparableItems(applyBackup(data, backup, mode, nowMs));
  return {
    profiles: countChanges(before.profiles, after.profiles),
    events: countChanges(before.events, after.events),
  };
}
