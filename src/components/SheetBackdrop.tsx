import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/theme';

type SheetBackdropProps = {
  /** From -1 (closed) to 0 (open). */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
};

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Pressable role="button" aria-label="Close" onPress={onPress} style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay }, fadeStyle]}
      />
    </Pressable>
  );
}
