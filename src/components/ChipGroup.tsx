import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import type { IconName } from './Icon';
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
  // Both states have an icon, so that toggling a chip does not move its neighbours.
  const getIcon = (value: Value): IconName => (isValueSelected(props, value) ? 'checkmark' : 'add');
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          icon={isMultiple ? getIcon(option.value) : undefined}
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
