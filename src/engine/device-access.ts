import {
  type SettingKey,
  type SettingValues,
  settingValuesSchema,
  type SettingWrite,
} from '@/domain/settings/setting-values';
import type { SkippedSetting } from '@/domain/settings/skipped-setting';
import type { DeviceSettings } from '@/ports/device-settings';

import { callPort } from './call-port';

/** A value that cannot be read is undefined. */
export async function readDeviceValues(
  deviceSettings: DeviceSettings,
  keys: readonly SettingKey[],
): Promise<SettingValues> {
  const entries = await Promise.all(
    keys.map(async (key) => {
      const value = await callPort(
        `readValue(${key})`,
        () => deviceSettings.readValue(key),
        undefined,
      );
      // A value that the stored layers could not hold would make them unreadable.
      return [key, settingValuesSchema.shape[key].safeParse(value).data] as const;
    }),
  );
  return Object.fromEntries(entries);
}

/** Writes in order, and returns the settings that the device did not take. */
export async function writeDeviceValues(
  deviceSettings: DeviceSettings,
  writes: readonly SettingWrite[],
): Promise<SkippedSetting[]> {
  const skippedSettings: SkippedSetting[] = [];
  for (const { key, value } of writes) {
    const result = await callPort(
      `apply(${key})`,
      () => deviceSettings.apply(key, value),
      'failed',
    );
    if (result !== 'ok') skippedSettings.push({ key, value, reason: result });
  }
  return skippedSettings;
}
