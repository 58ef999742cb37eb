import { MINUTE_MS } from '@/domain/timestamps';
import {
  getDistanceM,
  type LocationParams,
  type LocationReading,
} from '@/domain/triggers/location';

/** A coarser fix is used only where its error cannot change a result. */
const MAX_ACCURACY_M = 200;
/** For this long, a fix outranks a coarser one that does not contradict it. */
const PRECISE_FIX_PRIORITY_MS = 3 * MINUTE_MS;

export type Fix = LocationReading & { atMs: number };

/** Negative inside the area. */
function getBoundaryDistanceM(fix: Fix, area: LocationParams): number {
  return getDistanceM(area, fix) - area.radiusM;
}

function isConclusive(fix: Fix, area: LocationParams): boolean {
  return Math.abs(getBoundaryDistanceM(fix, area)) > fix.accuracyM;
}

function isUsable(fix: Fix, areas: readonly LocationParams[]): boolean {
  if (fix.accuracyM <= MAX_ACCURACY_M) return true;
  return areas.length > 0 && areas.every((area) => isConclusive(fix, area));
}

function isCoarserDuplicate(previous: Fix, next: Fix): boolean {
  return (
    next.accuracyM > previous.accuracyM &&
    next.atMs - previous.atMs < PRECISE_FIX_PRIORITY_MS &&
    getDistanceM(previous, next) <= next.accuracyM
  );
}

function isInconclusiveExit(previous: Fix, next: Fix, area: LocationParams): boolean {
  const isExit = getBoundaryDistanceM(previous, area) <= 0 && getBoundaryDistanceM(next, area) > 0;
  return isExit && !isConclusive(next, area);
}

/**
 * Returns the fix to report once `next` has arrived. An area is entered by the first fix inside
 * it, and left only by a fix that is outside by more than its own error, so that noise at the
 * boundary does not switch profiles.
 */
export function selectFix(
  previous: Fix | null,
  next: Fix,
  areas: readonly LocationParams[],
): Fix | null {
  if (!isUsable(next, areas)) return previous;
  if (!previous) return next;
  if (next.atMs <= previous.atMs || isCoarserDuplicate(previous, next)) return previous;
  const isExitDeferred = areas.some((area) => isInconclusiveExit(previous, next, area));
  return isExitDeferred ? { ...previous, atMs: next.atMs } : next;
}
