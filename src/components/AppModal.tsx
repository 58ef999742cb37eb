import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

/** False while the app's screens are hidden. A `Modal` has its own window and would stay visible. */
export const ModalVisibilityContext = createContext(true);

type AppModalProps = {
  /** Accessible name; not displayed. */
  title: string;
  /** Reports the hardware back button. */
  onRequestClose: () => void;
  children: ReactNode;
};

/** A transparent, edge-to-edge window above earlier ones. It confines screen-reader focus. */
export function AppModal({ title, onRequestClose, children }: AppModalProps): ReactElement {
  const isVisible = use(ModalVisibilityContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <View style={[styles.content, !isVisible && styles.hidden]}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
