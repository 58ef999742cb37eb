import type { AppData } from '../app-data';
import { getDeadlineMs } from '../events/event';
import { findTimedLayer } from '../layers/layer';
import type { TriggerMatches } from './trigger-matches';

/** Returns the earliest deadline or boundary, or null when only a signal can change anything. */
export function getWakeUpMs(
  { events, runtime }: AppData,
  matches: TriggerMatches,
  nowMs: number,
): number | null {
  const timedLayer = findTimedLayer(runtime.layers);
  let wakeUpMs = timedLayer ? Date.parse(timedLayer.endAt) : Infinity;
  for (const { boundaryMs } of matches.typeStatuses.values()) {
    wakeUpMs = Math.min(wakeUpMs, boundaryMs);
  }
  for (const event of events) {
    if (event.delayStartedAt === null) continue;
    // A past deadline waits for a pending source, whose timeout is a boundary.
    const deadlineMs = getDeadlineMs(event);
    if (deadlineMs !== null && deadlineMs > nowMs) wakeUpMs = Math.min(wakeUpMs, deadlineMs);
  }
  return wakeUpMs === Infinity ? null : wakeUpMs;
}
