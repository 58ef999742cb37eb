import { type ProfileSettings, VOLUME_STREAMS } from './profile-settings';
import type { SettingKey, SettingValue, SettingWrite } from './setting-values';

function withEntry<Values extends object>(values: Values, key: string, value: unknown): Values {
  const entries = Object.entries({ ...values, [key]: value });
  return Object.fromEntries(entries.filter((entry) => entry[1] !== undefined)) as Values;
}

/** An undefined `value` removes the key, so that clearing a setting restores an equal object. */
export function withSetting<Key extends SettingKey>(
  settings: ProfileSettings,
  key: Key,
  value: SettingValue<Key> | undefined,
): ProfileSettings {
  const stream = VOLUME_STREAMS.find((candidate) => key === `volumes.${candidate}`);
  if (!stream) return withEntry(settings, key, value);

  const volumes = withEntry(settings.volumes ?? {}, stream, value);
  return withEntry(settings, 'volumes', Object.keys(volumes).length > 0 ? volumes : undefined);
}

/** "Do not lock" only overrides a source profile, and never reaches the device. */
export function isDeviceWrite({ key, value }: SettingWrite): boolean {
  return key !== 'lockDevice' || value === true;
}
