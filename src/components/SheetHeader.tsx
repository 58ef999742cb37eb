import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

export type SheetHeaderProps = { title: string; subtitle?: string; headerAction?: ReactNode };

export function SheetHeader({ title, subtitle, headerAction }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  titles: { flex: 1 },
});
