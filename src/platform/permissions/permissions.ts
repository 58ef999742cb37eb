import {
  PERMISSION_IDS,
  type PermissionId,
  type Permissions,
  type PermissionStatuses,
} from '@/ports/permissions';

import type {
  IntentDescription,
  SettingsModule,
} from '../../../modules/attune-device/src/settings-module';
import { PERMISSION_DEFINITIONS, POST_NOTIFICATIONS } from './permission-definitions';
import { createStatusReader, type StatusReader } from './permission-status';
import { listSettingPermissions, listTriggerPermissions } from './required-permissions';
import { getShizukuState, requestShizuku } from './shizuku';

export interface AndroidPermissions extends Permissions {
  /** `getStatuses` reads every permission, and waits for Shizuku after a cold start. */
  getStatus: StatusReader;
}

export function createPermissions(native: SettingsModule): AndroidPermissions {
  const { apiLevel, packageName } = native.getDeviceInfo();
  const getStatus = createStatusReader(native);

  async function isDenied(id: PermissionId): Promise<boolean> {
    return (await getStatus(id)) === 'denied';
  }

  /** Opens the first available of `screens`, or else the app's details screen. */
  function openScreen(screens: IntentDescription[]): Promise<void> {
    const appDetails = {
      action: 'android.settings.APPLICATION_DETAILS_SETTINGS',
      data: `package:${packageName}`,
    };
    return native.openSystemScreen(JSON.stringify([...screens, appDetails]));
  }

  /** Resolves to false when `names` are granted already or Android no longer prompts for them. */
  async function showPrompt(names: string[]): Promise<boolean> {
    const before = await native.getRuntimePermissions(names);
    if (before.granted) return false;
    // A dismissed prompt also clears `canAskAgain`, so the request is made regardless.
    const after = await native.requestRuntimePermissions(names);
    return before.canAskAgain || after.canAskAgain || after.granted;
  }

  async function requestPermission(id: PermissionId): Promise<void> {
    if (!(await isDenied(id))) return;
    if (id === 'backgroundLocation') {
      await requestPermission('location');
      if (await isDenied('location')) return;
    }
    if (id === 'notifications' && apiLevel >= 33 && (await showPrompt(POST_NOTIFICATIONS.names))) {
      return;
    }

    const definition = PERMISSION_DEFINITIONS[id];
    switch (definition.kind) {
      case 'runtime':
        if (!(await showPrompt(definition.names))) await openScreen([]);
        return;
      case 'screen':
        return openScreen(definition.listScreens(packageName));
      case 'deviceAdmin':
        return native.openDeviceAdminScreen();
      case 'shizuku':
        return requestShizuku(native);
    }
  }

  return {
    getStatus,
    async getStatuses() {
      const entries = await Promise.all(
        PERMISSION_IDS.map(async (id) => [id, await getStatus(id)]),
      );
      return Object.fromEntries(entries) as PermissionStatuses;
    },
    getShizukuState: () => getShizukuState(native),
    requestPermission,
    // Most phones have this screen from API 31. The app's details screen links to its equivalent.
    openBatteryScreen: () =>
      openScreen([
        {
          action: 'android.settings.VIEW_ADVANCED_POWER_USAGE_DETAIL',
          data: `package:${packageName}`,
        },
      ]),
    listSettingPermissions: (key) => listSettingPermissions(key, apiLevel),
    listTriggerPermissions: (type) => listTriggerPermissions(type, apiLevel),
    subscribe(listener) {
      const subscription = native.addListener('onPermissionsChange', listener);
      return () => subscription.remove();
    },
  };
}
