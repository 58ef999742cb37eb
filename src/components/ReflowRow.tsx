import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

/** Lays its children out in a row, or in a column with large text. It fills its parent row. */
export function ReflowRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useIsLargeText() ? styles.column : styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1, flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
});
