import type { SettingValue } from '@/domain/settings/setting-values';

import type {
  SettingsModule,
  SystemSettingName,
} from '../../../modules/attune-device/src/settings-module';
import {
  createBrightnessScale,
  type LevelScale,
  recordLevel,
  resolveLevel,
  SCREEN_TIMEOUT_SCALE,
} from './level-scales';
import { type Device, type SettingHandler, toApplyResult } from './setting-handler';

const BRIGHTNESS_MODE_MANUAL = 0;
const BRIGHTNESS_MODE_AUTOMATIC = 1;

/** Resolves to whether `value` reads back. */
async function writeSystemSetting(
  native: SettingsModule,
  name: SystemSettingName,
  value: number,
): Promise<boolean> {
  await native.setSystemSetting(name, value);
  return (await native.getSystemSetting(name)) === value;
}

async function readScaledSetting(
  native: SettingsModule,
  name: SystemSettingName,
  scale: LevelScale,
): Promise<number | undefined> {
  const level = await native.getSystemSetting(name);
  return level === null ? undefined : recordLevel(native, name, scale, level);
}

export function createScreenTimeoutHandler({ native }: Device): SettingHandler<number> {
  const name = 'screen_off_timeout';
  return {
    readValue: () => readScaledSetting(native, name, SCREEN_TIMEOUT_SCALE),
    async writeValue(timeoutSec) {
      const timeoutMs = await resolveLevel(native, name, SCREEN_TIMEOUT_SCALE, timeoutSec);
      return toApplyResult(await writeSystemSetting(native, name, timeoutMs));
    },
  };
}

export function createBrightnessHandler(
  device: Device,
): SettingHandler<SettingValue<'brightness'>> {
  const { native, apiLevel } = device;
  const name = 'screen_brightness';
  const getScale = async (): Promise<LevelScale> =>
    createBrightnessScale(await native.getMaxBrightness(), apiLevel);
  const writeMode = (mode: number): Promise<boolean> =>
    writeSystemSetting(native, 'screen_brightness_mode', mode);

  return {
    async readValue() {
      const mode = await native.getSystemSetting('screen_brightness_mode');
      if (mode === BRIGHTNESS_MODE_AUTOMATIC) return 'auto';
      return readScaledSetting(native, name, await getScale());
    },
    async writeValue(brightness) {
      if (brightness === 'auto') return toApplyResult(await writeMode(BRIGHTNESS_MODE_AUTOMATIC));
      if (!(await writeMode(BRIGHTNESS_MODE_MANUAL))) return 'failed';
      const level = await resolveLevel(native, name, await getScale(), brightness);
      return toApplyResult(await writeSystemSetting(native, name, level));
    },
  };
}

export function createAutoRotateHandler({ native }: Device): SettingHandler<boolean> {
  const name = 'accelerometer_rotation';
  return {
    async readValue() {
      const value = await native.getSystemSetting(name);
      return value === null ? undefined : value !== 0;
    },
    writeValue: async (isEnabled) =>
      toApplyResult(await writeSystemSetting(native, name, Number(isEnabled))),
  };
}

/** Apps cannot read the current wallpaper, so there is no value to restore. */
export function createWallpaperHandler({ native }: Device): SettingHandler<string> {
  return {
    getSupport: async () => ((await native.isWallpaperAllowed()) ? 'ok' : 'unsupported'),
    writeValue: async (uri) => toApplyResult(await native.setWallpaper(uri)),
  };
}
