import isEmpty from 'lodash/isEmpty';

import { appendLogEntries, type LogEntry } from '../activation-log';
import type { AppData, Runtime } from '../app-data';
import { keepIfEqual } from '../collections';
import { getLayerSettings } from '../layers/layer-context';
import {
  filterSettings,
  listWrites,
  type SettingKey,
  type SettingValues,
  type SettingWrite,
} from '../settings/setting-values';
import type { SkippedSetting } from '../settings/skipped-setting';
import { MINUTE_MS, toTimestamp } from '../timestamps';
import type { Evaluation } from './evaluate-automation';

type PendingChange = NonNullable<Runtime['pendingChange']>;

/** Writing one of these can take Android out of vibrate or silent. */
const RINGER_VOLUME_KEYS = ['volumes.ring', 'volumes.notification', 'volumes.system'] as const;

function disturbsRingerMode(writes: SettingValues): boolean {
  return !('ringerMode' in writes) && RINGER_VOLUME_KEYS.some((key) => key in writes);
}

export type PlannedChange = Pick<Evaluation, 'data' | 'writes' | 'unsavedKeys' | 'activations'>;

/** The device values that `beginChange` needs. */
export function listKeysToRead({ writes, unsavedKeys }: PlannedChange): SettingKey[] {
  const needsRingerMode = disturbsRingerMode(writes) && !unsavedKeys.includes('ringerMode');
  return needsRingerMode ? [...unsavedKeys, 'ringerMode'] : unsavedKeys;
}

/** Returns the data to store before the first write: with saved device values and the work to do. */
export function beginChange(
  { data, writes, unsavedKeys, activations }: PlannedChange,
  deviceValues: SettingValues,
  nowMs: number,
): AppData {
  if (isEmpty(writes) && activations.length === 0) return data;

  const savedValues = filterSettings(deviceValues, (key) => unsavedKeys.includes(key));
  const layers = data.runtime.layers.map((layer, index) =>
    index === 0 ? { ...layer, settings: { ...layer.settings, ...savedValues } } : layer,
  );
  const { ringerMode } = deviceValues;
  const restoresRingerMode = disturbsRingerMode(writes) && ringerMode && ringerMode !== 'ring';
  const values = restoresRingerMode ? { ...writes, ringerMode } : writes;
  const pendingChange = { at: toTimestamp(nowMs), values, activations };
  return { ...data, runtime: { ...data.runtime, layers, pendingChange } };
}

/** Opening an app or locking the phone long after the cause, following a crash, would be wrong. */
export function listPendingWrites({ at, values }: PendingChange, nowMs: number): SettingWrite[] {
  const { launchAppId, lockDevice, ...settings } = values;
  return listWrites(nowMs - Date.parse(at) > MINUTE_MS ? settings : values);
}

function isStillRequested({ key, value }: SettingWrite, data: AppData): boolean {
  return data.runtime.layers.some((layer, index) => {
    // The base layer drops its profile's values when it is folded.
    const settings =
      index === 0 ? getLayerSettings(layer.profileId, data.profiles) : layer.settings;
    return settings[key] === value;
  });
}

/** Returns the data to store after the last write: with the log entries and the skipped settings. */
export function finishChange(
  data: AppData,
  { values, activations }: PendingChange,
  skippedNow: SkippedSetting[],
  createId: () => string,
): AppData {
  const entries: LogEntry[] = activations.map((activation) => ({
    ...activation,
    id: createId(),
    skippedSettings: [],
  }));
  for (const skipped of skippedNow) {
    const owningEntry = entries.findLast(
      ({ profileId }) => getLayerSettings(profileId, data.profiles)[skipped.key] === skipped.value,
    );
    (owningEntry ?? entries.at(-1))?.skippedSettings.push(skipped);
  }

  const skippedEarlier = data.runtime.skippedSettings.filter(
    (skipped) => !(skipped.key in values) && isStillRequested(skipped, data),
  );
  const skippedSettings = keepIfEqual(data.runtime.skippedSettings, [
    ...skippedEarlier,
    ...skippedNow,
  ]);
  return {
    ...data,
    runtime: { ...data.runtime, pendingChange: null, skippedSettings },
    log: appendLogEntries(data.log, entries),
  };
}
