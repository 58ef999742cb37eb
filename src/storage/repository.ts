import { type AppData, EMPTY_APP_DATA } from '@/domain/app-data';
import type { KeyValueStorage } from '@/ports/key-value-storage';

import {
  COLLECTION_NAMES,
  getStorageKey,
  LINKED_NAMES,
  STORAGE_SCHEMA_VERSION,
  type StoredName,
} from './collections';
import { decodeStoredData, isNewerVersion, type StoredTexts } from './decode-stored-data';
import { listDeferredEvents } from './deferred-events';
import { quarantineValue } from './quarantine';

/** `corruptSetup`: profiles, events and triggers start empty. `corruptState`: they are intact. */
export type LoadProblem = 'readFailed' | 'newerVersion' | 'corruptSetup' | 'corruptState';

type LoadResult = { data: AppData; problem: LoadProblem | null };

export type Repository = {
  /** Never rejects: after a problem, the data that could not be loaded is empty. */
  loadData(): Promise<LoadResult>;
  /** Writes the collections that changed, in one transaction. Rejects while storage is unread. */
  saveChanges(data: AppData): Promise<void>;
  /** Writes every collection, also over unread ones, but never over a newer version. */
  replaceData(data: AppData): Promise<void>;
};

export function createRepository(storage: KeyValueStorage): Repository {
  let storedData = EMPTY_APP_DATA;
  let problem: LoadProblem | null = 'readFailed';

  async function readTexts(): Promise<StoredTexts> {
    const names: StoredName[] = ['schemaVersion', ...COLLECTION_NAMES];
    const entries = await Promise.all(
      names.map(async (name) => [name, await storage.getItem(getStorageKey(name))]),
    );
    return Object.fromEntries(entries) as StoredTexts;
  }

  async function readData(): Promise<LoadResult> {
    const texts = await readTexts();
    if (isNewerVersion(texts)) return { data: EMPTY_APP_DATA, problem: 'newerVersion' };

    const { data, discardedNames, isSetupDiscarded, storedEvents } = decodeStoredData(texts);
    for (const name of discardedNames) {
      const text = texts[name];
      if (text !== null) await quarantineValue(storage, name, text);
    }
    storedData = { ...data, events: storedEvents };
    if (discardedNames.length === 0) return { data, problem: null };
    return { data, problem: isSetupDiscarded ? 'corruptSetup' : 'corruptState' };
  }

  function writeValues(values: Partial<Record<StoredName, unknown>>): Promise<void> {
    const entries = Object.entries({ ...values, schemaVersion: STORAGE_SCHEMA_VERSION });
    return storage.multiSet(
      entries.map(([name, value]) => [getStorageKey(name as StoredName), JSON.stringify(value)]),
    );
  }

  async function replaceData(data: AppData): Promise<void> {
    if (problem === 'newerVersion') {
      throw new Error('Storage is not writable: it holds a newer schemaVersion');
    }
    await writeValues(data);
    storedData = data;
    problem = null;
  }

  return {
    replaceData,

    async loadData() {
      const result = await readData().catch((): LoadResult => ({
        data: EMPTY_APP_DATA,
        problem: 'readFailed',
      }));
      problem = result.problem;
      return result;
    },

    async saveChanges(data) {
      if (problem === 'readFailed' || problem === 'newerVersion') {
        throw new Error(`Storage is not writable: problem is "${problem}"`);
      }
      const changedNames = COLLECTION_NAMES.filter((name) => data[name] !== storedData[name]);
      if (changedNames.length === 0) return;
      // After a recovery the linked collections in storage no longer agree with those in memory.
      if (problem !== null && changedNames.some((name) => LINKED_NAMES.includes(name))) {
        return replaceData(data);
      }

      const changes = Object.fromEntries(changedNames.map((name) => [name, data[name]]));
      const deferredEvents = listDeferredEvents(storedData.events, data);
      if (deferredEvents) {
        const { events, ...otherChanges } = changes;
        await writeValues({ ...otherChanges, runtime: { ...data.runtime, deferredEvents } });
        storedData = { ...data, events: storedData.events };
      } else {
        await writeValues(changes);
        storedData = data;
      }
    },
  };
}
