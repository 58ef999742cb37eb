import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type Tone } from '@/theme';

type AppTextProps = TextProps & { variant?: keyof typeof typography; tone?: Tone };

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors.text[tone] }, style]} />;
}
