import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { indexById } from '@/domain/collections';
import { createTimeline, findNextChange, getTimelineDay } from '@/domain/forecast/timeline';
import { useEngineState } from '@/hooks/useEngineState';
import { useForecast } from '@/hooks/useForecast';
import { useLocale } from '@/hooks/useLocale';
import { useTodayMs } from '@/hooks/useTodayMs';
import { formatNextChange } from '@/text/next-change-text';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { DayBar } from './DayBar';

/** The lower part of the active-profile card: today's profiles and the next change. */
export function TodayOutlook(): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const todayMs = useTodayMs();
  const forecast = useForecast('today');
  const log = useEngineState(({ data }) => data.log);
  const profiles = useEngineState(({ data }) => data.profiles);
  const eventsEnabled = useEngineState(({ data }) => data.appSettings.eventsEnabled);

  const spans = forecast?.spans ?? [];
  const day = getTimelineDay(createTimeline(log, spans), todayMs);
  const nextChange = findNextChange(spans);

  return (
    <View style={styles.outlook}>
      <DayBar
        day={day}
        height={sizes.dayBar.heroHeight}
        markerColor={colors.text.onHero}
        renderSpan={({ profileId }) => {
          const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
          return (
            <View style={[styles.span, { backgroundColor: profile?.color ?? colors.heroTrack }]} />
          );
        }}
      />
      <AppText variant="secondary" tone="onHeroSecondary">
        {forecast
          ? formatNextChange({ nextChange, profiles, eventsEnabled, nowMs: todayMs }, locale)
          : 'Looking ahead…'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outlook: { gap: spacing.xs, pointerEvents: 'none' },
  span: { flex: 1, marginVertical: spacing.xs, borderRadius: radii.pill },
});
