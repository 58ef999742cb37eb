import { NETWORK_TYPES, RINGER_MODES } from '@/domain/settings/profile-settings';
import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';

import { AppControl } from './AppControl';
import { BrightnessControl } from './BrightnessControl';
import { ModeControl } from './ModeControl';
import { NetworkControl } from './NetworkControl';
import { PercentControl } from './PercentControl';
import type { SettingControl } from './setting-control';
import { SoundControl } from './SoundControl';
import { SwitchControl } from './SwitchControl';
import { TimeoutControl } from './TimeoutControl';
import { WallpaperControl } from './WallpaperControl';

export const SETTING_CONTROLS: { [Key in SettingKey]: SettingControl<SettingValue<Key>> } = {
  ringerMode: (props) => <ModeControl {...props} modes={RINGER_MODES} />,
  'volumes.ring': PercentControl,
  'volumes.notification': PercentControl,
  'volumes.media': PercentControl,
  'volumes.alarm': PercentControl,
  'volumes.call': PercentControl,
  'volumes.system': PercentControl,
  speakerphone: SwitchControl,
  ringtoneUri: (props) => <SoundControl {...props} kind="ringtone" />,
  notificationSoundUri: (props) => <SoundControl {...props} kind="notification" />,
  alarmSoundUri: (props) => <SoundControl {...props} kind="alarm" />,
  wifi: SwitchControl,
  bluetooth: SwitchControl,
  mobileData: SwitchControl,
  airplane: SwitchControl,
  gps: SwitchControl,
  nfc: SwitchControl,
  hotspot: SwitchControl,
  autoSync: SwitchControl,
  networkType: (props) => <ModeControl {...props} modes={NETWORK_TYPES} />,
  connectSsid: NetworkControl,
  brightness: BrightnessControl,
  screenTimeoutSec: TimeoutControl,
  autoRotate: SwitchControl,
  lockscreen: SwitchControl,
  lockDevice: SwitchControl,
  launchAppId: AppControl,
  wallpaperUri: WallpaperControl,
};
