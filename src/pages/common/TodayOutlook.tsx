import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { indexById } from '@/domain/collections';
import type { ProfileSpan } from '@/domain/forecast/forecast';
import { createTimeline, getTimelineDay } from '@/domain/forecast/timeline';
import { useCatalog } from '@/hooks/useCatalog';
import { useEngineState } from '@/hooks/useEngineState';
import { useForecast } from '@/hooks/useForecast';
import { useLocale } from '@/hooks/useLocale';
import { useTodayMs } from '@/hooks/useTodayMs';
import { formatOutlook } from '@/text/next-change-text';
import type { TriggerTextContext } from '@/text/trigger-text';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { DayBar } from './DayBar';

/** Loads only the catalogs that the conditions of `spans` refer to; listing the apps is slow. */
function useConditionTextContext(spans: readonly ProfileSpan[]): TriggerTextContext {
  const triggers = spans.flatMap(({ condition }) => condition?.triggers ?? []);
  const hasApps = triggers.some(({ params }) => 'appIds' in params);
  const hasDevices = triggers.some(({ type }) => type === 'bluetooth');
  return {
    locale: useLocale(),
    apps: useCatalog('apps', hasApps),
    bluetoothDevices: useCatalog('bluetoothDevices', hasDevices),
    calendars: undefined,
  };
}

/** The lower part of the active-profile card: today's profiles and the next change. */
export function TodayOutlook(): ReactElement {
  const { colors } = useTheme();
  const todayMs = useTodayMs();
  const forecast = useForecast('today');
  const log = useEngineState(({ data }) => data.log);
  const profiles = useEngineState(({ data }) => data.profiles);

  const spans = forecast?.spans ?? [];
  const textContext = useConditionTextContext(spans);
  const day = getTimelineDay(createTimeline(log, spans), todayMs);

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
        {forecast ? formatOutlook(spans, forecast.data, todayMs, textContext) : 'Looking ahead…'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outlook: { gap: spacing.xs, pointerEvents: 'none' },
  span: { flex: 1, marginVertical: spacing.xs, borderRadius: radii.pill },
});
