import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { durations } from '@/theme';

import { AppModal } from './AppModal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetFrameProps = SheetPanelProps & {
  title: string;
  /** Called when the closing animation has ended. */
  onClosed?: () => void;
};

/** Hosts a bottom sheet in a modal, and keeps it mounted until its closing animation ends. */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  const { isOpen, onClose, onClosed } = props;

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
    <AppModal title={title} onRequestClose={() => isOpen && onClose()}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          aria-hidden={isClosing}
          style={[styles.frame, isClosing && styles.closing]}
        >
          <SheetPanel isOpen={isOpen} onClose={onClose} isFullHeight={isFullHeight}>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});
