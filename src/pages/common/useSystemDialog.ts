import { useRef } from 'react';

import { showError } from '@/components/toast';

/**
 * Returns a press handler for `runDialog`, which opens one of Android's dialogs. A press is ignored
 * until the previous dialog has closed, and a rejection shows `errorMessage`.
 */
export function useSystemDialog(runDialog: () => Promise<void>, errorMessage: string): () => void {
  const isOpenRef = useRef(false);
  return () => {
    if (isOpenRef.current) return;
    isOpenRef.current = true;
    void runDialog()
      .catch(() => showError(errorMessage))
      .finally(() => {
        isOpenRef.current = false;
      });
  };
}
