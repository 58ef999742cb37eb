import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles, type Palette } from '@/theme';

import { AppText } from './AppText';
import type { Option, OptionValue } from './option';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** Accessible name; not displayed. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                tone={isSelected ? 'onAccent' : 'secondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radii.hero,
      backgroundColor: colors.subtle,
    },
    target: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      padding: spacing.xs,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.accent },
    label: { textAlign: 'center' },
  });
