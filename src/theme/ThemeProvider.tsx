import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { palettes, type ColorScheme, type Palette } from './palettes';

const SchemeContext = createContext<ColorScheme>('light');

type ThemeProviderProps = { scheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}
