import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { Haptics } from '@/ports/haptics';

const HAPTIC_TYPES = {
  dragStart: AndroidHaptics.Long_Press,
  activation: AndroidHaptics.Virtual_Key,
};

/** Follows the phone's touch feedback setting. Both types exist on every supported API level. */
export const haptics: Haptics = {
  playHaptic: (kind) => void performAndroidHapticsAsync(HAPTIC_TYPES[kind]),
};
