import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';

import type { IntentDescription } from '../../../modules/attune-device/src/settings-module';

/** The intents to try, in order, because manufacturers remove or protect system screens. */
export type SystemPanel = IntentDescription[];

type PanelDescriber = (value: SettingValue, apiLevel: number) => SystemPanel;

function describeScreens(...actions: string[]): () => SystemPanel {
  return () => actions.map((action) => ({ action }));
}

/** Prefers the floating `Settings.Panel` that API 29 added to the full screen. */
function describeFloatingPanel(panelName: string, screenAction: string): PanelDescriber {
  return (_value, apiLevel) =>
    apiLevel >= 29
      ? [{ action: `android.settings.panel.action.${panelName}` }, { action: screenAction }]
      : [{ action: screenAction }];
}

const describeSoundScreen = describeScreens('android.settings.SOUND_SETTINGS');
const describeDisplayScreen = describeScreens('android.settings.DISPLAY_SETTINGS');
const describeSecurityScreen = describeScreens('android.settings.SECURITY_SETTINGS');
const describeVolumePanel = describeFloatingPanel('VOLUME', 'android.settings.SOUND_SETTINGS');
const describeWifiPanel = describeFloatingPanel('WIFI', 'android.settings.WIFI_SETTINGS');

const PANEL_DESCRIBERS: Record<SettingKey, PanelDescriber> = {
  // The owner is asked only to end a Do Not Disturb mode that the app did not start.
  ringerMode: describeScreens(
    'android.settings.ZEN_MODE_SETTINGS',
    'android.settings.SOUND_SETTINGS',
  ),
  'volumes.ring': describeVolumePanel,
  'volumes.notification': describeVolumePanel,
  'volumes.system': describeVolumePanel,
  'volumes.media': describeVolumePanel,
  'volumes.alarm': describeVolumePanel,
  'volumes.call': describeVolumePanel,
  speakerphone: describeSoundScreen,
  ringtoneUri: describeSoundScreen,
  notificationSoundUri: describeSoundScreen,
  alarmSoundUri: describeSoundScreen,
  airplane: describeScreens('android.settings.AIRPLANE_MODE_SETTINGS'),
  autoSync: describeScreens('android.settings.SYNC_SETTINGS'),
  mobileData: describeFloatingPanel(
    'INTERNET_CONNECTIVITY',
    'android.settings.DATA_ROAMING_SETTINGS',
  ),
  networkType: describeScreens(
    'android.settings.NETWORK_OPERATOR_SETTINGS',
    'android.settings.DATA_ROAMING_SETTINGS',
  ),
  wifi: describeWifiPanel,
  connectSsid: describeScreens('android.settings.WIFI_SETTINGS'),
  bluetooth: (isOn) => [
    { action: `android.bluetooth.adapter.action.${isOn ? 'REQUEST_ENABLE' : 'REQUEST_DISABLE'}` },
    { action: 'android.settings.BLUETOOTH_SETTINGS' },
  ],
  gps: describeScreens('android.settings.LOCATION_SOURCE_SETTINGS'),
  nfc: describeFloatingPanel('NFC', 'android.settings.NFC_SETTINGS'),
  hotspot: () => [
    { packageName: 'com.android.settings', className: 'com.android.settings.TetherSettings' },
    { action: 'android.settings.WIRELESS_SETTINGS' },
  ],
  screenTimeoutSec: describeDisplayScreen,
  brightness: describeDisplayScreen,
  autoRotate: describeDisplayScreen,
  wallpaperUri: describeScreens('android.intent.action.SET_WALLPAPER'),
  lockscreen: describeSecurityScreen,
  lockDevice: describeSecurityScreen,
  launchAppId: (appId) => [{ packageName: String(appId) }],
};

/** Describes the system screen on which the owner sets `key` to `value`. */
export function describeSystemPanel(
  key: SettingKey,
  value: SettingValue,
  apiLevel: number,
): SystemPanel {
  return [...PANEL_DESCRIBERS[key](value, apiLevel), { action: 'android.settings.SETTINGS' }];
}
