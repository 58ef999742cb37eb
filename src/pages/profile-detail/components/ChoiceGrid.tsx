import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme';

const COLUMN_COUNT = 6;

type ChoiceGridProps<Value extends string> = {
  label: string;
  values: readonly Value[];
  /** The accessible name of each value. */
  labels: Record<Value, string>;
  selectedValue: string;
  onChange: (value: Value) => void;
  renderChoice: (value: Value, isSelected: boolean) => ReactElement;
};

export function ChoiceGrid<Value extends string>({
  label,
  values,
  labels,
  selectedValue,
  onChange,
  renderChoice,
}: ChoiceGridProps<Value>): ReactElement {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={value === selectedValue}
            onPress={() => onChange(value)}
            style={styles.cell}
          >
            {renderChoice(value, value === selectedValue)}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  cell: {
    // Rounded down, so that rounding to pixels never wraps the last column.
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
