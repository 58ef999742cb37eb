import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import {
  isValueSelected,
  selectValue,
  type Option,
  type OptionValue,
  type Selection,
} from './option';

type ChipGroupProps<Value> = Selection<Value> & {
  /** Accessible name; not displayed. */
  label: string;
  options: readonly Option<Value>[];
};

export function ChipGroup<Value extends OptionValue>(props: ChipGroupProps<Value>): ReactElement {
  const { label, options, isMultiple } = props;
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          icon={isMultiple && isValueSelected(props, option.value) ? 'checkmark' : undefined}
          isSelected={isValueSelected(props, option.value)}
          onPress={() => selectValue(props, option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
