import { MINUTE_MS } from './timestamps';
import { getNextClockTimeMs } from './triggers/time';

/** How long a manual activation lasts. `clockTime` is HH:MM. */
export type TimeLimit =
  { type: 'none' | 'halfHour' | 'hour' } | { type: 'until'; clockTime: string };

/** Returns when an activation made at `nowMs` ends, or undefined without a limit. */
export function getLimitEndMs(limit: TimeLimit, nowMs: number): number | undefined {
  switch (limit.type) {
    case 'none':
      return undefined;
    case 'halfHour':
      return nowMs + 30 * MINUTE_MS;
    case 'hour':
      return nowMs + 60 * MINUTE_MS;
    case 'until':
      return getNextClockTimeMs(limit.clockTime, nowMs);
  }
}
