import { type ReactElement, useEffect } from 'react';

import type { BrowserPhone } from '../browser-phone/browser-phone';
import { usePhoneState } from '../browser-phone/usePhoneState';
import { SystemDialog } from './SystemDialog';
import { SystemThemeProvider } from './SystemThemeProvider';
import { SystemToast } from './SystemToast';

/** What Android draws over the app's window. It also hides the window while that is at the back. */
export function SystemUi({ phone }: { phone: BrowserPhone }): ReactElement {
  const isWindowInFront = usePhoneState(phone, 'isWindowInFront');
  const windowTheme = usePhoneState(phone, 'windowTheme');

  useEffect(() => {
    document.body.classList.toggle('in-background', !isWindowInFront);
    // In a browser, AppState reports "active" on this event.
    if (isWindowInFront) document.dispatchEvent(new Event('visibilitychange'));
  }, [isWindowInFront]);

  return (
    <SystemThemeProvider theme={windowTheme}>
      <SystemDialog phone={phone} />
      <SystemToast phone={phone} />
    </SystemThemeProvider>
  );
}
