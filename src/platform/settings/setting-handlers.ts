import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';

import {
  createAutoRotateHandler,
  createBrightnessHandler,
  createScreenTimeoutHandler,
  createWallpaperHandler,
} from './display';
import { createLockDeviceHandler, createLockscreenHandler } from './lock';
import { createNetworkTypeHandler } from './network-type';
import { createRadioHandler } from './radios';
import { createRingerModeHandler } from './ringer-mode';
import {
  createSwitchHandler,
  type Device,
  type SettingHandler,
  toApplyResult,
} from './setting-handler';
import { createSoundHandler, createSpeakerphoneHandler } from './sounds';
import { createVolumeHandler } from './volumes';
import { createConnectSsidHandler, createHotspotHandler } from './wifi-networks';

type SettingHandlers = { [Key in SettingKey]: SettingHandler<SettingValue<Key>> };

export function createSettingHandlers(device: Device): SettingHandlers {
  const { native } = device;
  return {
    ringerMode: createRingerModeHandler(device),
    'volumes.ring': createVolumeHandler(device, 'ring'),
    'volumes.notification': createVolumeHandler(device, 'notification'),
    'volumes.media': createVolumeHandler(device, 'media'),
    'volumes.alarm': createVolumeHandler(device, 'alarm'),
    'volumes.call': createVolumeHandler(device, 'call'),
    'volumes.system': createVolumeHandler(device, 'system'),
    speakerphone: createSpeakerphoneHandler(device),
    ringtoneUri: createSoundHandler(device, 'ringtone'),
    notificationSoundUri: createSoundHandler(device, 'notification'),
    alarmSoundUri: createSoundHandler(device, 'alarm'),
    airplane: createRadioHandler(device, 'airplane'),
    mobileData: createRadioHandler(device, 'mobileData'),
    wifi: createRadioHandler(device, 'wifi'),
    bluetooth: createRadioHandler(device, 'bluetooth'),
    gps: createRadioHandler(device, 'gps'),
    nfc: createRadioHandler(device, 'nfc'),
    networkType: createNetworkTypeHandler(device),
    hotspot: createHotspotHandler(device),
    connectSsid: createConnectSsidHandler(device),
    autoSync: createSwitchHandler(
      () => native.isAutoSyncEnabled(),
      (isEnabled) => native.setAutoSyncEnabled(isEnabled),
    ),
    screenTimeoutSec: createScreenTimeoutHandler(device),
    brightness: createBrightnessHandler(device),
    autoRotate: createAutoRotateHandler(device),
    wallpaperUri: createWallpaperHandler(device),
    lockscreen: createLockscreenHandler(device),
    lockDevice: createLockDeviceHandler(device),
    launchAppId: { writeValue: async (appId) => toApplyResult(await native.launchApp(appId)) },
  };
}
