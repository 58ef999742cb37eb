import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** A centred column of readable width with the screen's side padding. */
export const screenColumnStyle: ViewStyle = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};

/** The `contentContainerStyle` of a screen's scroll view or list; it clears the navigation bar. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...screenColumnStyle,
    flexGrow: 1,
    gap: spacing.gap,
    paddingBottom: insets.bottom + spacing.lg,
  };
}
