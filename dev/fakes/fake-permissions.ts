import {
  listSettingPermissions,
  listTriggerPermissions,
} from '@/platform/permissions/required-permissions';
import {
  PERMISSION_IDS,
  type PermissionId,
  type Permissions,
  type PermissionStatuses,
} from '@/ports/permissions';

import type { PhoneState, PhoneStore } from './phone-state';

export function isGranted(state: PhoneState, id: PermissionId): boolean {
  return id === 'shizuku' ? state.shizuku === 'ready' : !state.deniedPermissions.includes(id);
}

const ACCESS_FIELDS = [
  'apiLevel',
  'deniedPermissions',
  'shizuku',
  'deniedSettings',
  'unsupportedSettings',
  'deniedSources',
  'unsupportedSources',
] as const;

export function createFakePermissions({
  getState,
  updateState,
  subscribe,
}: PhoneStore): Permissions {
  return {
    getStatuses() {
      const entries = PERMISSION_IDS.map((id) => [
        id,
        isGranted(getState(), id) ? 'granted' : 'denied',
      ]);
      return Promise.resolve(Object.fromEntries(entries) as PermissionStatuses);
    },
    getShizukuState: () => Promise.resolve(getState().shizuku),
    requestPermission(id) {
      const { grantsRequests, deniedPermissions } = getState();
      if (grantsRequests && id === 'shizuku') updateState({ shizuku: 'ready' });
      else if (grantsRequests) {
        updateState({ deniedPermissions: deniedPermissions.filter((denied) => denied !== id) });
      }
      return Promise.resolve();
    },
    openBatteryScreen: () =>
      Promise.resolve(updateState({ openedPanels: [...getState().openedPanels, 'battery'] })),
    listSettingPermissions: (key) => listSettingPermissions(key, getState().apiLevel),
    listTriggerPermissions: (type) => listTriggerPermissions(type, getState().apiLevel),
    subscribe: (listener) =>
      subscribe((state, previous) => {
        if (ACCESS_FIELDS.some((field) => state[field] !== previous[field])) listener();
      }),
  };
}
