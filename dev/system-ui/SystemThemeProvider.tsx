import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Preferences } from '@/domain/app-settings';
import { ThemeProvider } from '@/theme';

type SystemThemeProviderProps = { theme?: Preferences['theme']; children: ReactNode };

/** Follows the browser's colour scheme unless `theme` names one. */
export function SystemThemeProvider({
  theme = 'system',
  children,
}: SystemThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider scheme={theme === 'system' ? systemScheme : theme}>{children}</ThemeProvider>
  );
}
