import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { Launcher } from '../home/Launcher';
import { usePhone } from '../phone-context';

/** Lies over the frame, which shows only the wallpaper while the app is at the back. */
export function LauncherOverlay(): ReactElement | null {
  if (usePhoneState(usePhone(), 'isWindowInFront')) return null;
  return (
    <ScrollView
      role="region"
      aria-label="Launcher"
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      <Launcher />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: spacing.xxl,
  },
});
