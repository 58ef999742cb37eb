import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { canResumeEvents } from '@/domain/automation-status';
import { getActiveCause } from '@/domain/explanation/active-cause';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { useLocale } from '@/hooks/useLocale';
import { useTodayMs } from '@/hooks/useTodayMs';
import { formatActiveCause, formatPausedEvents, formatSkippedSummary } from '@/text/cause-text';
import { type Palette, radii, spacing, useThemedStyles } from '@/theme';

import { ActiveProfileHeader } from './ActiveProfileHeader';
import { TodayOutlook } from './TodayOutlook';

/** `opensWhy` is false on the Why screen itself. */
export function ActiveProfileCard({ opensWhy = true }: { opensWhy?: boolean }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { engine } = useApp();
  const locale = useLocale();
  const todayMs = useTodayMs();
  const canResume = useEngineState(({ data }) => canResumeEvents(data));
  const causeText = useEngineState(({ data }) =>
    formatActiveCause(getActiveCause(data), todayMs, locale),
  );
  const pausedText = useEngineState(({ data }) => formatPausedEvents(data.events));
  const skippedText = useEngineState(({ data }) =>
    formatSkippedSummary(data.runtime.skippedSettings),
  );

  return (
    <View
      role="region"
      aria-label="Active profile"
      style={[styles.card, !opensWhy && styles.surface]}
    >
      {/* A sibling behind the content, so that the buttons are not nested in it. */}
      {opensWhy && (
        <Touchable
          aria-label="See why"
          onPress={() => router.navigate('/why')}
          style={[StyleSheet.absoluteFill, styles.surface]}
        />
      )}
      <ActiveProfileHeader />
      <View style={styles.row}>
        <AppText tone="onHero" style={styles.text}>
          {pausedText ? `${causeText}\n${pausedText}` : causeText}
        </AppText>
        {opensWhy && <Icon name="chevron-forward" size="sm" tone="onHeroSecondary" />}
      </View>
      {opensWhy && skippedText !== undefined && (
        <View style={styles.row}>
          <Icon name="warning" size="sm" tone="onHero" />
          <AppText variant="bodyStrong" tone="onHero" style={styles.text}>
            {skippedText}
          </AppText>
        </View>
      )}
      <TodayOutlook />
      {canResume && (
        <Button
          label="Resume events"
          icon="play"
          size="compact"
          onPress={() => void engine.resumeEvents()}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.gap, padding: spacing.lg },
    surface: { borderRadius: radii.hero, backgroundColor: colors.hero },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'none' },
    text: { flex: 1 },
  });
