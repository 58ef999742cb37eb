import type { RingerMode } from '@/domain/settings/profile-settings';
import type { ApplyResult } from '@/ports/device-settings';

import type {
  AudioRingerMode,
  RingerState,
} from '../../../modules/attune-device/src/settings-module';
import { type Device, type SettingHandler, toApplyResult } from './setting-handler';
import { waitUntil } from './wait-until';

const MODE_CHANGE_TIMEOUT_MS = 1500;

function getActualMode({ ringerMode, storedRingerMode, isDndOn }: RingerState): RingerMode {
  if (!isDndOn) return ringerMode;
  // Stock Android turns Do Not Disturb on together with the silent mode that an app sets.
  return ringerMode === 'silent' && storedRingerMode === 'silent' ? 'silent' : 'dnd';
}

export function createRingerModeHandler({ native }: Device): SettingHandler<RingerMode> {
  const waitForState = (isExpected: (state: RingerState) => boolean): Promise<boolean> =>
    waitUntil(native, MODE_CHANGE_TIMEOUT_MS, async () =>
      isExpected(await native.getRingerState()),
    );

  async function endDnd(nextMode: AudioRingerMode): Promise<void> {
    await native.setDndEnabled(false);
    // From API 35 that ends only the app's own rule. Ring and vibrate also end the Do Not Disturb
    // that silent mode or the owner started.
    await native.setRingerMode(nextMode === 'vibrate' ? 'vibrate' : 'ring');
    await waitForState(({ isDndOn }) => !isDndOn);
  }

  async function startDnd(previousMode: RingerMode): Promise<ApplyResult> {
    // Callers that Do Not Disturb allows would stay inaudible in silent mode.
    if (previousMode === 'silent') await endDnd('ring');
    await native.setDndEnabled(true);
    return toApplyResult(await waitForState(({ isDndOn }) => isDndOn));
  }

  async function setAudioMode(mode: AudioRingerMode, state: RingerState): Promise<ApplyResult> {
    if (state.isDndOn) {
      await endDnd(mode);
    } else if (state.ringerMode === 'vibrate' && mode === 'silent') {
      // Directly from vibrate, stock Android only adds Do Not Disturb and stays on vibrate.
      await native.setRingerMode('ring');
    }
    await native.setRingerMode(mode);
    const isApplied = await waitForState(
      ({ ringerMode, isDndOn }) => ringerMode === mode && (mode === 'silent' || !isDndOn),
    );
    if (isApplied) return 'ok';
    // Some manufacturers let only the owner end a Do Not Disturb rule.
    return (await native.getRingerState()).isDndOn ? 'requiresUserAction' : 'failed';
  }

  return {
    async read() {
      const state = await native.getRingerState();
      // Vibrate that only a volume of 0 caused is not a chosen mode. Reporting it would make the
      // engine write it back after the volume is restored.
      return state.isMutedByVolume && !state.isDndOn ? 'ring' : getActualMode(state);
    },

    async write(mode) {
      await native.setMutedByVolume(false);
      const state = await native.getRingerState();
      const previousMode = getActualMode(state);
      // `storedRingerMode` can lag behind a volume write that has just ended silent mode.
      const isReliable = !(previousMode === 'silent' && state.isDndOn);
      // This also keeps the app from starting its own rule on top of the owner's on API 35+.
      if (previousMode === mode && isReliable) return 'ok';
      return mode === 'dnd' ? startDnd(previousMode) : setAudioMode(mode, state);
    },
  };
}
