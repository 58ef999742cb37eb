import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useState } from 'react';

import type { WifiReading } from '@/domain/triggers/wifi';

import { type SourceRequest, useSourceListener } from './useSourceListener';

/** The `nearby` mode makes the source scan. */
const SCAN_REQUESTS: SourceRequest<'wifi'>[] = [
  { type: 'wifi', params: { ssids: [], mode: 'nearby' } },
];

/** `ssids` starts with the connected network. */
type VisibleNetworks = { ssids: string[]; connectedSsid: string | null };

export function useVisibleNetworks(): VisibleNetworks {
  const [reading, setReading] = useState<WifiReading | null>(null);
  useSourceListener(SCAN_REQUESTS, (state) =>
    setReading(state.status === 'available' ? state.reading : null),
  );
  const connectedSsid = reading?.connectedSsid ?? null;
  return { connectedSsid, ssids: uniq(compact([connectedSsid, ...(reading?.nearbySsids ?? [])])) };
}
