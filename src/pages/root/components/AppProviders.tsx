import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { UiProviders } from '@/components/UiProviders';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { ThemeProvider } from '@/theme';

/** Navigators draw no background, because the window is translucent. */
const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: 'transparent' } },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { appWindow } = useApp().services;
  const theme = useEngineState(({ data }) => data.appSettings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => appWindow.setTheme(theme), [appWindow, theme]);

  return (
    <ThemeProvider scheme={scheme}>
      <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <UiProviders>{children}</UiProviders>
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
