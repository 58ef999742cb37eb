export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Returns the earlier of two optional instants. */
export function getEarlierMs(firstMs: number | null, secondMs: number | null): number | null {
  if (firstMs === null) return secondMs;
  return secondMs === null || firstMs < secondMs ? firstMs : secondMs;
}
