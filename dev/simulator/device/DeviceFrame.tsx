import type { ReactElement, RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, ThemeProvider } from '@/theme';

import type { BrowserPhone } from '../../browser-phone/browser-phone';
import { PhoneProvider } from '../PhoneProvider';
import { type DeviceShape, getScreenSize } from './device-shape';
import { LauncherOverlay } from './LauncherOverlay';
import { NavigationBar } from './NavigationBar';
import { StatusBar } from './StatusBar';

const BEZEL_WIDTH = 10;
const MIN_PANEL_WIDTH = 500;

type DeviceFrameProps = {
  shape: DeviceShape;
  phone: BrowserPhone | null;
  frameRef: RefObject<HTMLIFrameElement | null>;
};

/** The app keeps its real size in dp; the whole frame is scaled down to fit the window. */
export function DeviceFrame({ shape, phone, frameRef }: DeviceFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const screenSize = getScreenSize(shape);
  const width = screenSize.width + 2 * BEZEL_WIDTH;
  const height = screenSize.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(
    1,
    (windowSize.height - 2 * spacing.lg) / height,
    Math.max(windowSize.width - MIN_PANEL_WIDTH, windowSize.width / 2) / width,
  );

  return (
    <View style={[styles.slot, { width: width * scale, height: height * scale }]}>
      <View style={[styles.bezel, { width, height, transform: [{ scale }] }]}>
        <View style={styles.statusBar}>
          <PhoneProvider phone={phone}>
            <ThemeProvider scheme="dark">
              <StatusBar />
            </ThemeProvider>
          </PhoneProvider>
        </View>
        <View style={styles.screen}>
          <iframe ref={frameRef} title="Attune" src="/" style={{ flex: 1, border: 'none' }} />
          <PhoneProvider phone={phone}>
            <LauncherOverlay />
          </PhoneProvider>
        </View>
        <View style={styles.navigationBar}>
          <PhoneProvider phone={phone}>
            <ThemeProvider scheme="dark">
              <NavigationBar />
            </ThemeProvider>
          </PhoneProvider>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'center' },
  bezel: {
    position: 'absolute',
    transformOrigin: 'top left',
    paddingHorizontal: BEZEL_WIDTH,
    borderRadius: 40,
    backgroundColor: '#05070B',
    boxShadow: '0 0 0 2px #39424F, 0 12px 32px rgba(0, 0, 0, 0.25)',
  },
  statusBar: { height: 38, justifyContent: 'center' },
  screen: { flex: 1, borderRadius: 20, overflow: 'hidden' },
  navigationBar: { height: 48 },
});
