import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/LoadingState';
import { type Palette, spacing, useThemedStyles } from '@/theme';

import type { DeviceShape } from './device/device-shape';
import { DeviceFrame } from './device/DeviceFrame';
import { AppControls } from './panel/AppControls';
import { ControlPanel } from './panel/ControlPanel';
import { Toolbar } from './panel/Toolbar';
import { PhoneProvider } from './PhoneProvider';
import { useEmbeddedPhone } from './useEmbeddedPhone';

export function SimulatorPage(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { frameRef, phone, restartApp } = useEmbeddedPhone();
  const [shape, setShape] = useState<DeviceShape>({ kind: 'phone', isRotated: false });
  return (
    <View style={styles.page}>
      <DeviceFrame shape={shape} phone={phone} frameRef={frameRef} />
      <View style={styles.panel}>
        <Toolbar shape={shape} onShapeChange={setShape}>
          <PhoneProvider phone={phone}>
            <AppControls onRestart={restartApp} />
          </PhoneProvider>
        </Toolbar>
        {!phone && <LoadingState label="Starting the phone" />}
        <PhoneProvider phone={phone}>
          <ControlPanel />
        </PhoneProvider>
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    page: {
      flex: 1,
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.xl,
      paddingHorizontal: spacing.xl,
      backgroundColor: colors.canvas,
    },
    panel: { flex: 1, maxWidth: 1040, gap: spacing.sm, paddingTop: spacing.lg },
  });
