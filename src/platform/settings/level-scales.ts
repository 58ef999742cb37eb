import clamp from 'lodash/clamp';

import { SECOND_MS } from '@/domain/timestamps';

import type {
  SettingsModule,
  StreamVolume,
} from '../../../modules/attune-device/src/settings-module';

/** Converts between a setting's value (percent, seconds) and the device's own integer level. */
export type LevelScale = {
  toValue: (level: number) => number;
  toLevel: (value: number) => number;
};

const MAX_INT = 2 ** 31 - 1;

export const SCREEN_TIMEOUT_SCALE: LevelScale = {
  toValue: (timeoutMs) => Math.round(timeoutMs / SECOND_MS),
  toLevel: (timeoutSec) => Math.min(timeoutSec * SECOND_MS, MAX_INT),
};

/** Only 0 maps to 0 in either direction, so a low volume is never muted by rounding. */
export function createVolumeScale({ minIndex, maxIndex }: StreamVolume): LevelScale {
  const rescale = (amount: number, fromMax: number, toMax: number): number =>
    amount === 0 ? 0 : clamp(Math.round((amount * toMax) / fromMax), 1, toMax);
  return {
    toValue: (index) => rescale(index, maxIndex, 100),
    toLevel: (percent) => Math.max(minIndex, rescale(percent, 100, maxIndex)),
  };
}

// The constants of the hybrid log-gamma curve (ITU-R BT.2100).
const HLG_A = 0.17883277;
const HLG_B = 0.28466892;
const HLG_C = 0.55991073;

function decodeHlg(position: number): number {
  return position <= 0.5 ? position ** 2 / 3 : (Math.exp((position - HLG_C) / HLG_A) + HLG_B) / 12;
}

function encodeHlg(light: number): number {
  return light <= 1 / 12 ? Math.sqrt(3 * light) : HLG_A * Math.log(12 * light - HLG_B) + HLG_C;
}

/**
 * A percentage is a position on the system slider, which is linear up to API 27 and follows the
 * hybrid log-gamma curve from 28. 0% is level 1, because level 0 turns some backlights off.
 */
export function createBrightnessScale(maxLevel: number, apiLevel: number): LevelScale {
  const isLinear = apiLevel < 28;
  return {
    toValue(level) {
      const light = clamp((level - 1) / (maxLevel - 1), 0, 1);
      return Math.round(100 * (isLinear ? light : encodeHlg(light)));
    },
    toLevel(percent) {
      const light = isLinear ? percent / 100 : decodeHlg(percent / 100);
      return 1 + Math.round(light * (maxLevel - 1));
    },
  };
}

/** Several levels can share one value, so this prefers the level last read as `value`. */
export async function resolveLevel(
  native: SettingsModule,
  name: string,
  scale: LevelScale,
  value: number,
): Promise<number> {
  const savedLevel = await native.getSavedLevel(`${name}:${value}`);
  const isSavedLevelValid = savedLevel !== null && scale.toValue(savedLevel) === value;
  return isSavedLevelValid ? savedLevel : scale.toLevel(value);
}

/** Converts `level` to a value, and records it so that `resolveLevel` restores it exactly. */
export async function recordLevel(
  native: SettingsModule,
  name: string,
  scale: LevelScale,
  level: number,
): Promise<number> {
  const value = scale.toValue(level);
  if ((await resolveLevel(native, name, scale, value)) !== level) {
    await native.saveLevel(`${name}:${value}`, level);
  }
  return value;
}
