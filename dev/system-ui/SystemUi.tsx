import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeProvider } from '@/theme';

import type { BrowserPhone } from '../browser-phone/browser-phone';
import { usePhoneState } from '../browser-phone/usePhoneState';
import { SystemDialog } from './SystemDialog';
import { SystemToast } from './SystemToast';

/** What Android draws over the app's window. It also hides the window while that is at the back. */
export function SystemUi({ phone }: { phone: BrowserPhone }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isWindowInFront = usePhoneState(phone, 'isWindowInFront');

  useEffect(() => {
    document.body.classList.toggle('in-background', !isWindowInFront);
  }, [isWindowInFront]);

  return (
    <ThemeProvider scheme={scheme}>
      <SystemDialog phone={phone} />
      <SystemToast phone={phone} />
    </ThemeProvider>
  );
}
