import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppModal } from '@/components/AppModal';
import { AppToast } from '@/components/AppToast';
import { durations, type Palette, sizes, useIsWideLayout, useThemedStyles } from '@/theme';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

type FormModalProps = {
  title: string;
  isOpen: boolean;
  /** Reports the hardware back button and a tap beside the form. */
  onRequestClose: () => void;
  /** Called when the modal may be unmounted. */
  onClosed: () => void;
  children: ReactNode;
};

/**
 * Covers the screen, or the detail pane in the wide layout. It absorbs taps while it opens and
 * closes, because the main buttons of the sheet before it and the form below it share its position.
 */
export function FormModal({
  title,
  isOpen,
  onRequestClose,
  onClosed,
  children,
}: FormModalProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWideLayout();
  const [isOpening, setIsOpening] = useState(true);

  const finishTransition = useEffectEvent(() => (isOpen ? setIsOpening(false) : onClosed()));
  useEffect(() => {
    const timer = setTimeout(finishTransition, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <AppModal title={title} onRequestClose={() => isOpen && onRequestClose()}>
      {isOpen && (
        <Animated.View
          entering={FadeIn.duration(durations.sheet)}
          exiting={FadeOut.duration(durations.sheet)}
          style={[styles.panes, isOpening && styles.inert]}
        >
          {isWide && (
            <Pressable
              role="button"
              aria-label="Close"
              onPress={onRequestClose}
              style={styles.backdrop}
            />
          )}
          <SafeAreaProvider>
            {children}
            {/* The app's own toast host lies under the modal. */}
            <AppToast />
          </SafeAreaProvider>
        </Animated.View>
      )}
    </AppModal>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    inert: { pointerEvents: 'none' },
    backdrop: { ...sizes.listPane, backgroundColor: colors.overlay },
  });
