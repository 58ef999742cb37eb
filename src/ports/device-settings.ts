import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';
import type { SkipReason } from '@/domain/settings/skipped-setting';

/** `requiresUserAction`: Android lets only the owner change the setting, in a system panel. */
export type SettingSupport = 'ok' | 'unsupported' | 'denied' | 'requiresUserAction';

export type ApplyResult = 'ok' | SkipReason;

export interface DeviceSettings {
  isSupported(key: SettingKey): Promise<SettingSupport>;
  apply<Key extends SettingKey>(key: Key, value: SettingValue<Key>): Promise<ApplyResult>;
  /** Resolves to undefined when the value cannot be read. */
  readValue<Key extends SettingKey>(key: Key): Promise<SettingValue<Key> | undefined>;
  /** Opens the system screen on which the owner sets `key` to `value`. */
  openSystemPanel(key: SettingKey, value: SettingValue): Promise<void>;
}
