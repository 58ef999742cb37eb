export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
