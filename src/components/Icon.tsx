import type { ComponentProps, ReactElement } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';

import { sizes, useTheme, type Tone } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = {
  name: IconName;
  size?: keyof typeof sizes.icon;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
};

/** Decorative: hidden from screen readers, so the parent carries the label. */
export function Icon({ name, size = 'md', tone = 'primary', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={sizes.icon[size]} color={color ?? colors.text[tone]} />
  );
}
