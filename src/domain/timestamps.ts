export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** A stored start of a wait lies in the future after the clock was set back; it then starts now. */
export function clampTimestamp(timestamp: string, nowMs: number): string {
  return Date.parse(timestamp) > nowMs ? toTimestamp(nowMs) : timestamp;
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
