import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, useThemedStyles, type Palette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_TONES = { plain: 'secondary', outlined: 'primary', accent: 'onAccent' } as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_TONES;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} tone={ICON_TONES[variant]} size={variant === 'accent' ? 'lg' : 'md'} />
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
    },
    outlined: {
      backgroundColor: colors.card,
      borderWidth: sizes.border,
      borderColor: colors.border,
    },
    accent: { backgroundColor: colors.accent },
  });
