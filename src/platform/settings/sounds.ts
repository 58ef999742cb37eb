import { SILENT_SOUND_URI } from '@/domain/settings/profile-settings';

import type { SoundType } from '../../../modules/attune-device/src/settings-module';
import {
  createSwitchHandler,
  createUnwritableHandler,
  type Device,
  type SettingHandler,
  toApplyResult,
} from './setting-handler';

/** Android stores a sound URI with a user id ("0@media") and a query that names its title. */
function normalizeSoundUri(uri: string): string {
  return uri.replace(/^content:\/\/\d+@/, 'content://').replace(/\?.*$/, '');
}

export function createSoundHandler({ native }: Device, type: SoundType): SettingHandler<string> {
  const readValue = async (): Promise<string> =>
    (await native.getDefaultSound(type)) ?? SILENT_SOUND_URI;
  return {
    readValue,
    async writeValue(uri) {
      await native.setDefaultSound(type, uri === SILENT_SOUND_URI ? null : uri);
      return toApplyResult(normalizeSoundUri(await readValue()) === normalizeSoundUri(uri));
    },
  };
}

/** From API 29 only the default dialer can route a call. */
export function createSpeakerphoneHandler(device: Device): SettingHandler<boolean> {
  const { native, apiLevel, hardware } = device;
  if (apiLevel >= 29 || !hardware.includes('telephony')) {
    return createUnwritableHandler('unsupported');
  }
  return createSwitchHandler(
    () => native.isSpeakerphoneEnabled(),
    (isEnabled) => native.setSpeakerphoneEnabled(isEnabled),
  );
}
