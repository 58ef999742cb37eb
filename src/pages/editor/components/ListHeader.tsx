import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEngineState } from '@/hooks/useEngineState';
import { spacing } from '@/theme';

import { StorageBanner } from './StorageBanner';

/** What stands above the rows: the storage banner, then `children`. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement | null {
  const storageProblem = useEngineState((state) => state.storageProblem);
  if (!storageProblem && !children) return null;
  return (
    <View style={styles.header}>
      {storageProblem && <StorageBanner problem={storageProblem} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.gap, marginBottom: spacing.gap } });
