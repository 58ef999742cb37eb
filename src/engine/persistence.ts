import type { AppData } from '@/domain/app-data';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { createRepository, type LoadProblem } from '@/storage/repository';

import { callPort, runPortCall } from './call-port';
import { type EngineStore, getState, updateState } from './store';

/** Keeps the store and storage in step, and reports their problems in the store. */
export type Persistence = {
  loadData(): Promise<void>;
  /** Puts `data` in the store, then in storage. A failed write is repeated by the next commit. */
  commitData(data: AppData): Promise<void>;
  /** Writes the store's data over corrupt or unread values. */
  overwriteStorage(): Promise<void>;
  /** Whether storage holds the store's data. */
  isStored(): boolean;
  /** Whether the store's data stands in for stored data that could not be read. */
  isUnread(): boolean;
};

export function createPersistence(store: EngineStore, storage: KeyValueStorage): Persistence {
  const repository = createRepository(storage);
  let loadProblem: LoadProblem | null = null;
  let isStored = true;

  const isUnread = (): boolean => loadProblem === 'readFailed' || loadProblem === 'newerVersion';

  function reportProblem(): void {
    updateState(store, { storageProblem: isStored || isUnread() ? loadProblem : 'writeFailed' });
  }

  return {
    async loadData() {
      const { data, problem } = await callPort('loadData', () => repository.loadData(), null).then(
        (result) => result ?? { data: getState(store).data, problem: 'readFailed' as const },
      );
      const wasUnread = isUnread();
      loadProblem = problem;
      // A failed retry keeps the edits that exist only in memory.
      if (wasUnread && isUnread()) return reportProblem();
      isStored = true;
      updateState(store, { data, isLoaded: true, storageProblem: problem });
    },

    async commitData(data) {
      const isChanged = data !== getState(store).data;
      if (!isChanged && isStored) return;
      updateState(store, { data });
      isStored =
        !isUnread() && (await runPortCall('saveChanges', () => repository.saveChanges(data)));
      reportProblem();
    },

    async overwriteStorage() {
      const { data } = getState(store);
      isStored = await runPortCall('replaceData', () => repository.replaceData(data));
      if (isStored) loadProblem = null;
      reportProblem();
    },

    isStored: () => isStored,
    isUnread,
  };
}
