import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProfileIcon } from '@/components/ProfileIcon';
import { Touchable } from '@/components/Touchable';
import { canResumeEvents, getActiveProfile } from '@/domain/automation-status';
import { getActiveCause } from '@/domain/explanation/active-cause';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { useLocale } from '@/hooks/useLocale';
import { useTodayMs } from '@/hooks/useTodayMs';
import { formatActiveCause } from '@/text/cause-text';
import { NO_ACTIVE_PROFILE } from '@/text/status-text';
import { type Palette, radii, spacing, useTheme, useThemedStyles } from '@/theme';

import { TodayOutlook } from './TodayOutlook';

const MAX_TITLE_LENGTH = 10;

/** `opensWhy` is false on the Why screen itself. */
export function ActiveProfileCard({ opensWhy = true }: { opensWhy?: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { engine } = useApp();
  const locale = useLocale();
  const todayMs = useTodayMs();
  const profile = useEngineState(({ data }) => getActiveProfile(data));
  const canResume = useEngineState(({ data }) => canResumeEvents(data));
  const cause = useEngineState(({ data }) =>
    formatActiveCause(getActiveCause(data), todayMs, locale),
  );
  const name = profile?.name ?? NO_ACTIVE_PROFILE;

  return (
    <View
      role="region"
      aria-label="Active profile"
      style={[styles.card, !opensWhy && styles.surface]}
    >
      {/* It lies behind the content, so that the buttons are not nested in it. */}
      {opensWhy && (
        <Touchable
          aria-label="See why"
          onPress={() => router.navigate('/why')}
          style={[StyleSheet.absoluteFill, styles.surface]}
        />
      )}
      <View style={styles.header}>
        <View style={styles.identity}>
          <ProfileIcon
            icon={profile?.icon ?? 'options'}
            color={profile?.color ?? colors.heroTrack}
            size="lg"
          />
          <View accessible style={styles.text}>
            {profile && (
              <AppText variant="secondary" tone="onHeroSecondary">
                Active now
              </AppText>
            )}
            <AppText
              variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
              tone="onHero"
              numberOfLines={2}
            >
              {name}
            </AppText>
          </View>
        </View>
        <Button label="Switch" size="compact" onPress={() => router.navigate('/activator')} />
      </View>
      <View style={styles.cause}>
        <AppText tone="onHero" style={styles.text}>
          {cause}
        </AppText>
        {opensWhy && <Icon name="chevron-forward" size="sm" tone="onHeroSecondary" />}
      </View>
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
    // "Switch" wraps below a name that would otherwise break inside a word.
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignItems: 'center',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    identity: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      pointerEvents: 'none',
    },
    cause: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'none' },
    text: { flexGrow: 1, flexShrink: 1 },
  });
