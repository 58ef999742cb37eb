import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { indexById } from '@/domain/collections';
import { getDayFraction, type TimelineDay } from '@/domain/forecast/timeline';
import type { Profile } from '@/domain/profiles/profile';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { NowMarker } from './NowMarker';

type DayBarProps = {
  day: TimelineDay;
  profiles: readonly Profile[];
  variant: 'hero' | 'chart';
  hasNowMarker: boolean;
};

/** A day's spans in their profiles' colours, on a 24-hour axis. It is decorative. */
export function DayBar({ day, profiles, variant, hasNowMarker }: DayBarProps): ReactElement {
  const { colors } = useTheme();
  const emptyColor = variant === 'hero' ? colors.heroTrack : colors.subtle;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={{ height: sizes.dayBar[variant] }}>
        {day.spans.map(({ startMs, endMs, profileId }) => {
          const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
          const start = getDayFraction(startMs, day);
          const width = Math.max(getDayFraction(endMs, day) - start, 0);
          return (
            <View
              key={startMs}
              style={[styles.slot, { left: `${start * 100}%`, width: `${width * 100}%` }]}
            >
              <View style={[styles.span, { backgroundColor: profile?.color ?? emptyColor }]} />
            </View>
          );
        })}
      </View>
      {hasNowMarker && (
        <NowMarker day={day} color={colors.text[variant === 'hero' ? 'onHero' : 'primary']} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs },
  slot: { position: 'absolute', top: 0, bottom: 0, paddingHorizontal: sizes.border },
  span: { flex: 1, minWidth: sizes.borderStrong, borderRadius: radii.xs },
});
