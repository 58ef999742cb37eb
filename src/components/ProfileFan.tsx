import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROFILE_COLORS } from '@/domain/profiles/appearance';
import { radii, spacing, useThemedStyles, type Palette } from '@/theme';

import { ProfileIcon } from './ProfileIcon';

const [BLUE, , ORANGE, PURPLE] = PROFILE_COLORS;

/** The illustration of empty states: three overlapping profile tiles, drawn for the canvas. */
export function ProfileFan(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.fan}>
      <View style={styles.left}>
        <ProfileIcon icon="moon" color={PURPLE} size="lg" />
      </View>
      <View style={styles.center}>
        <ProfileIcon icon="briefcase" color={BLUE} size="xl" />
      </View>
      <View style={styles.right}>
        <ProfileIcon icon="car" color={ORANGE} size="lg" />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    fan: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
    left: { marginBottom: spacing.xs, transform: [{ rotate: '-12deg' }] },
    center: {
      zIndex: 1,
      marginHorizontal: -spacing.xs,
      padding: spacing.xs,
      borderRadius: radii.hero + spacing.xs,
      backgroundColor: colors.canvas,
    },
    right: { marginBottom: spacing.xs, transform: [{ rotate: '12deg' }] },
  });
