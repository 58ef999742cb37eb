import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppToast } from './AppToast';

/** Goes inside `ThemeProvider`. It draws no background, so the Activator can show over the launcher. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {children}
        <AppToast />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
