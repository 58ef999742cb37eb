import type { KeyValueStorage } from '@/ports/key-value-storage';

export function createFakeStorage(values = new Map<string, string>()): KeyValueStorage {
  const setEntries = (entries: [string, string][]): Promise<void> => {
    for (const [key, value] of entries) values.set(key, value);
    return Promise.resolve();
  };
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => setEntries([[key, value]]),
    multiSet: setEntries,
    removeItem(key) {
      values.delete(key);
      return Promise.resolve();
    },
  };
}
