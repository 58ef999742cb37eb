import type { ApplyResult, SettingSupport } from '@/ports/device-settings';

import type {
  DeviceInfo,
  SettingsModule,
} from '../../../modules/attune-device/src/settings-module';

export type Device = DeviceInfo & { native: SettingsModule };

/** How one setting is read and written. Permissions are checked before `writeValue` is called. */
export type SettingHandler<Value> = {
  /** The support once the required permissions are granted; the default is `ok`. */
  getSupport?: () => Promise<SettingSupport>;
  /** True when `value` needs no write, and so no permission or prompt. */
  isInEffect?: (value: Value) => Promise<boolean>;
  readValue?: () => Promise<Value | undefined>;
  writeValue: (value: Value) => Promise<ApplyResult>;
};

export function toApplyResult(isApplied: boolean): ApplyResult {
  return isApplied ? 'ok' : 'failed';
}

/** A handler for a setting that the app has no means to write on this device. */
export function createUnwritableHandler<Value>(
  reason: 'unsupported' | 'requiresUserAction',
): SettingHandler<Value> {
  return { getSupport: () => Promise.resolve(reason), writeValue: () => Promise.resolve(reason) };
}

/** A handler for an on/off setting whose native setter takes effect at once. */
export function createSwitchHandler(
  readValue: () => Promise<boolean | undefined>,
  setEnabled: (isEnabled: boolean) => Promise<void>,
): SettingHandler<boolean> {
  return {
    readValue,
    async writeValue(isEnabled) {
      await setEnabled(isEnabled);
      return toApplyResult((await readValue()) === isEnabled);
    },
  };
}
