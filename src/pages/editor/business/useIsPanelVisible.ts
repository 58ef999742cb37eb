import { useDrawerProgress, useDrawerStatus } from 'expo-router/drawer';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Whether the navigation panel is open, or partly on screen during a swipe or an animation. */
export function useIsPanelVisible(): boolean {
  const status = useDrawerStatus();
  const progress = useDrawerProgress();
  const [isOnScreen, setIsOnScreen] = useState(false);

  useAnimatedReaction(
    () => progress.value > 0,
    (current, previous) => {
      if (current !== (previous ?? false)) scheduleOnRN(setIsOnScreen, current);
    },
  );

  return status === 'open' || isOnScreen;
}
