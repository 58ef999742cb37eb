import { indexById } from '../collections';
import type { AutomationEvent } from '../events/event';
import { getDecidingMatch } from '../triggers/match-trigger';
import { isSampled } from '../triggers/registry';
import type { SourceType } from '../triggers/source-state';
import type { Trigger } from '../triggers/trigger';
import { getTriggerMatch, type TriggerMatches } from './trigger-matches';

/** The triggers that each source must serve. */
export type RequiredSources = ReadonlyMap<SourceType, readonly Trigger[]>;

/** A sampled trigger is needed once the event's other sources are read and none of them decides. */
function needsSampling(event: AutomationEvent, matches: TriggerMatches): boolean {
  const decidingMatch = getDecidingMatch(event.matchMode);
  return (matches.triggersByEventId.get(event.id) ?? []).every((trigger) => {
    if (isSampled(trigger)) return true;
    const isRead =
      trigger.type === 'time' || matches.typeStatuses.get(trigger.type)?.source !== undefined;
    return isRead && getTriggerMatch(matches, trigger) !== decidingMatch;
  });
}

export function getRequiredSources(
  events: readonly AutomationEvent[],
  matches: TriggerMatches,
): RequiredSources {
  const isRequired = (trigger: Trigger): boolean => {
    if (!isSampled(trigger)) return true;
    const event = indexById(events).get(trigger.eventId);
    return event !== undefined && needsSampling(event, matches);
  };

  const requiredSources = new Map<SourceType, readonly Trigger[]>();
  for (const [type, group] of matches.groups) {
    if (type === 'time') continue;
    const triggers = group.hasSampledTriggers ? group.triggers.filter(isRequired) : group.triggers;
    if (triggers.length > 0) requiredSources.set(type, triggers);
  }
  return requiredSources;
}
