import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useThemedStyles, type Palette } from '@/theme';

import { Icon } from './Icon';

export function WarningBadge({ label }: { label: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <Icon name="warning" size="xs" tone="warning" />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    badge: {
      width: sizes.badge,
      height: sizes.badge,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.tint.warning,
    },
  });
