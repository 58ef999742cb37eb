import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useStackOptions } from '@/pages/common/useStackOptions';
import { type Palette, sizes, useIsWideLayout, useThemedStyles } from '@/theme';

import { ListPane } from '../components/ListPane';

/**
 * The stack keeps its position in the tree at every width, so a rotation does not remount a form.
 * Each pane has its own `SafeAreaProvider`, so it gets only the insets that it overlaps.
 */
export function PanesLayout(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWideLayout();
  const stackOptions = useStackOptions();
  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={styles.listPane}>
          <SafeAreaProvider>
            <ListPane />
          </SafeAreaProvider>
        </View>
      )}
      <SafeAreaProvider>
        <Stack screenOptions={isWide ? { ...stackOptions, animation: 'none' } : stackOptions} />
      </SafeAreaProvider>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    listPane: {
      ...sizes.listPane,
      borderRightWidth: sizes.border,
      borderColor: colors.border,
    },
  });
