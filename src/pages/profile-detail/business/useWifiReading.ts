import { useEffect, useState } from 'react';

import type { SourceState } from '@/domain/triggers/source-state';
import type { WifiReading } from '@/domain/triggers/wifi';
import { useAccess } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';

export function useWifiReading(): WifiReading | undefined {
  const { triggerSource } = useApp().services;
  const { support } = useAccess().getTriggerAccess('wifi');
  const [state, setState] = useState<SourceState<'wifi'>>();

  useEffect(() => {
    triggerSource.current('wifi').then(setState, () => setState(undefined));
    return triggerSource.subscribe('wifi', [{ ssids: [], mode: 'nearby' }], setState);
  }, [triggerSource, support]);

  return state?.status === 'available' ? state.reading : undefined;
}
