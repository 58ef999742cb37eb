import { usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes, spacing, useIsWideLayout, useTheme } from '@/theme';

import { NavigationPanel } from '../components/NavigationPanel';

/** Wider than the strip that Android's back gesture takes at the screen's edge. */
const SWIPE_EDGE_WIDTH = 2 * spacing.xxl;

export function DrawerLayout(): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const isListFocused = usePathname() === '/';
  return (
    <Drawer
      drawerContent={({ navigation }) => (
        <NavigationPanel onClose={() => navigation.closeDrawer()} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: Math.min(sizes.panelWidth, width - sizes.touchTarget),
          backgroundColor: colors.card,
        },
        overlayColor: colors.overlay,
        overlayAccessibilityLabel: 'Close navigation panel',
        swipeEnabled: isWide || isListFocused,
        swipeEdgeWidth: SWIPE_EDGE_WIDTH,
        configureGestureHandler: (gesture) => gesture.withTestId('navigation-panel-swipe'),
      }}
    />
  );
}
