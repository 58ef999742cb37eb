import type { KeyValueStorage } from '@/ports/key-value-storage';

import type { PhoneState } from '../fakes/phone-state';

type Failure = PhoneState['storageFailure'];

/** Rejects the operations that `getFailure` names, and passes the others to `storage`. */
export function createFailingStorage(
  storage: KeyValueStorage,
  getFailure: () => Failure,
): KeyValueStorage {
  function runOperation<Result>(kind: Failure, operation: () => Promise<Result>): Promise<Result> {
    if (getFailure() !== kind) return operation();
    return Promise.reject(new Error(`Storage rejected the call: storageFailure is "${kind}"`));
  }
  return {
    getItem: (key) => runOperation('read', () => storage.getItem(key)),
    setItem: (key, value) => runOperation('write', () => storage.setItem(key, value)),
    multiSet: (entries) => runOperation('write', () => storage.multiSet(entries)),
    removeItem: (key) => runOperation('write', () => storage.removeItem(key)),
  };
}
