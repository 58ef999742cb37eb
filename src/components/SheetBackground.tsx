import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';

import { radii, useThemedStyles, type Palette } from '@/theme';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
  });
