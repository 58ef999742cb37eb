import type {
  AudioRingerMode,
  AudioStream,
  DndRequest,
  SettingsModule,
} from '../../../modules/attune-device/src/settings-module';

const RINGER_STREAMS = ['ring', 'notification', 'system'];

export function createAudioState() {
  return {
    ringerMode: 'ring' as AudioRingerMode,
    /** `global` is the system's own switch; `otherRule` is a rule that the app cannot end. */
    dnd: 'off' as 'off' | 'app' | 'global' | 'otherRule',
    dndRequest: null as DndRequest | null,
    isMediaAllowedInDnd: true,
    isMutedByVolume: false,
    volumes: {
      ring: { index: 5, minIndex: 0, maxIndex: 7 },
      notification: { index: 5, minIndex: 0, maxIndex: 7 },
      system: { index: 5, minIndex: 0, maxIndex: 7 },
      media: { index: 9, minIndex: 0, maxIndex: 15 },
      alarm: { index: 6, minIndex: 1, maxIndex: 7 },
      call: { index: 4, minIndex: 1, maxIndex: 5 },
    },
  };
}

/** Models stock Android: silent starts Do Not Disturb, and the ring volume drives the ringer mode. */
export function createFakeAudio(state: ReturnType<typeof createAudioState>, apiLevel = 36) {
  const getRingerMode = () => (state.dnd === 'off' ? state.ringerMode : 'silent');
  const isMediaMutedByDnd = () => state.dnd !== 'off' && !state.isMediaAllowedInDnd;
  const isMuted = (stream: AudioStream) =>
    stream === 'media'
      ? isMediaMutedByDnd()
      : RINGER_STREAMS.includes(stream) && getRingerMode() !== 'ring';

  return {
    getRingerState() {
      if (getRingerMode() === 'ring') state.isMutedByVolume = false;
      if (state.dnd === 'off') state.dndRequest = null;
      return Promise.resolve({
        dndRequest: state.dndRequest,
        ringerMode: getRingerMode(),
        storedRingerMode: state.ringerMode,
        isDndOn: state.dnd !== 'off',
        isMediaMutedByDnd: isMediaMutedByDnd(),
        isMutedByVolume: state.isMutedByVolume,
      });
    },
    setRingerMode(mode) {
      const staysOnVibrate = state.ringerMode === 'vibrate' && mode === 'silent';
      if (!staysOnVibrate) state.ringerMode = mode;
      if (state.dnd !== 'otherRule') state.dnd = mode === 'silent' ? 'global' : 'off';
      return Promise.resolve();
    },
    setDndEnabled(isEnabled) {
      const isOutOfScope = state.dnd === 'otherRule' || (state.dnd === 'global' && apiLevel >= 35);
      if (!isOutOfScope) state.dnd = isEnabled ? 'app' : 'off';
      return Promise.resolve();
    },
    setDndRequest(request) {
      state.dndRequest = request;
      return Promise.resolve();
    },
    setMutedByVolume(isMutedByVolume) {
      state.isMutedByVolume = isMutedByVolume;
      return Promise.resolve();
    },
    getVolume(stream) {
      const volume = state.volumes[stream];
      return Promise.resolve({ ...volume, index: isMuted(stream) ? 0 : volume.index });
    },
    setVolume(stream, index) {
      state.volumes[stream].index = index;
      if (stream === 'ring') state.ringerMode = index === 0 ? 'vibrate' : 'ring';
      return Promise.resolve();
    },
  } satisfies Partial<SettingsModule>;
}
