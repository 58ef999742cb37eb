import type { AutomationEvent } from '../events/event';
import { SECOND_MS } from '../timestamps';
import type { Trigger, TriggerType } from '../triggers/trigger';
import { findContradiction } from './contradictions';
import type { StartProblem } from './finding';
import {
  getLongestWindowMs,
  getWeeklySchedule,
  type WeeklySchedule,
  WHOLE_WEEK,
} from './weekly-schedule';

export type SupportPredicate = (type: TriggerType) => boolean;

/** Whether the event cannot match unless each of its enabled `triggers` does. */
export function needsEveryTrigger(event: AutomationEvent, triggers: readonly Trigger[]): boolean {
  return event.matchMode === 'all' || triggers.length === 1;
}

/** The times outside of which the event cannot match. */
export function getEventSchedule(
  event: AutomationEvent,
  triggers: readonly Trigger[],
): WeeklySchedule {
  const timeTriggers = triggers.filter(({ type }) => type === 'time');
  const isLimited = event.matchMode === 'all' || timeTriggers.length === triggers.length;
  return isLimited && timeTriggers.length > 0
    ? getWeeklySchedule(timeTriggers, event.matchMode)
    : WHOLE_WEEK;
}

/** `triggers` are the event's enabled ones. */
export function findStartProblem(
  event: AutomationEvent,
  triggers: readonly Trigger[],
  isSupported: SupportPredicate,
): StartProblem | undefined {
  if (triggers.length === 0) return { type: 'noTriggers' };

  const needsAll = needsEveryTrigger(event, triggers);
  const unsupported = triggers.find(({ type }) => !isSupported(type));
  if (unsupported && (needsAll || !triggers.some(({ type }) => isSupported(type)))) {
    return { type: 'unsupportedTrigger', triggerType: unsupported.type };
  }

  const triggerTypes = needsAll ? findContradiction(triggers) : undefined;
  if (triggerTypes) return { type: 'contradiction', triggerTypes };

  const windowSec = getLongestWindowMs(getEventSchedule(event, triggers)) / SECOND_MS;
  if (windowSec === 0) return { type: 'noTimeWindow' };
  // At the instant at which the window closes, the triggers no longer match.
  if (event.delaySec >= windowSec) {
    return { type: 'delayTooLong', delaySec: event.delaySec, windowSec };
  }
  return undefined;
}
