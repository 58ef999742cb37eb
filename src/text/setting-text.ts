import {
  type NetworkType,
  type RingerMode,
  SILENT_SOUND_URI,
} from '@/domain/settings/profile-settings';
import type { SettingKey, SettingValue, SettingWrite } from '@/domain/settings/setting-values';
import type { SkipReason } from '@/domain/settings/skipped-setting';

import { formatDuration } from './time-text';

type SettingText<Value> = {
  label: string;
  /** The value beside its label. `name` is the app's or the sound's name, where it is known. */
  formatValue(value: Value, name?: string): string;
  /** The value on its own, as in a profile's row. */
  formatSummary(value: Value, name?: string): string;
};

const RINGER_MODE_LABELS: Record<RingerMode, string> = {
  ring: 'Ring',
  vibrate: 'Vibrate',
  silent: 'Silent',
  dnd: 'Do not disturb',
};

const NETWORK_TYPE_LABELS: Record<NetworkType, string> = {
  '2g': '2G only',
  '3g': 'Up to 3G',
  '4g': 'Up to 4G',
  '5g': 'Up to 5G',
  auto: 'Automatic',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  unsupported: 'Not supported on this device',
  denied: 'Attune has no permission to change it',
  failed: 'The phone did not accept the change',
  requiresUserAction: 'Android needs you to switch it yourself',
};

function createSwitchText(label: string): SettingText<boolean> {
  return {
    label,
    formatValue: (isOn) => (isOn ? 'On' : 'Off'),
    formatSummary: (isOn) => `${label} ${isOn ? 'on' : 'off'}`,
  };
}

function createVolumeText(stream: string): SettingText<number> {
  return {
    label: `${stream} volume`,
    formatValue: (percent) => `${percent}%`,
    formatSummary: (percent) => `${stream} ${percent}%`,
  };
}

function createSoundText(label: string): SettingText<string> {
  return {
    label,
    formatValue: (uri, name) => (uri === SILENT_SOUND_URI ? 'None' : (name ?? 'Chosen sound')),
    formatSummary: (uri) => `${uri === SILENT_SOUND_URI ? 'No' : 'Own'} ${label.toLowerCase()}`,
  };
}

const SETTING_TEXTS: { [Key in SettingKey]: SettingText<SettingValue<Key>> } = {
  ringerMode: {
    label: 'Ringer mode',
    formatValue: (mode) => RINGER_MODE_LABELS[mode],
    formatSummary: (mode) => RINGER_MODE_LABELS[mode],
  },
  'volumes.ring': createVolumeText('Ring'),
  'volumes.notification': createVolumeText('Notification'),
  'volumes.media': createVolumeText('Media'),
  'volumes.alarm': createVolumeText('Alarm'),
  'volumes.call': createVolumeText('Call'),
  'volumes.system': createVolumeText('System'),
  speakerphone: createSwitchText('Speakerphone'),
  ringtoneUri: createSoundText('Ringtone'),
  notificationSoundUri: createSoundText('Notification sound'),
  alarmSoundUri: createSoundText('Alarm sound'),
  wifi: createSwitchText('Wi-Fi'),
  bluetooth: createSwitchText('Bluetooth'),
  mobileData: createSwitchText('Mobile data'),
  airplane: createSwitchText('Airplane mode'),
  gps: createSwitchText('GPS'),
  nfc: createSwitchText('NFC'),
  hotspot: createSwitchText('Hotspot'),
  autoSync: createSwitchText('Auto-sync'),
  networkType: {
    label: 'Network type',
    formatValue: (type) => NETWORK_TYPE_LABELS[type],
    formatSummary: (type) => (type === 'auto' ? 'Automatic network' : NETWORK_TYPE_LABELS[type]),
  },
  connectSsid: {
    label: 'Connect to Wi-Fi',
    formatValue: (ssid) => ssid,
    formatSummary: (ssid) => `Connects to ${ssid}`,
  },
  brightness: {
    label: 'Brightness',
    formatValue: (level) => (level === 'auto' ? 'Automatic' : `${level}%`),
    formatSummary: (level) => (level === 'auto' ? 'Auto brightness' : `Brightness ${level}%`),
  },
  screenTimeoutSec: {
    label: 'Screen timeout',
    formatValue: (timeoutSec) => formatDuration(timeoutSec),
    formatSummary: (timeoutSec) => `Screen off in ${formatDuration(timeoutSec)}`,
  },
  autoRotate: createSwitchText('Auto-rotate'),
  lockscreen: createSwitchText('Lock screen'),
  lockDevice: {
    label: 'Lock the device',
    formatValue: (isLocking) => (isLocking ? 'Lock' : 'Do not lock'),
    formatSummary: (isLocking) => (isLocking ? 'Locks the device' : 'Does not lock'),
  },
  launchAppId: {
    label: 'Open an app',
    formatValue: (_appId, name) => name ?? 'Chosen app',
    formatSummary: (_appId, name) => `Opens ${name ?? 'an app'}`,
  },
  wallpaperUri: {
    label: 'Wallpaper',
    formatValue: () => 'Chosen picture',
    formatSummary: () => 'Own wallpaper',
  },
};

/** Every key, in the order in which screens list settings. */
export const SETTING_DISPLAY_ORDER = Object.keys(SETTING_TEXTS) as readonly SettingKey[];

function getSettingText<Key extends SettingKey>(key: Key): SettingText<SettingValue<Key>> {
  return SETTING_TEXTS[key];
}

export function getSettingLabel(key: SettingKey): string {
  return SETTING_TEXTS[key].label;
}

export function formatSettingValue({ key, value }: SettingWrite, name?: string): string {
  return getSettingText(key).formatValue(value, name);
}

export function formatSettingSummary({ key, value }: SettingWrite, name?: string): string {
  return getSettingText(key).formatSummary(value, name);
}

/** An instruction to the owner, such as "Turn Bluetooth on". */
export function formatSettingInstruction(write: SettingWrite, name?: string): string {
  const { key, value } = write;
  if (key === 'launchAppId') return `Open ${name ?? 'the app'}`;
  if (key === 'connectSsid') return `Connect to ${formatSettingValue(write)}`;
  if (key === 'lockDevice') return getSettingLabel(key);
  if (typeof value === 'boolean') return `Turn ${formatSettingSummary(write)}`;
  return `${getSettingLabel(key)}: choose ${formatSettingValue(write, name)}`;
}
