import type { PermissionId, PermissionStatus } from '@/ports/permissions';

import type { SettingsModule } from '../../../modules/attune-device/src/settings-module';
import { PERMISSION_DEFINITIONS } from './permission-definitions';
import { isShizukuReady } from './shizuku';

export type StatusReader = (id: PermissionId) => Promise<PermissionStatus>;

async function isGranted(native: SettingsModule, id: PermissionId): Promise<boolean> {
  const definition = PERMISSION_DEFINITIONS[id];
  switch (definition.kind) {
    case 'runtime':
      return (await native.getRuntimePermissions(definition.names)).granted;
    case 'screen':
      return native.hasSpecialAccess(definition.access);
    case 'deviceAdmin':
      return native.hasSpecialAccess('deviceAdmin');
    case 'shizuku':
      return isShizukuReady(native);
  }
}

export function createStatusReader(native: SettingsModule): StatusReader {
  const deviceInfo = native.getDeviceInfo();
  return async (id) => {
    const { minApiLevel = 0, hardware } = PERMISSION_DEFINITIONS[id];
    const isHardwareMissing = hardware !== undefined && !deviceInfo.hardware.includes(hardware);
    if (deviceInfo.apiLevel < minApiLevel || isHardwareMissing) return 'notApplicable';
    return (await isGranted(native, id)) ? 'granted' : 'denied';
  };
}
