import { useSyncExternalStore } from 'react';

import type { PhoneState, PhoneStore } from '../fakes/phone-state';

export function usePhoneState<Key extends keyof PhoneState>(
  phone: PhoneStore,
  key: Key,
): PhoneState[Key] {
  return useSyncExternalStore(phone.subscribe, () => phone.getState()[key]);
}
