import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayFraction } from '@/domain/forecast/timeline';
import { MINUTE_MS } from '@/domain/timestamps';
import type { Interval } from '@/domain/triggers/intervals';
import { useNow } from '@/hooks/useNow';
import { radii, sizes } from '@/theme';

/** A component of its own, so that the passing minutes render nothing else. */
export function NowMarker({ day, color }: { day: Interval; color: string }): ReactElement {
  const fraction = getDayFraction(useNow(MINUTE_MS), day);
  return <View style={[styles.marker, { left: `${fraction * 100}%`, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.borderStrong,
    marginLeft: -sizes.border,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
