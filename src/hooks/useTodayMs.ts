import { getDayStartMs } from '@/domain/forecast/timeline';
import { MINUTE_MS } from '@/domain/timestamps';

import { useNow } from './useNow';

/** Every zone's offset is a multiple of this, so local midnight is a multiple of it too. */
const ZONE_RESOLUTION_MS = 15 * MINUTE_MS;

/** The start of the local day. */
export function useTodayMs(): number {
  return getDayStartMs(useNow(ZONE_RESOLUTION_MS));
}
