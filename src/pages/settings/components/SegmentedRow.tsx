import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/option';
import { RowLabel } from '@/components/RowLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { sizes, spacing } from '@/theme';

type SegmentedRowProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The control drops below the label when the two do not fit side by side. */
export function SegmentedRow<Value extends string>(props: SegmentedRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <RowLabel label={props.label} />
      <View style={styles.control}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  control: { minWidth: sizes.segmentedControlMinWidth, maxWidth: '100%' },
});
