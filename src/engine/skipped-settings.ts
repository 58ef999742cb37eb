import type { Activation } from '@/domain/activation-log';
import type { AppData } from '@/domain/app-data';
import { getActiveProfile } from '@/domain/automation-status';
import { keepIfEqual, withFields } from '@/domain/collections';
import type { PlannedChange } from '@/domain/evaluation/pending-change';
import type { SettingKey } from '@/domain/settings/setting-values';
import { toTimestamp } from '@/domain/timestamps';
import type { DeviceSettings } from '@/ports/device-settings';

import { readDeviceValues } from './device-access';

/**
 * Plans the follow-up for skipped settings: those that the owner has since set by hand are
 * forgotten, and those for which `isNewlyAllowed` holds are written again.
 */
export async function planSkippedSettings(
  data: AppData,
  deviceSettings: DeviceSettings,
  isNewlyAllowed: (key: SettingKey) => boolean,
  nowMs: number,
): Promise<PlannedChange> {
  const keys = data.runtime.skippedSettings.map(({ key }) => key);
  const deviceValues = await readDeviceValues(deviceSettings, keys);
  const skippedSettings = keepIfEqual(
    data.runtime.skippedSettings,
    data.runtime.skippedSettings.filter(({ key, value }) => deviceValues[key] !== value),
  );

  const retriedSettings = skippedSettings.filter(
    ({ key, reason }) =>
      reason !== 'failed' && key !== 'launchAppId' && key !== 'lockDevice' && isNewlyAllowed(key),
  );
  const profile = getActiveProfile(data);
  const activation: Activation = {
    profileId: profile?.id ?? null,
    profileName: profile?.name ?? null,
    source: 'manual',
    cause: 'accessGranted',
    eventId: null,
    eventName: null,
    at: toTimestamp(nowMs),
    isActive: false,
  };
  return {
    data: { ...data, runtime: withFields(data.runtime, { skippedSettings }) },
    writes: Object.fromEntries(retriedSettings.map(({ key, value }) => [key, value])),
    unsavedKeys: [],
    activations: retriedSettings.length > 0 ? [activation] : [],
  };
}
