import { useState } from 'react';

import type { SourceState } from '@/domain/triggers/source-state';
import type { WifiReading } from '@/domain/triggers/wifi';
import { type SourceRequest, useSourceListener } from '@/hooks/useSourceListener';

const REQUESTS: SourceRequest<'wifi'>[] = [{ type: 'wifi', params: { ssids: [], mode: 'nearby' } }];

export function useWifiReading(): WifiReading | undefined {
  const [state, setState] = useState<SourceState<'wifi'>>();
  useSourceListener(REQUESTS, (newState) => setState(newState));
  return state?.status === 'available' ? state.reading : undefined;
}
