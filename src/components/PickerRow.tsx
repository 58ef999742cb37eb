import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { useThemedStyles, type Palette } from '@/theme';

import type { Option } from './option';
import { ValueRow, type ValueRowProps } from './ValueRow';

type PickerRowProps<Value> = Pick<
  ValueRowProps,
  'label' | 'description' | 'descriptionTone' | 'valueTone' | 'isDisabled'
> & {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Defaults to the label of the selected option. */
  valueText?: string;
};

/**
 * The picker receives touches and screen-reader focus; an opaque row covers it.
 * It is covered rather than transparent because TalkBack skips views with zero opacity.
 */
export function PickerRow<Value extends string>({
  options,
  value,
  onChange,
  valueText,
  ...rowProps
}: PickerRowProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <View>
      <View style={StyleSheet.absoluteFill}>
        <Picker
          accessibilityLabel={rowProps.label}
          prompt={rowProps.label}
          enabled={!rowProps.isDisabled}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.picker}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
      <View aria-hidden style={[styles.cover, isFocused && styles.focused]}>
        <ValueRow {...rowProps} value={valueText ?? selectedLabel} hasChevron />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    picker: {
      width: '100%',
      height: '100%',
      borderWidth: 0,
      outlineWidth: 0,
      color: colors.text.primary,
      backgroundColor: colors.card,
    },
    cover: { pointerEvents: 'none', backgroundColor: colors.card },
    focused: { backgroundColor: colors.subtle },
  });
