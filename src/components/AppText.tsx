import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getMaxFontScale, typography, useTheme, type TextVariant, type Tone } from '@/theme';

type AppTextProps = TextProps & { variant?: TextVariant; tone?: Tone };

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[styles.text, typography[variant], { color: colors.text[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long word break instead of widening its row.
  text: { minWidth: 0 },
});
