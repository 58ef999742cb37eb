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

/** The mode for the engine to write back later. It leaves out what would have ended by itself. */
function getRestorableMode(state: RingerState): RingerMode {
  const mode = getActualMode(state);
  // Another's Do Not Disturb would be written back as the app's own, which no schedule ends.
  if (mode === 'dnd' && state.dndRequest === null) return state.storedRingerMode;
  // Vibrate that only a volume of 0 caused would outlast the restored volume.
  return state.isMutedByVolume && !state.isDndOn ? 'ring' : mode;
}

function isAudioModeSet(mode: AudioRingerMode, state: RingerState): boolean {
  // A Do Not Disturb that the app only joined is left to end on its own schedule.
  if (state.dndRequest === 'joined') return state.storedRingerMode === mode;
  // Silent with Do Not Disturb is written again: `storedRingerMode` can lag behind a volume write.
  return !state.isDndOn && state.ringerMode === mode;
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

  async function requestDnd(state: RingerState): Promise<ApplyResult> {
    const previousMode = getActualMode(state);
    if (previousMode === 'dnd') {
      // Below API 35 the app could not end a rule of its own without ending the owner's too.
      await native.setDndRequest(state.dndRequest ?? 'joined');
      return 'ok';
    }
    // Callers that Do Not Disturb allows would stay inaudible in silent mode.
    if (previousMode === 'silent') await endDnd('ring');
    await native.setDndEnabled(true);
    const isStarted = await waitForState(({ isDndOn }) => isDndOn);
    await native.setDndRequest('started');
    return toApplyResult(isStarted);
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
    readValue: async () => getRestorableMode(await native.getRingerState()),

    async writeValue(mode) {
      await native.setMutedByVolume(false);
      const state = await native.getRingerState();
      if (mode === 'dnd') return requestDnd(state);
      const result = isAudioModeSet(mode, state) ? 'ok' : await setAudioMode(mode, state);
      await native.setDndRequest(null);
      return result;
    },
  };
}
