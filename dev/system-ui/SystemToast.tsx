import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { PhoneStore } from '../fakes/phone-state';

const TOAST_DURATION_MS = 2000;

export function SystemToast({ phone }: { phone: PhoneStore }): ReactElement | null {
  const [toast, setToast] = useState<{ text?: string } | null>(null);

  useEffect(
    () =>
      phone.subscribe(({ toasts }, previous) => {
        if (toasts !== previous.toasts) setToast({ text: toasts.at(-1) });
      }),
    [phone],
  );

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  // The text is generated content, so that a text locator matches only the app's own elements.
  return createPortal(
    <div className="system-toast" role="status" aria-label={toast.text} />,
    document.body,
  );
}
