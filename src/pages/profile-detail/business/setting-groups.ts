import type { IconName } from '@/components/Icon';
import type { SettingKey } from '@/domain/settings/setting-values';
import { SETTING_DISPLAY_ORDER } from '@/text/setting-text';

type GroupId = 'sound' | 'radios' | 'display' | 'lock' | 'apps';

export type SettingGroup = { title: string; icon: IconName; keys: SettingKey[] };

const GROUP_IDS: Record<SettingKey, GroupId> = {
  ringerMode: 'sound',
  'volumes.ring': 'sound',
  'volumes.notification': 'sound',
  'volumes.media': 'sound',
  'volumes.alarm': 'sound',
  'volumes.call': 'sound',
  'volumes.system': 'sound',
  speakerphone: 'sound',
  ringtoneUri: 'sound',
  notificationSoundUri: 'sound',
  alarmSoundUri: 'sound',
  wifi: 'radios',
  bluetooth: 'radios',
  mobileData: 'radios',
  airplane: 'radios',
  gps: 'radios',
  nfc: 'radios',
  hotspot: 'radios',
  autoSync: 'radios',
  networkType: 'radios',
  connectSsid: 'radios',
  brightness: 'display',
  screenTimeoutSec: 'display',
  autoRotate: 'display',
  lockscreen: 'lock',
  lockDevice: 'lock',
  launchAppId: 'apps',
  wallpaperUri: 'apps',
};

function listGroupKeys(groupId: GroupId): SettingKey[] {
  return SETTING_DISPLAY_ORDER.filter((key) => GROUP_IDS[key] === groupId);
}

export const SETTING_GROUPS: readonly SettingGroup[] = [
  { title: 'Sound', icon: 'volume-high', keys: listGroupKeys('sound') },
  { title: 'Radios', icon: 'wifi', keys: listGroupKeys('radios') },
  { title: 'Display', icon: 'sunny', keys: listGroupKeys('display') },
  { title: 'Lock', icon: 'lock-closed', keys: listGroupKeys('lock') },
  { title: 'Apps & wallpaper', icon: 'apps', keys: listGroupKeys('apps') },
];
