import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** Two fields of equal width, side by side. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={styles.field}>{children[0]}</View>
      <View style={styles.field}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.gap },
  field: { flex: 1 },
});
