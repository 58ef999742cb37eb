import type { SettingKey } from '@/domain/settings/setting-values';
import type { DeviceSettings, SettingSupport } from '@/ports/device-settings';

import type { SettingsModule } from '../../../modules/attune-device/src/settings-module';
import { createStatusReader } from '../permissions/permission-status';
import { listSettingPermissions } from '../permissions/required-permissions';
import { createSettingHandlers } from './setting-handlers';
import { describeSystemPanel } from './system-panels';

export function createDeviceSettings(native: SettingsModule): DeviceSettings {
  const deviceInfo = native.getDeviceInfo();
  const getStatus = createStatusReader(native);
  const handlers = createSettingHandlers({ ...deviceInfo, native });

  /** Shizuku is left out: without it the owner can still change the setting in a system panel. */
  async function isDenied(key: SettingKey): Promise<boolean> {
    const statuses = await Promise.all(
      listSettingPermissions(key, deviceInfo.apiLevel)
        .filter((id) => id !== 'shizuku')
        .map(getStatus),
    );
    return statuses.includes('denied');
  }

  async function isSupported(key: SettingKey): Promise<SettingSupport> {
    const support = (await handlers[key].getSupport?.()) ?? 'ok';
    return support !== 'unsupported' && (await isDenied(key)) ? 'denied' : support;
  }

  return {
    isSupported,

    async apply(key, value) {
      const handler = handlers[key];
      if (await handler.isInEffect?.(value)) return 'ok';
      const support = await isSupported(key);
      return support === 'ok' ? handler.writeValue(value) : support;
    },

    readValue: async (key) => handlers[key].readValue?.(),

    openSystemPanel: (key, value) =>
      native.openSystemScreen(JSON.stringify(describeSystemPanel(key, value, deviceInfo.apiLevel))),
  };
}
