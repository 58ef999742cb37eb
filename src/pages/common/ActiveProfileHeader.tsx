import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProfileIcon } from '@/components/ProfileIcon';
import { getActiveProfile } from '@/domain/automation-status';
import { useEngineState } from '@/hooks/useEngineState';
import { NO_ACTIVE_PROFILE } from '@/text/status-text';
import { spacing, useTheme } from '@/theme';

/** The character counts that fit beside the icon at 320 dp and a font scale of 1. */
const MAX_TITLE_LENGTH = 10;
const MAX_HEADING_LENGTH = 17;

/** The upper part of the active-profile card. A long name gets the card's full width. */
export function ActiveProfileHeader(): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const profile = useEngineState(({ data }) => getActiveProfile(data));
  const name = profile?.name ?? NO_ACTIVE_PROFILE;
  const scaledLength = name.length * fontScale;
  const fitsBesideIcon = scaledLength <= MAX_HEADING_LENGTH;

  const title = (
    <View accessible style={styles.title}>
      {profile && (
        <AppText variant="secondary" tone="onHeroSecondary">
          Active now
        </AppText>
      )}
      <AppText variant={scaledLength <= MAX_TITLE_LENGTH ? 'title' : 'heading'} tone="onHero">
        {name}
      </AppText>
    </View>
  );

  return (
    <>
      <View style={styles.header}>
        <View style={styles.identity}>
          <ProfileIcon
            icon={profile?.icon ?? 'options'}
            color={profile?.color ?? colors.heroTrack}
            size="lg"
          />
          {fitsBesideIcon && title}
        </View>
        <Button label="Switch" size="compact" onPress={() => router.navigate('/activator')} />
      </View>
      {!fitsBesideIcon && title}
    </>
  );
}

// Both rows wrap, so that a name never breaks inside a word. Touches pass through to the card.
const styles = StyleSheet.create({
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    pointerEvents: 'none',
  },
  title: { flexShrink: 1, pointerEvents: 'none' },
});
