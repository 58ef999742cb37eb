import { MINUTE_MS } from '@/domain/timestamps';
import { locationParamsSchema } from '@/domain/triggers/location';
import type { Clock } from '@/ports/clock';

import { createAnswer, NO_ANSWER, type SourceAdapter } from '../source-adapter';
import { type Fix, selectFix } from './location-fixes';

/** Time in which the phone has not moved does not count towards a fix's age. */
const MAX_FIX_AGE_MS = 20 * MINUTE_MS;
const SAMPLING_INTERVAL_MS = 2 * MINUTE_MS;
/** Fixes from Wi-Fi and cells are too coarse for a smaller area. */
const MIN_RADIUS_WITHOUT_GPS_M = 150;

/** The part of expo-location in use. */
export type LocationLibrary = {
  getLastKnownPositionAsync(): Promise<{
    coords: { latitude: number; longitude: number; accuracy: number | null };
    timestamp: number;
  } | null>;
};

async function readLastKnownFixes(location: LocationLibrary): Promise<Fix[]> {
  const position = await location.getLastKnownPositionAsync();
  if (!position?.coords.accuracy) return [];
  const { latitude, longitude, accuracy } = position.coords;
  return [{ lat: latitude, lon: longitude, accuracyM: accuracy, atMs: position.timestamp }];
}

export function createLocationAdapter(
  location: LocationLibrary,
  clock: Clock,
): SourceAdapter<'location'> {
  let selectedFix: Fix | null = null;

  return {
    async convertSnapshot({ fixes, isLocationEnabled, stationaryDurationMs }, params) {
      if (!isLocationEnabled) return NO_ANSWER;

      const snapshotMs = clock.getNowMs();
      const nativeFixes = fixes.map(({ ageMs, ...fix }) => ({ ...fix, atMs: snapshotMs - ageMs }));
      const lastKnownFixes = await readLastKnownFixes(location);

      // A fix from the future was timed before the clock was set back.
      const nowMs = clock.getNowMs();
      const isFresh = ({ atMs }: Fix): boolean =>
        atMs <= nowMs && nowMs - atMs - stationaryDurationMs <= MAX_FIX_AGE_MS;
      // A form subscribes before its point is chosen.
      const areas = params.filter((area) => locationParamsSchema.safeParse(area).success);

      selectedFix = [...nativeFixes, ...lastKnownFixes]
        .filter(isFresh)
        .sort((first, second) => first.atMs - second.atMs)
        .reduce<Fix | null>(
          (previous, next) => selectFix(previous, next, areas),
          selectedFix && isFresh(selectedFix) ? selectedFix : null,
        );
      if (!selectedFix) return NO_ANSWER;
      const { atMs, ...reading } = selectedFix;
      return createAnswer(reading);
    },
    getSamplingOptions: (params) => ({
      intervalMs: SAMPLING_INTERVAL_MS,
      // A form that is choosing a point needs a precise one too.
      usesGps:
        params.length === 0 ||
        params.some(({ lat, radiusM }) => Number.isNaN(lat) || radiusM < MIN_RADIUS_WITHOUT_GPS_M),
    }),
  };
}
