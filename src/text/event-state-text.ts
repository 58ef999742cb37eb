import type { EventState } from '@/domain/events/event';
import { SECOND_MS } from '@/domain/timestamps';

export const EVENT_STATE_LABELS: Record<EventState, string> = {
  stopped: 'Stopped',
  waiting: 'Waiting',
  delaying: 'Delaying',
  running: 'Running',
  paused: 'Paused',
};

/** "0:42", "12:05" or "1:00:00". A negative `remainingMs` reads "0:00". */
export function formatCountdown(remainingMs: number): string {
  const totalSec = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor((totalSec % 3600) / 60);
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const seconds = padNumber(totalSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
