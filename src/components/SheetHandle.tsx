import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles, type Palette } from '@/theme';

export function SheetHandle(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    handle: { alignItems: 'center', padding: spacing.gap },
    indicator: {
      ...sizes.sheetHandle,
      borderRadius: radii.pill,
      backgroundColor: colors.switchTrackOff,
    },
  });
