import * as z from 'zod';

import { ssidSchema } from '../common-schemas';
import type { TriggerDefinition } from './definition';
import { isListedOrAny } from './filters';

export const wifiParamsSchema = z.object({
  ssids: z.array(ssidSchema),
  mode: z.enum(['connected', 'nearby', 'notConnected']),
});

export type WifiParams = z.infer<typeof wifiParamsSchema>;

export type WifiReading = {
  connectedSsid: string | null;
  /** Null while there is no recent scan. */
  nearbySsids: string[] | null;
};

export const wifiTrigger: TriggerDefinition<WifiParams, WifiReading> = {
  defaultParams: { ssids: [], mode: 'connected' },
  matchReading({ ssids, mode }, { connectedSsid, nearbySsids }) {
    const isConnected = connectedSsid !== null && isListedOrAny(ssids, connectedSsid);
    if (mode === 'connected') return { isMatch: isConnected };
    if (mode === 'notConnected') return { isMatch: !isConnected };
    // The connected network is in range even when the last scan missed it.
    return {
      isMatch: isConnected || (nearbySsids?.some((ssid) => isListedOrAny(ssids, ssid)) ?? null),
    };
  },
  // Android hides network names while location is off.
  listRadios: () => ['wifi', 'gps', 'airplane', 'hotspot', 'connectSsid'],
  isSampled: ({ mode }) => mode === 'nearby',
};
