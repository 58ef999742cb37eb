import { SECOND_MS } from '../timestamps';
import { matchTrigger } from '../triggers/match-trigger';
import type { Trigger } from '../triggers/trigger';
import type { AutomationEvent } from './event';

/**
 * Whether a time window that `event` depends on has closed since the event started. After downtime
 * the next window can be open already, and a pause must not carry over into it.
 */
export function hasWindowClosedSinceStart(
  event: AutomationEvent,
  triggers: readonly Trigger[],
  nowMs: number,
): boolean {
  if (event.lastStartAt === null || (event.matchMode === 'any' && triggers.length > 1))
    return false;
  const startMs = Date.parse(event.lastStartAt);

  return triggers.some((trigger) => {
    if (trigger.type !== 'time') return false;
    const { match, boundaryMs } = matchTrigger(trigger, undefined, {}, startMs);
    if (match !== 'matched') return false;
    const endMs = boundaryMs + event.endDelaySec * SECOND_MS;
    return endMs <= nowMs && matchTrigger(trigger, undefined, {}, endMs).match !== 'matched';
  });
}
