import { SECOND_MS } from '../timestamps';
import { matchTrigger } from '../triggers/match-trigger';
import type { Trigger } from '../triggers/trigger';
import type { AutomationEvent } from './event';

/**
 * Whether a time window would have ended `event` from `dueMs` to `nowMs`, when nothing was evaluated.
 * After downtime the next window can be open already, and a pause must not carry over into it.
 */
export function hasMissedWindowEnd(
  event: AutomationEvent,
  triggers: readonly Trigger[],
  dueMs: number,
  nowMs: number,
): boolean {
  if (dueMs >= nowMs || (event.matchMode === 'any' && triggers.length > 1)) return false;
  const endDelayMs = event.endDelaySec * SECOND_MS;
  const startMs = event.lastStartAt === null ? -Infinity : Date.parse(event.lastStartAt);
  const lastOpenMs = Math.max(startMs, dueMs - endDelayMs - 1);

  return triggers.some((trigger) => {
    if (trigger.type !== 'time') return false;
    const { match, boundaryMs } = matchTrigger(trigger, undefined, {}, lastOpenMs);
    if (match !== 'matched') return false;
    const endMs = boundaryMs + endDelayMs;
    return endMs <= nowMs && matchTrigger(trigger, undefined, {}, endMs).match !== 'matched';
  });
}
