import type { VolumeStream } from '@/domain/settings/profile-settings';

import type { RingerState } from '../../../modules/attune-device/src/settings-module';
import { createVolumeScale, recordLevel, resolveLevel } from './level-scales';
import { type Device, type SettingHandler, toApplyResult } from './setting-handler';
import { waitUntil } from './wait-until';

const VOLUME_CHANGE_TIMEOUT_MS = 500;

/** The streams that vibrate and silent mute, and whose volume can change the ringer mode. */
const RINGER_STREAMS: VolumeStream[] = ['ring', 'notification', 'system'];

export function createVolumeHandler(
  { native }: Device,
  stream: VolumeStream,
): SettingHandler<number> {
  const isRingerStream = RINGER_STREAMS.includes(stream);
  const levelName = `volumes.${stream}`;

  /** A stream that the mode mutes reads 0, whatever its volume is. */
  function canModeMuteStream(state: RingerState): boolean {
    if (stream === 'media') return state.isMediaMutedByDnd;
    if (state.isDndOn) return true;
    if (stream === 'ring' && state.isMutedByVolume) return false;
    return isRingerStream && state.ringerMode !== 'ring';
  }

  async function hasIndex(expectedIndex: number): Promise<boolean> {
    const { index } = await native.getVolume(stream);
    if (index === expectedIndex) return true;
    // A muted ringer stream keeps the written index for when the mode ends.
    return isRingerStream && index === 0 && canModeMuteStream(await native.getRingerState());
  }

  /** Records whether a volume of 0 is what took the device out of ring mode. */
  async function setRingerStreamVolume(index: number): Promise<void> {
    const before = await native.getRingerState();
    await native.setVolume(stream, index);
    const after = await native.getRingerState();
    const wasRingChosen = before.ringerMode === 'ring' || before.isMutedByVolume;
    await native.setMutedByVolume(wasRingChosen && after.ringerMode !== 'ring');
  }

  return {
    async readValue() {
      const volume = await native.getVolume(stream);
      if (volume.index === 0 && canModeMuteStream(await native.getRingerState())) return undefined;
      return recordLevel(native, levelName, createVolumeScale(volume), volume.index);
    },

    async writeValue(percent) {
      const scale = createVolumeScale(await native.getVolume(stream));
      const index = await resolveLevel(native, levelName, scale, percent);
      if (isRingerStream) await setRingerStreamVolume(index);
      else await native.setVolume(stream, index);
      return toApplyResult(
        await waitUntil(native, VOLUME_CHANGE_TIMEOUT_MS, () => hasIndex(index)),
      );
    },
  };
}
