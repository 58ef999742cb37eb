import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { durations } from '@/theme';

import { useModalVisibilityStyle } from './modal-visibility';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetFrameProps = SheetPanelProps & {
  title: string;
  /** Called when the closing animation has ended. */
  onClosed?: () => void;
};

/**
 * Hosts a bottom sheet in a `Modal`, which stacks it above earlier sheets, confines screen-reader
 * focus to it and reports the hardware back button.
 */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  const { isOpen, onClose, onClosed } = props;
  const visibilityStyle = useModalVisibilityStyle();

  // The closing animation shows the last open content, since callers clear their state on close.
  const [lastOpenProps, setLastOpenProps] = useState(isOpen ? props : null);
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);
  const isClosing = !isOpen && lastOpenProps !== null;

  const finishClosing = useEffectEvent(() => {
    setLastOpenProps(null);
    onClosed?.();
  });

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(finishClosing, durations.sheet);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!lastOpenProps) return null;
  const { title, isFullHeight, children } = lastOpenProps;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => isOpen && onClose()}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          aria-hidden={isClosing}
          style={[styles.frame, visibilityStyle, isClosing && styles.closing]}
        >
          <SheetPanel isOpen={isOpen} onClose={onClose} isFullHeight={isFullHeight}>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});
