import { createContext, use } from 'react';

import type { BrowserPhone } from '../browser-phone/browser-phone';

export const PhoneContext = createContext<BrowserPhone | null>(null);

export function usePhone(): BrowserPhone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone was called outside PhoneContext');
  return phone;
}
