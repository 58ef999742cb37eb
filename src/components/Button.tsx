import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme, useThemedStyles, type Palette, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'primary',
  danger: 'danger',
  text: 'accent',
} as const satisfies Record<string, Tone>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.surface, styles[size], styles[variant]]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.text[tone]} />}
        {icon && !isBusy && (
          <Icon name={icon} tone={tone} size={size === 'compact' ? 'sm' : 'md'} />
        )}
        <AppText
          variant={size === 'compact' || variant === 'text' ? 'bodyStrong' : 'rowTitle'}
          tone={tone}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
    surface: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
    },
    regular: {
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
    },
    compact: { minHeight: sizes.pill, paddingHorizontal: spacing.row, borderRadius: radii.pill },
    primary: { backgroundColor: colors.accent },
    secondary: {
      backgroundColor: colors.subtle,
      borderWidth: sizes.border,
      borderColor: colors.border,
    },
    danger: { backgroundColor: colors.tint.danger },
    text: { paddingHorizontal: spacing.sm },
    label: { flexShrink: 1, textAlign: 'center' },
  });
