import { useMemo } from 'react';

import type { Palette } from './palettes';
import { useTheme } from './ThemeProvider';

/** `createStyles` must be declared at module level, or the styles are rebuilt on every render. */
export function useThemedStyles<Styles>(createStyles: (colors: Palette) => Styles): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
