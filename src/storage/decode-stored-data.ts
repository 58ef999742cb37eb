import * as z from 'zod';

import { type AppData, createRuntime, EMPTY_APP_DATA } from '@/domain/app-data';
import { indexById, withFields } from '@/domain/collections';
import { type AutomationEvent, isInProgress } from '@/domain/events/event';
import { findActiveLayer, rankLayers } from '@/domain/layers/rank';
import { keepExistingProfileId } from '@/domain/profiles/profile-edits';
import { findSetupProblem } from '@/domain/setup-validation';

import {
  COLLECTION_SCHEMAS,
  type CollectionName,
  LINKED_NAMES,
  SETUP_NAMES,
  STORAGE_SCHEMA_VERSION,
  type StoredName,
} from './collections';
import { applyDeferredEvents, deferredEventsSchema } from './deferred-events';

export type StoredTexts = Record<StoredName, string | null>;

export type DecodedData = {
  data: AppData;
  /** The stored values that `data` does not contain, and that must be kept in quarantine. */
  discardedNames: StoredName[];
  isSetupDiscarded: boolean;
  /** The list under the events key, which lacks any deferred events. */
  storedEvents: AutomationEvent[];
};

const versionSchema = z.number().int();

function parseValue<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function isNewerVersion({ schemaVersion }: StoredTexts): boolean {
  return Number(schemaVersion) > STORAGE_SCHEMA_VERSION;
}

/** Without its layers no event is in progress; those that still match start again. */
function restartRuntime(data: AppData): AppData {
  const resetEvent = (event: AutomationEvent): AutomationEvent =>
    isInProgress(event) ? { ...event, state: 'waiting', delayStartedAt: null } : event;
  return {
    ...data,
    events: data.events.map(resetEvent),
    runtime: createRuntime(keepExistingProfileId(data.appSettings.activeProfileId, data)),
  };
}

/** The layers decide the active profile, also when the app settings were discarded. */
function deriveActiveProfile(data: AppData): AppData {
  const activeLayer = findActiveLayer(rankLayers(data.runtime.layers, indexById(data.events)));
  const activeProfileId = activeLayer?.profileId ?? null;
  return { ...data, appSettings: withFields(data.appSettings, { activeProfileId }) };
}

/** Replaces each corrupt value with its empty one, and the whole setup when a part of it is corrupt. */
export function decodeStoredData(texts: StoredTexts): DecodedData {
  const corruptNames = new Set<StoredName>();
  if (texts.schemaVersion !== null && !parseValue(versionSchema, texts.schemaVersion)) {
    corruptNames.add('schemaVersion');
  }

  function decodeCollection<Name extends CollectionName>(name: Name): AppData[Name] {
    const text = texts[name];
    if (text === null) return EMPTY_APP_DATA[name];
    const value = parseValue<AppData[Name]>(COLLECTION_SCHEMAS[name], text);
    if (value === undefined) corruptNames.add(name);
    return value ?? EMPTY_APP_DATA[name];
  }

  const storedEvents = decodeCollection('events');
  const deferred = parseValue(deferredEventsSchema, texts.runtime ?? '{}');
  let data: AppData = {
    profiles: decodeCollection('profiles'),
    events: deferred ? applyDeferredEvents(storedEvents, deferred.deferredEvents) : storedEvents,
    triggers: decodeCollection('triggers'),
    appSettings: decodeCollection('appSettings'),
    runtime: decodeCollection('runtime'),
    log: decodeCollection('log'),
    notices: decodeCollection('notices'),
  };

  const isSetupDiscarded =
    SETUP_NAMES.some((name) => corruptNames.has(name)) || findSetupProblem(data) !== null;
  if (isSetupDiscarded) {
    for (const name of LINKED_NAMES) corruptNames.add(name);
    data = { ...data, profiles: [], events: [], triggers: [] };
  }
  if (texts.runtime === null || corruptNames.has('runtime')) data = restartRuntime(data);

  return {
    data: deriveActiveProfile(data),
    discardedNames: [...corruptNames],
    isSetupDiscarded,
    storedEvents: isSetupDiscarded ? data.events : storedEvents,
  };
}
