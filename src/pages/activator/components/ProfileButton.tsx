import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProfileIcon } from '@/components/ProfileIcon';
import { Touchable } from '@/components/Touchable';
import type { Profile } from '@/domain/profiles/profile';
import { useEngineState } from '@/hooks/useEngineState';
import { type Palette, radii, sizes, spacing, useThemedStyles } from '@/theme';

type ProfileButtonProps = { profile: Profile; onPress: (profile: Profile) => void };

export function ProfileButton({ profile, onPress }: ProfileButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isActive = useEngineState(({ data }) => data.appSettings.activeProfileId === profile.id);
  return (
    <Touchable
      aria-label={isActive ? `${profile.name}, active` : profile.name}
      onPress={() => onPress(profile)}
      style={[styles.tile, isActive && styles.active]}
    >
      <ProfileIcon icon={profile.icon} color={profile.color} size="lg" />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {profile.name}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.card,
      borderWidth: sizes.borderStrong,
      borderColor: colors.subtle,
      backgroundColor: colors.subtle,
    },
    active: { borderColor: colors.text.accent, backgroundColor: colors.tint.accent },
    name: { alignSelf: 'stretch', textAlign: 'center' },
  });
