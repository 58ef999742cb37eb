import type { SettingKey, SettingWrite } from './settings/setting-values';
import { SILENT_SOUND_URI } from './settings/profile-settings';
import type { Trigger } from './triggers/trigger';

/** Something that exists on one phone and may be missing on another. */
export type DeviceItem = {
  kind: 'app' | 'sound' | 'image' | 'calendar' | 'bluetoothDevice';
  id: string;
};

const SETTING_ITEM_KINDS: Partial<Record<SettingKey, DeviceItem['kind']>> = {
  ringtoneUri: 'sound',
  notificationSoundUri: 'sound',
  alarmSoundUri: 'sound',
  launchAppId: 'app',
  wallpaperUri: 'image',
};

export function getSettingItem({ key, value }: SettingWrite): DeviceItem | null {
  const kind = SETTING_ITEM_KINDS[key];
  return kind && value !== SILENT_SOUND_URI ? { kind, id: String(value) } : null;
}

export function listTriggerItems(trigger: Trigger): DeviceItem[] {
  switch (trigger.type) {
    case 'application':
    case 'notification':
      return trigger.params.appIds.map((id) => ({ kind: 'app', id }));
    case 'calendar':
      return trigger.params.calendarIds.map((id) => ({ kind: 'calendar', id }));
    case 'bluetooth':
      return trigger.params.addresses.map((id) => ({
        kind: 'bluetoothDevice',
        id: id.toUpperCase(),
      }));
    default:
      return [];
  }
}
