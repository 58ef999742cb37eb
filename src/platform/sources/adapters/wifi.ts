import { MINUTE_MS } from '@/domain/timestamps';

import { createAnswer, NO_ANSWER, type Snapshot, type SourceAdapter } from '../source-adapter';
import { getStartupResult } from '../startup-period';

/** `WifiManager.UNKNOWN_SSID`. */
const UNKNOWN_SSID = '<unknown ssid>';
const SCAN_INTERVAL_MS = 2 * MINUTE_MS;
/** Longer than the 30 minutes to which Android throttles scans in the background. */
const MAX_SCAN_AGE_MS = 35 * MINUTE_MS;
/** A result older than the last scan by more than this was not seen by that scan. */
const MAX_SCAN_DURATION_MS = MINUTE_MS;

/** The `SupplicantState` values from choosing a network until it has an IP address. */
const CONNECTING_STATES = [
  'AUTHENTICATING',
  'ASSOCIATING',
  'ASSOCIATED',
  'FOUR_WAY_HANDSHAKE',
  'GROUP_HANDSHAKE',
  'COMPLETED',
];

/** Android quotes a name that is valid UTF-8. Returns null for a name that it hides. */
function parseSsid(ssid: string | null): string | null {
  if (ssid === null || ssid === UNKNOWN_SSID) return null;
  return ssid.replace(/^"(.*)"$/s, '$1') || null;
}

function listNearbySsids(snapshot: Snapshot<'wifi'>): string[] | null {
  const { scanResults, lastScanAgeMs, isLocationEnabled } = snapshot;
  const scanAgeMs = Math.min(lastScanAgeMs ?? Infinity, ...scanResults.map(({ ageMs }) => ageMs));
  if (!isLocationEnabled || scanAgeMs > MAX_SCAN_AGE_MS) return null;

  const ssids = scanResults
    .filter(({ ssid, ageMs }) => ssid !== '' && ageMs - scanAgeMs <= MAX_SCAN_DURATION_MS)
    .map(({ ssid }) => ssid);
  return [...new Set(ssids)].sort();
}

export const wifiAdapter: SourceAdapter<'wifi'> = {
  convertSnapshot(snapshot) {
    const nearbySsids = listNearbySsids(snapshot);
    if (snapshot.hasWifiNetwork) {
      const connectedSsid = parseSsid(snapshot.ssid);
      return connectedSsid === null ? NO_ANSWER : createAnswer({ connectedSsid, nearbySsids });
    }
    if (CONNECTING_STATES.includes(snapshot.supplicantState ?? '')) return NO_ANSWER;
    return (
      getStartupResult(snapshot.timeSinceStartupMs) ??
      createAnswer({ connectedSsid: null, nearbySsids })
    );
  },
  getSamplingOptions: (params) => ({
    intervalMs: params.some(({ mode }) => mode === 'nearby') ? SCAN_INTERVAL_MS : 0,
  }),
};
