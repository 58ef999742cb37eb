import uniqBy from 'lodash/uniqBy';

import type { AppData } from '../app-data';
import { groupByKey } from '../collections';
import type { SettingValue, SettingValues, SettingWrite } from '../settings/setting-values';
import { listLeftoverClaims } from './leftover-claims';
import { listSettingClaims, type SettingClaim, type SettingOrigin } from './setting-claims';

/** A device has as few as five volume steps, so a level reads back rounded. */
const LEVEL_TOLERANCE_PCT = 10;

export type ExplainedSetting = SettingWrite & {
  /** The other values that lower layers set, highest first, once for each profile. */
  outrankedClaims: SettingClaim[];
  /** What the device has instead, when that was changed by hand or by an event that has ended. */
  deviceValue?: SettingValue;
};

export type SettingGroup = { id: string; origin: SettingOrigin; settings: ExplainedSetting[] };

function getOriginId(origin: SettingOrigin): string {
  return [origin.kind, origin.profile?.id, origin.kind === 'event' && origin.event.id].join();
}

function findDifferingValue(
  { key, value }: SettingWrite,
  deviceValues: SettingValues,
): SettingValue | undefined {
  const deviceValue = deviceValues[key];
  // Android rewrites the address of a sound or a picture, so these cannot be compared.
  if (deviceValue === value || key.endsWith('Uri')) return undefined;
  const isLevel = key === 'brightness' || key.startsWith('volumes.');
  if (isLevel && typeof value === 'number' && typeof deviceValue === 'number') {
    const isMuted = deviceValue === 0 && (deviceValues.ringerMode ?? 'ring') !== 'ring';
    if (isMuted || Math.abs(deviceValue - value) <= LEVEL_TOLERANCE_PCT) return undefined;
  }
  return deviceValue;
}

/** The layers' claims, then the leftovers for other settings that the device confirms. */
function listClaims(data: AppData, deviceValues: SettingValues): SettingClaim[] {
  const layerClaims = listSettingClaims(data);
  const claimedKeys = new Set(layerClaims.map(({ key }) => key));
  const leftoverClaims = listLeftoverClaims(data).filter(
    ({ key, value }) => !claimedKeys.has(key) && deviceValues[key] === value,
  );
  return [...layerClaims, ...leftoverClaims];
}

/** The settings in force by their origin, highest first. Skipped settings are left out. */
export function explainSettings(data: AppData, deviceValues: SettingValues): SettingGroup[] {
  const skippedKeys = new Set(data.runtime.skippedSettings.map(({ key }) => key));
  const claims = listClaims(data, deviceValues);
  const groups = new Map<string, SettingGroup>();

  for (const [claim, ...lowerClaims] of groupByKey(claims, ({ key }) => key).values()) {
    if (!claim || skippedKeys.has(claim.key)) continue;
    const { origin, ...write } = claim;
    const id = getOriginId(origin);
    const group = groups.get(id) ?? { id, origin, settings: [] };
    groups.set(id, group);
    group.settings.push({
      ...write,
      outrankedClaims: uniqBy(
        lowerClaims.filter(({ value }) => value !== claim.value),
        ({ origin: { profile }, value }) => `${profile?.id} ${value}`,
      ),
      deviceValue: findDifferingValue(write, deviceValues),
    });
  }
  return [...groups.values()];
}
