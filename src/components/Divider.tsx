import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useThemedStyles, type Palette } from '@/theme';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    line: { height: sizes.border, backgroundColor: colors.border },
    inset: { marginHorizontal: spacing.row },
  });
