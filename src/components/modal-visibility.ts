import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

/** False while the screen that owns a `Modal` is hidden. A `Modal` has a window of its own. */
export const ModalVisibilityContext = createContext(true);

/** The style for a `Modal`'s content. It hides the content without unmounting it. */
export function useModalVisibilityStyle(): ViewStyle {
  return { opacity: use(ModalVisibilityContext) ? 1 : 0 };
}
