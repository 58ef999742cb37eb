import { SETTING_KEYS, type SettingKey } from '@/domain/settings/setting-values';
import { SOURCE_TYPES, type SourceType } from '@/domain/triggers/source-state';
import type { SettingSupport } from '@/ports/device-settings';
import type { PermissionStatuses, ShizukuState } from '@/ports/permissions';
import type { Services } from '@/ports/services';
import type { SourceSupport } from '@/ports/trigger-source';

import { callPort } from './call-port';

/** What this phone lets the app do now. */
export type Capabilities = {
  permissions: PermissionStatuses;
  shizuku: ShizukuState;
  settings: Record<SettingKey, SettingSupport>;
  sources: Record<SourceType, SourceSupport>;
};

/** A key whose query fails counts as supported; the failure then shows when it is used. */
async function querySupport<Key extends string, Support>(
  keys: readonly Key[],
  isSupported: (key: Key) => Promise<Support | 'ok'>,
): Promise<Record<Key, Support | 'ok'>> {
  const entries = await Promise.all(
    keys.map(async (key) => [
      key,
      await callPort(`isSupported(${key})`, () => isSupported(key), 'ok'),
    ]),
  );
  return Object.fromEntries(entries) as Record<Key, Support | 'ok'>;
}

/** Resolves to null when the permission statuses cannot be read. */
export async function readCapabilities(services: Services): Promise<Capabilities | null> {
  const [permissions, shizuku, settings, sources] = await Promise.all([
    callPort('getStatuses', () => services.permissions.getStatuses(), null),
    callPort('getShizukuState', () => services.permissions.getShizukuState(), 'notRunning'),
    querySupport(SETTING_KEYS, (key) => services.deviceSettings.isSupported(key)),
    querySupport(SOURCE_TYPES, (type) => services.triggerSource.isSupported(type)),
  ]);
  return permissions && { permissions, shizuku, settings, sources };
}
