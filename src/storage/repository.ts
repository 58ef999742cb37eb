import { type AppData, EMPTY_APP_DATA } from '@/domain/app-data';
import type { KeyValueStorage } from '@/ports/key-value-storage';

import {
  COLLECTION_NAMES,
  type CollectionName,
  getStorageKey,
  LINKED_NAMES,
  STORAGE_SCHEMA_VERSION,
  type StoredName,
} from './collections';
import { decodeStoredData, isNewerVersion, type StoredTexts } from './decode-stored-data';
import { quarantineValue } from './quarantine';

/** `corruptSetup`: profiles, events and triggers start empty. `corruptState`: they are intact. */
export type LoadProblem = 'readFailed' | 'newerVersion' | 'corruptSetup' | 'corruptState';

export type Repository = {
  /** Never rejects: after a problem, the data that could not be loaded is empty. */
  loadData(): Promise<{ data: AppData; problem: LoadProblem | null }>;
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

  async function readData(): Promise<{ data: AppData; problem: LoadProblem | null }> {
    const texts = await readTexts();
    if (isNewerVersion(texts)) return { data: EMPTY_APP_DATA, problem: 'newerVersion' };

    const { data, discardedNames, isSetupDiscarded } = decodeStoredData(texts);
    for (const name of discardedNames) {
      const text = texts[name];
      if (text !== null) await quarantineValue(storage, name, text);
    }
    if (discardedNames.length === 0) return { data, problem: null };
    return { data, problem: isSetupDiscarded ? 'corruptSetup' : 'corruptState' };
  }

  async function writeCollections(data: AppData, names: Iterable<CollectionName>): Promise<void> {
    const entries = [...names].map((name): [string, string] => [
      getStorageKey(name),
      JSON.stringify(data[name]),
    ]);
    entries.push([getStorageKey('schemaVersion'), String(STORAGE_SCHEMA_VERSION)]);
    await storage.multiSet(entries);
    storedData = data;
  }

  return {
    async loadData() {
      const result = await readData().catch(
        () => ({ data: EMPTY_APP_DATA, problem: 'readFailed' }) as const,
      );
      storedData = result.data;
      problem = result.problem;
      return result;
    },

    async saveChanges(data) {
      const changedNames = COLLECTION_NAMES.filter((name) => data[name] !== storedData[name]);
      if (changedNames.length === 0) return;
      if (problem === 'readFailed' || problem === 'newerVersion') {
        throw new Error(`Storage is not writable: problem is "${problem}"`);
      }
      // After a recovery the linked collections in storage no longer agree with those in memory.
      const replacesLinked =
        problem !== null && changedNames.some((name) => LINKED_NAMES.includes(name));
      await writeCollections(data, replacesLinked ? COLLECTION_NAMES : changedNames);
      if (replacesLinked) problem = null;
    },

    async replaceData(data) {
      if (problem === 'newerVersion') {
        throw new Error('Storage is not writable: it holds a newer schemaVersion');
      }
      await writeCollections(data, COLLECTION_NAMES);
      problem = null;
    },
  };
}
