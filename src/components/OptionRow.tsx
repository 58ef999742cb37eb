import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles, type Palette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { OptionValue, SheetOption } from './option';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

type OptionRowProps = {
  option: SheetOption<OptionValue>;
  role: keyof typeof INDICATOR_ICONS;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionRow({ option, role, isSelected, onPress }: OptionRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-label={option.accessibilityLabel ?? option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      disabled={option.isDisabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {option.leading}
      <View style={styles.text}>
        <AppText variant="rowTitle">{option.label}</AppText>
        {!!option.description && (
          <AppText variant="secondary" tone="secondary">
            {option.description}
          </AppText>
        )}
      </View>
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size="lg"
        tone={isSelected ? 'accent' : 'secondary'}
      />
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      marginBottom: spacing.xxs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    selected: { backgroundColor: colors.tint.accent },
    text: { flex: 1 },
  });
