import type { SettingKey } from '@/domain/settings/setting-values';
import type { TriggerType } from '@/domain/triggers/trigger';
import type { PermissionId } from '@/ports/permissions';

/** A permission that is needed from `minApiLevel` on; the default is every level. */
type Requirement = { id: PermissionId; minApiLevel?: number };

const DO_NOT_DISTURB: Requirement[] = [{ id: 'doNotDisturb' }];
const WRITE_SETTINGS: Requirement[] = [{ id: 'writeSettings' }];
const BLUETOOTH: Requirement[] = [{ id: 'bluetooth', minApiLevel: 31 }];
const LOCATION: Requirement[] = [{ id: 'location' }, { id: 'backgroundLocation', minApiLevel: 29 }];

const SETTING_REQUIREMENTS: Record<SettingKey, Requirement[]> = {
  ringerMode: DO_NOT_DISTURB,
  'volumes.ring': DO_NOT_DISTURB,
  'volumes.notification': DO_NOT_DISTURB,
  'volumes.system': DO_NOT_DISTURB,
  'volumes.media': [],
  'volumes.alarm': [],
  'volumes.call': [],
  speakerphone: [],
  ringtoneUri: WRITE_SETTINGS,
  notificationSoundUri: WRITE_SETTINGS,
  alarmSoundUri: WRITE_SETTINGS,
  airplane: [{ id: 'shizuku', minApiLevel: 28 }],
  autoSync: [],
  mobileData: [{ id: 'shizuku' }],
  networkType: [{ id: 'shizuku', minApiLevel: 31 }],
  wifi: [{ id: 'shizuku', minApiLevel: 29 }],
  bluetooth: [...BLUETOOTH, { id: 'shizuku', minApiLevel: 33 }],
  gps: [{ id: 'shizuku' }],
  nfc: [{ id: 'shizuku' }],
  hotspot: [],
  connectSsid: [],
  screenTimeoutSec: WRITE_SETTINGS,
  brightness: WRITE_SETTINGS,
  autoRotate: WRITE_SETTINGS,
  wallpaperUri: [],
  lockscreen: [],
  launchAppId: [{ id: 'overlay', minApiLevel: 29 }],
  lockDevice: [{ id: 'deviceAdmin' }],
};

const TRIGGER_REQUIREMENTS: Record<TriggerType, Requirement[]> = {
  time: [],
  calendar: [{ id: 'calendar' }],
  battery: [],
  // Without the call log, every caller would look like a withheld number.
  call: [{ id: 'phone' }, { id: 'callLog', minApiLevel: 28 }],
  accessory: [],
  wifi: LOCATION,
  screen: [],
  bluetooth: BLUETOOTH,
  sms: [{ id: 'sms' }],
  notification: [{ id: 'notificationListener' }],
  application: [{ id: 'usageAccess' }],
  location: LOCATION,
  orientation: [],
  cell: LOCATION,
  nfc: [],
  radio: [],
  alarm: [],
};

function listPermissions(requirements: Requirement[], apiLevel: number): PermissionId[] {
  return requirements.filter(({ minApiLevel = 0 }) => apiLevel >= minApiLevel).map(({ id }) => id);
}

/**
 * Lists what the app needs to apply `key` by itself, in request order. Without `shizuku` the result
 * is `requiresUserAction`; without any other permission it is `denied`.
 */
export function listSettingPermissions(key: SettingKey, apiLevel: number): PermissionId[] {
  return listPermissions(SETTING_REQUIREMENTS[key], apiLevel);
}

/** Lists the permissions without which `type` never matches, in request order. */
export function listTriggerPermissions(type: TriggerType, apiLevel: number): PermissionId[] {
  return listPermissions(TRIGGER_REQUIREMENTS[type], apiLevel);
}
