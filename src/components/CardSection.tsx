import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** Pads content other than a row inside a `CardList`. */
export function CardSection({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, padding: spacing.row } });
