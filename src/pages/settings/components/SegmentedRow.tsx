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
      <View style={styles.label}>
        <RowLabel label={props.label} />
      </View>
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
  // The label takes nearly all spare width, so the control stretches only on a line of its own.
  label: { flexGrow: 1000, maxWidth: '100%' },
  control: { flexGrow: 1, minWidth: sizes.segmentedControlMinWidth, maxWidth: '100%' },
});
