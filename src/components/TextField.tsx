import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  getMaxFontScale,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
  useThemedStyles,
  type Palette,
} from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
  /** `heading` is large and borderless. */
  variant?: 'boxed' | 'heading';
};

export function TextField({
  label,
  error,
  hint,
  variant = 'boxed',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="secondary" tone="secondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.text.secondary}
        cursorColor={colors.text.accent}
        maxFontSizeMultiplier={getMaxFontScale(variant === 'heading' ? 'heading' : 'input')}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[variant],
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      />
      <FieldError message={error} />
      {!!hint && !error && (
        <AppText variant="secondary" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    input: {
      minHeight: sizes.touchTarget,
      color: colors.text.primary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    boxed: {
      ...typography.input,
      paddingHorizontal: spacing.row,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      borderWidth: sizes.borderStrong,
      borderColor: colors.subtle,
      backgroundColor: colors.subtle,
    },
    // The input extends under the label, which keeps the touch target full-size and the text compact.
    heading: {
      ...typography.heading,
      marginTop: -spacing.xl,
      paddingTop: spacing.xl - spacing.xs,
      paddingBottom: 0,
      paddingHorizontal: 0,
      borderBottomWidth: sizes.borderStrong,
      borderColor: colors.card,
    },
    focused: { borderColor: colors.text.accent },
    invalid: { borderColor: colors.text.danger },
  });
