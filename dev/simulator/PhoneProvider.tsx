import type { ReactElement, ReactNode } from 'react';

import { AppContext } from '@/hooks/app-context';

import type { BrowserPhone } from '../browser-phone/browser-phone';
import { PhoneContext } from './phone-context';

type PhoneProviderProps = { phone: BrowserPhone | null; children: ReactNode };

/** Renders `children` once there is a phone. The app's own hooks work inside it too. */
export function PhoneProvider({ phone, children }: PhoneProviderProps): ReactElement | null {
  if (!phone) return null;
  return (
    <PhoneContext value={phone}>
      <AppContext value={phone}>{children}</AppContext>
    </PhoneContext>
  );
}
