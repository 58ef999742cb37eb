import type { AppData } from '../app-data';
import {
  createTriggerMatches,
  getTriggerMatch,
  type TriggerMatches,
  updateTriggerMatches,
} from '../evaluation/trigger-matches';
import type { AutomationEvent } from '../events/event';
import type { SourceStates } from '../triggers/source-state';
import type { Trigger } from '../triggers/trigger';

/** Triggers whose future result is unknown, combined by their event's `matchMode`. */
export type Condition = { triggers: Trigger[]; matchMode: AutomationEvent['matchMode'] };

export type ConditionalEvent = { event: AutomationEvent; condition: Condition };

/** Whether the trigger's future result follows from the clock and from the present reading. */
function isScheduled({ type }: Trigger): boolean {
  return type === 'time' || type === 'calendar' || type === 'alarm';
}

/** The unscheduled triggers that `event` matches by, unless a scheduled one is sufficient. */
export function findAssumedCondition(
  { id, matchMode }: AutomationEvent,
  matches: TriggerMatches,
): Condition | undefined {
  const matchedTriggers = (matches.triggersByEventId.get(id) ?? []).filter(
    (trigger) => getTriggerMatch(matches, trigger) === 'matched',
  );
  if (matchMode === 'any' && matchedTriggers.some(isScheduled)) return undefined;
  const triggers = matchedTriggers.filter((trigger) => !isScheduled(trigger));
  return triggers.length > 0 ? { triggers, matchMode } : undefined;
}

/** The events that a change of an unscheduled source could start, which a forecast leaves out. */
export function listConditionalEvents(
  data: AppData,
  sources: SourceStates,
  nowMs: number,
): ConditionalEvent[] {
  const { triggerStates } = data.runtime;
  const { matches } = updateTriggerMatches(
    createTriggerMatches(data),
    triggerStates,
    sources,
    nowMs,
  );
  return data.events.flatMap((event) => {
    const { id, matchMode, startProfileId } = event;
    const unscheduled = (matches.triggersByEventId.get(id) ?? []).filter(
      (trigger) => !isScheduled(trigger),
    );
    const triggers = unscheduled.filter(
      (trigger) => getTriggerMatch(matches, trigger) !== 'matched',
    );
    const isSatisfied =
      triggers.length === 0 || (matchMode === 'any' && triggers.length < unscheduled.length);
    return isSatisfied || startProfileId === null
      ? []
      : [{ event, condition: { triggers, matchMode } }];
  });
}
