import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalVisibilityContext } from '@/components/AppModal';
import { useTheme } from '@/theme';

import { RootStack } from './RootStack';

/**
 * The app's screens. They mount when first visible and then stay mounted, so a form keeps its edits.
 * This view draws the canvas: expo-system-ui would leave the translucent window opaque for good.
 */
export function AppLayer({ isVisible }: { isVisible: boolean }): ReactElement | null {
  const { scheme, colors } = useTheme();
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  return (
    <View
      testID="app-layer"
      aria-hidden={!isVisible}
      style={[styles.layer, { backgroundColor: colors.canvas }, !isVisible && styles.hidden]}
    >
      <StatusBar style={isVisible && scheme === 'light' ? 'dark' : 'light'} />
      <ModalVisibilityContext value={isVisible}>
        <RootStack />
      </ModalVisibilityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  // `display: 'none'` would destroy the native views and with them their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
