import range from 'lodash/range';

import { NETWORK_TYPES, RINGER_MODES, SILENT_SOUND_URI } from '@/domain/settings/profile-settings';
import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';

import { SAMPLE_CATALOGS, SAMPLE_SSIDS } from '../../sample-catalogs';

const SWITCH_VALUES = [true, false];
const PERCENT_VALUES = range(0, 101, 10);
const SOUND_URIS = [SILENT_SOUND_URI, ...SAMPLE_CATALOGS.sounds.map(({ id }) => id)];

/** The values that the owner can choose by hand. */
export const SETTING_OPTIONS: { [Key in SettingKey]: readonly SettingValue<Key>[] } = {
  ringerMode: RINGER_MODES,
  'volumes.ring': PERCENT_VALUES,
  'volumes.notification': PERCENT_VALUES,
  'volumes.media': PERCENT_VALUES,
  'volumes.alarm': PERCENT_VALUES,
  'volumes.call': PERCENT_VALUES,
  'volumes.system': PERCENT_VALUES,
  speakerphone: SWITCH_VALUES,
  ringtoneUri: SOUND_URIS,
  notificationSoundUri: SOUND_URIS,
  alarmSoundUri: SOUND_URIS,
  wifi: SWITCH_VALUES,
  bluetooth: SWITCH_VALUES,
  mobileData: SWITCH_VALUES,
  airplane: SWITCH_VALUES,
  gps: SWITCH_VALUES,
  nfc: SWITCH_VALUES,
  hotspot: SWITCH_VALUES,
  autoSync: SWITCH_VALUES,
  networkType: NETWORK_TYPES,
  connectSsid: SAMPLE_SSIDS,
  brightness: ['auto', ...PERCENT_VALUES],
  screenTimeoutSec: [15, 30, 60, 120, 300, 600, 1800],
  autoRotate: SWITCH_VALUES,
  lockscreen: SWITCH_VALUES,
  lockDevice: SWITCH_VALUES,
  launchAppId: SAMPLE_CATALOGS.apps.map(({ id }) => id),
  wallpaperUri: SAMPLE_CATALOGS.images.map(({ id }) => id),
};
