import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ValueRow, type ValueRowProps } from '@/components/ValueRow';
import { spacing } from '@/theme';

export type ClearableRowProps = ValueRowProps & { isSet: boolean; onClear: () => void };

/** A row whose chevron gives way to a clear button while it has a value of its own. */
export function ClearableRow({ isSet, onClear, ...rowProps }: ClearableRowProps): ReactElement {
  if (!isSet) return <ValueRow {...rowProps} />;
  return (
    <ValueRow
      {...rowProps}
      hasChevron={false}
      trailing={
        <View style={styles.button}>
          <IconButton icon="close-circle" label={`Clear ${rowProps.label}`} onPress={onClear} />
        </View>
      }
    />
  );
}

// Cancels the row's gap and padding, which aligns the button with that of a slider row.
const styles = StyleSheet.create({
  button: { marginLeft: -spacing.sm, marginRight: -spacing.row },
});
