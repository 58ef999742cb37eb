import { SECOND_MS } from '@/domain/timestamps';

import { NO_ANSWER } from './source-adapter';

/** Shorter than the 30 s after which the engine counts a source with no answer as unmatched. */
const STARTUP_PERIOD_MS = 25 * SECOND_MS;

/**
 * Connections are still coming up shortly after a boot, so their absence is no answer until the
 * period ends. Returns null after the period.
 */
export function getStartupResult(
  timeSinceStartupMs: number,
): (typeof NO_ANSWER & { refreshDelayMs: number }) | null {
  const remainingMs = STARTUP_PERIOD_MS - timeSinceStartupMs;
  return remainingMs > 0 ? { ...NO_ANSWER, refreshDelayMs: remainingMs } : null;
}
