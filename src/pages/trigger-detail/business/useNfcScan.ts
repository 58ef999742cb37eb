import { useEffect, useEffectEvent, useState } from 'react';

import { useApp } from '@/hooks/useApp';

type NfcScan = {
  isScanning: boolean;
  startScan: () => void;
  cancelScan: () => void;
  error: string | undefined;
};

export function useNfcScan(onScanned: (tagId: string) => void): NfcScan {
  const { pickers } = useApp().services;
  const [status, setStatus] = useState<'idle' | 'scanning' | 'failed'>('idle');
  const isScanning = status === 'scanning';
  const reportTag = useEffectEvent(onScanned);

  useEffect(() => {
    if (!isScanning) return;
    const controller = new AbortController();
    pickers.scanNfcTag(controller.signal).then(
      (tagId) => {
        if (controller.signal.aborted) return;
        setStatus('idle');
        if (tagId !== null) reportTag(tagId);
      },
      () => setStatus('failed'),
    );
    return () => controller.abort();
  }, [pickers, isScanning]);

  return {
    isScanning,
    startScan: () => setStatus('scanning'),
    cancelScan: () => setStatus('idle'),
    error: status === 'failed' ? 'Could not scan. Check that NFC is on, and try again.' : undefined,
  };
}
