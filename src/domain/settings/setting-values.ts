import * as z from 'zod';

import { percentSchema } from '../common-schemas';
import { type ProfileSettings, scalarSettingSchemas, VOLUME_STREAMS } from './profile-settings';

/** Settings by flat key, the form that layers and the device port use. */
export const settingValuesSchema = z
  .object({
    ...scalarSettingSchemas,
    // A value saved from the device may lie outside the range that a profile can set.
    screenTimeoutSec: z.number().int(),
    ringtoneUri: z.string(),
    notificationSoundUri: z.string(),
    alarmSoundUri: z.string(),
    wallpaperUri: z.string(),
    connectSsid: z.string(),
    'volumes.ring': percentSchema,
    'volumes.notification': percentSchema,
    'volumes.media': percentSchema,
    'volumes.alarm': percentSchema,
    'volumes.call': percentSchema,
    'volumes.system': percentSchema,
  })
  .partial();

export type SettingValues = z.infer<typeof settingValuesSchema>;
export type SettingKey = keyof SettingValues;
export type SettingValue<Key extends SettingKey = SettingKey> = Required<SettingValues>[Key];
export type SettingWrite = { key: SettingKey; value: SettingValue };

export const settingKeySchema = settingValuesSchema.keyof();

/** Ring follows system and notification because many devices alias those streams to it. */
const WRITE_ORDER: Record<SettingKey, number> = {
  airplane: 1,
  networkType: 2,
  mobileData: 3,
  hotspot: 4,
  wifi: 5,
  connectSsid: 6,
  bluetooth: 7,
  gps: 8,
  nfc: 9,
  'volumes.system': 10,
  'volumes.notification': 11,
  'volumes.ring': 12,
  'volumes.media': 13,
  'volumes.alarm': 14,
  'volumes.call': 15,
  ringerMode: 16,
  speakerphone: 17,
  ringtoneUri: 18,
  notificationSoundUri: 19,
  alarmSoundUri: 20,
  autoSync: 21,
  screenTimeoutSec: 22,
  brightness: 23,
  autoRotate: 24,
  wallpaperUri: 25,
  lockscreen: 26,
  launchAppId: 27,
  lockDevice: 28,
};

/** Every key, in the order in which settings are written. */
export const SETTING_KEYS: readonly SettingKey[] = [...settingKeySchema.options].sort(
  (first, second) => WRITE_ORDER[first] - WRITE_ORDER[second],
);

export function getSettingKeys(values: SettingValues): SettingKey[] {
  return Object.keys(values) as SettingKey[];
}

export function filterSettings(
  values: SettingValues,
  isIncluded: (key: SettingKey) => boolean,
): SettingValues {
  const includedKeys = getSettingKeys(values).filter(
    (key) => values[key] !== undefined && isIncluded(key),
  );
  return Object.fromEntries(includedKeys.map((key) => [key, values[key]]));
}

/** Lists `values` in write order. */
export function listWrites(values: SettingValues): SettingWrite[] {
  return SETTING_KEYS.flatMap((key) => {
    const value = values[key];
    return value === undefined ? [] : [{ key, value }];
  });
}

export function flattenSettings({ volumes, ...scalarSettings }: ProfileSettings): SettingValues {
  const values: SettingValues = scalarSettings;
  for (const stream of VOLUME_STREAMS) values[`volumes.${stream}`] = volumes?.[stream];
  return filterSettings(values, () => true);
}
