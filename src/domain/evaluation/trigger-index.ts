import type { AppData } from '../app-data';
import { groupByKey, indexById } from '../collections';
import type { AutomationEvent } from '../events/event';
import type { EventsById } from '../layers/rank';
import { getDecidingMatch, type Match } from '../triggers/match-trigger';
import { isSampled } from '../triggers/registry';
import type { Trigger, TriggerType } from '../triggers/trigger';

/** A trigger in use, with the array indexes that let a signal reach it without a look-up. */
export type TriggerEntry = {
  trigger: Trigger;
  resultIndex: number;
  /** The index of the trigger's event in `AppData.events`. */
  eventIndex: number;
  decidingMatch: Match;
  /** Equal for triggers with the same type, params and negation, which can share a result. */
  conditionIndex: number;
};

type TriggerGroup = { entries: TriggerEntry[]; triggers: Trigger[]; hasSampledTriggers: boolean };

/** Valid until the events, the triggers or the global switch are edited. */
export type TriggerIndex = {
  groups: ReadonlyMap<TriggerType, TriggerGroup>;
  triggersByEventId: ReadonlyMap<string, Trigger[]>;
  resultIndexes: ReadonlyMap<Trigger, number>;
  eventIndexes: ReadonlyMap<string, number>;
};

/** The enabled triggers of the events that can start. */
export function listTriggersInUse({ triggers, events, appSettings }: AppData): Trigger[] {
  if (!appSettings.eventsEnabled) return [];
  const eventsById = indexById(events);
  return triggers.filter(
    ({ enabled, eventId }) => enabled && eventsById.get(eventId)?.state !== 'stopped',
  );
}

export function createTriggerIndex(data: AppData): TriggerIndex {
  const triggersByEventId = groupByKey(listTriggersInUse(data), ({ eventId }) => eventId);
  const allEntries: TriggerEntry[] = [];
  const resultIndexes = new Map<Trigger, number>();
  const eventIndexes = new Map<string, number>();
  const conditionIndexes = new Map<string, number>();
  data.events.forEach(({ id, matchMode }, eventIndex) => {
    eventIndexes.set(id, eventIndex);
    const decidingMatch = getDecidingMatch(matchMode);
    for (const trigger of triggersByEventId.get(id) ?? []) {
      const condition = JSON.stringify([trigger.type, trigger.isNegated, trigger.params]);
      const conditionIndex = conditionIndexes.get(condition) ?? conditionIndexes.size;
      const resultIndex = allEntries.length;
      conditionIndexes.set(condition, conditionIndex);
      resultIndexes.set(trigger, resultIndex);
      allEntries.push({ trigger, resultIndex, eventIndex, decidingMatch, conditionIndex });
    }
  });

  const groups = new Map<TriggerType, TriggerGroup>();
  for (const [type, entries] of groupByKey(allEntries, ({ trigger }) => trigger.type)) {
    const triggers = entries.map(({ trigger }) => trigger);
    groups.set(type, { entries, triggers, hasSampledTriggers: triggers.some(isSampled) });
  }
  return { groups, triggersByEventId, resultIndexes, eventIndexes };
}

/** Finds events in a later state of the indexed list, without indexing that list again. */
export function createEventLookup(
  events: readonly AutomationEvent[],
  index: TriggerIndex,
): EventsById {
  return { get: (id) => events[index.eventIndexes.get(id) ?? -1] };
}
