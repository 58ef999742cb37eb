import { type RefObject, useEffect, useRef, useState } from 'react';

import { type BrowserPhone, PHONE_READY_EVENT } from '../browser-phone/browser-phone';

type EmbeddedPhone = {
  frameRef: RefObject<HTMLIFrameElement | null>;
  /** Null until the app has started; each process restart replaces it. */
  phone: BrowserPhone | null;
  restartApp: () => void;
};

export function useEmbeddedPhone(): EmbeddedPhone {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<BrowserPhone | null>(null);

  useEffect(() => {
    const handleReady = (): void => setPhone(frameRef.current?.contentWindow?.phone ?? null);
    window.addEventListener(PHONE_READY_EVENT, handleReady);
    return () => window.removeEventListener(PHONE_READY_EVENT, handleReady);
  }, []);

  function restartApp(): void {
    setPhone(null);
    frameRef.current?.contentWindow?.location.replace('/');
  }

  return { frameRef, phone, restartApp };
}
