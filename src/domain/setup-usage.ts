import type { Setup } from './app-data';
import { groupByKey } from './collections';
import { type DeviceItem, getSettingItem, listTriggerItems } from './device-items';
import { isDeviceWrite } from './settings/setting-edits';
import { flattenSettings, listWrites, type SettingKey } from './settings/setting-values';
import type { TriggerType } from './triggers/trigger';

/** What one profile or event uses on the phone. */
export type Usage = {
  kind: 'profile' | 'event';
  id: string;
  name: string;
  /** False for a stopped event. */
  isEnabled: boolean;
  settingKeys: SettingKey[];
  triggerTypes: TriggerType[];
  items: DeviceItem[];
};

/** An inherited setting counts only for the profile that sets it. Disabled triggers do not count. */
export function listUsages({ profiles, events, triggers }: Setup): Usage[] {
  const profileUsages = profiles.map(({ id, name, settings }): Usage => {
    const writes = listWrites(flattenSettings(settings)).filter(isDeviceWrite);
    return {
      kind: 'profile',
      id,
      name,
      isEnabled: true,
      settingKeys: writes.map(({ key }) => key),
      triggerTypes: [],
      items: writes.flatMap((write) => getSettingItem(write) ?? []),
    };
  });

  const triggersByEventId = groupByKey(
    triggers.filter(({ enabled }) => enabled),
    ({ eventId }) => eventId,
  );
  const eventUsages = events.map(({ id, name, state, soundUri }): Usage => {
    const eventTriggers = triggersByEventId.get(id) ?? [];
    const sounds: DeviceItem[] = soundUri === null ? [] : [{ kind: 'sound', id: soundUri }];
    return {
      kind: 'event',
      id,
      name,
      isEnabled: state !== 'stopped',
      settingKeys: [],
      triggerTypes: eventTriggers.map(({ type }) => type),
      items: [...eventTriggers.flatMap(listTriggerItems), ...sounds],
    };
  });

  return [...profileUsages, ...eventUsages];
}
