import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppToast } from '@/components/AppToast';
import { durations, type Palette, sizes, useIsWideLayout, useThemedStyles } from '@/theme';

type FormModalProps = { title: string; onClose: () => void; children: ReactNode };

/** Covers the screen, or the detail pane in the wide layout, and reports the hardware back button. */
export function FormModal({ title, onClose, children }: FormModalProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWideLayout();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View entering={FadeIn.duration(durations.sheet)} style={styles.panes}>
        {isWide && (
          <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.backdrop} />
        )}
        <SafeAreaProvider>
          {children}
          {/* The app's own toast host lies under the modal. */}
          <AppToast />
        </SafeAreaProvider>
      </Animated.View>
    </Modal>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    backdrop: { ...sizes.listPane, backgroundColor: colors.overlay },
  });
