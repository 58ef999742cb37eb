import type { KeyValueStorage } from '@/ports/key-value-storage';

import { getStorageKey, type StoredName } from './collections';

/** Copies `text` to the first free quarantine key of `name`, unless an earlier one holds it. */
export async function quarantineValue(
  storage: KeyValueStorage,
  name: StoredName,
  text: string,
): Promise<void> {
  for (let index = 1; ; index += 1) {
    const key = `${getStorageKey(name)}.quarantine.${index}`;
    const quarantinedText = await storage.getItem(key);
    if (quarantinedText === text) return;
    if (quarantinedText === null) return storage.setItem(key, text);
  }
}
