import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, opacities, radii, sizes, useThemedStyles, type Palette } from '@/theme';

const THUMB_INSET = (sizes.toggle.height - sizes.toggle.thumb) / 2;
const THUMB_TRAVEL = sizes.toggle.width - sizes.toggle.height;
const THUMB_TIMING = { duration: durations.toggle };

type ToggleTrackProps = { isOn: boolean; isDimmed?: boolean };

/** The drawing of a switch. The parent handles presses and accessibility. */
export function ToggleTrack({ isOn, isDimmed }: ToggleTrackProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDimmed && styles.dimmed]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: {
      width: sizes.toggle.width,
      height: sizes.toggle.height,
      padding: THUMB_INSET,
      borderRadius: radii.pill,
      backgroundColor: colors.switchTrackOff,
    },
    dimmed: { opacity: opacities.disabled },
    trackOn: { backgroundColor: colors.accent },
    thumb: {
      width: sizes.toggle.thumb,
      height: sizes.toggle.thumb,
      borderRadius: radii.pill,
      backgroundColor: colors.switchThumbOff,
    },
    thumbOn: { backgroundColor: colors.text.onAccent },
  });
