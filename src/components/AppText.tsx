import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, useTheme, type Tone } from '@/theme';

type AppTextProps = TextProps & { variant?: keyof typeof typography; tone?: Tone };

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[styles.text, typography[variant], { color: colors.text[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long word break instead of widening its row.
  text: { minWidth: 0 },
});
