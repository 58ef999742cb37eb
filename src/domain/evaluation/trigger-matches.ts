import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';

import type { AppData, Runtime } from '../app-data';
import { groupByKey, indexById } from '../collections';
import type { AutomationEvent } from '../events/event';
import { getEarlierMs } from '../timestamps';
import {
  combineMatches,
  type Match,
  matchTrigger,
  type TriggerResult,
} from '../triggers/match-trigger';
import { isSampled } from '../triggers/registry';
import type { SourceState, SourceStates } from '../triggers/source-state';
import type { Trigger, TriggerType } from '../triggers/trigger';

type TriggerStates = Runtime['triggerStates'];

const EMPTY_STATE = {};

/** The triggers of one type, with their results for one state of the source. */
type TriggerGroup = {
  triggers: Trigger[];
  hasSampledTriggers: boolean;
  source: SourceState | undefined;
  results: ReadonlyMap<string, TriggerResult>;
  /** The earliest boundary among `results`. */
  boundaryMs: number | null;
};

/** The results of the triggers in use. An evaluation reuses those that are still valid. */
export type TriggerMatches = {
  triggersByEventId: ReadonlyMap<string, Trigger[]>;
  groups: ReadonlyMap<TriggerType, TriggerGroup>;
};

type MatchUpdate = {
  matches: TriggerMatches;
  triggerStates: TriggerStates;
  /** The events with a trigger whose match changed. */
  changedEventIds: ReadonlySet<string>;
};

/** The enabled triggers of the events that can start. */
export function listTriggersInUse({ triggers, events, appSettings }: AppData): Trigger[] {
  if (!appSettings.eventsEnabled) return [];
  const eventsById = indexById(events);
  return triggers.filter(
    ({ enabled, eventId }) => enabled && eventsById.get(eventId)?.state !== 'stopped',
  );
}

/** Indexes the triggers in use; a boundary of -Infinity makes the first update match them all. */
export function createTriggerMatches(data: AppData): TriggerMatches {
  const triggersInUse = listTriggersInUse(data);
  const groups = new Map<TriggerType, TriggerGroup>();
  for (const [type, triggers] of groupByKey(triggersInUse, (trigger) => trigger.type)) {
    groups.set(type, {
      triggers,
      hasSampledTriggers: triggers.some(isSampled),
      source: undefined,
      results: new Map(),
      boundaryMs: -Infinity,
    });
  }
  return { triggersByEventId: groupByKey(triggersInUse, ({ eventId }) => eventId), groups };
}

function isPast(boundaryMs: number | null, nowMs: number): boolean {
  return boundaryMs !== null && boundaryMs <= nowMs;
}

function applyStateChanges(states: TriggerStates, changes: TriggerStates): TriggerStates {
  const changedEntries = Object.entries(changes).filter(
    ([id, state]) => !isEqual(state, states[id] ?? EMPTY_STATE),
  );
  if (changedEntries.length === 0) return states;

  const nextStates = { ...states };
  for (const [id, state] of changedEntries) {
    if (isEmpty(state)) delete nextStates[id];
    else nextStates[id] = state;
  }
  return nextStates;
}

/** Matches again only the triggers whose source changed or whose boundary has passed. */
export function updateTriggerMatches(
  previous: TriggerMatches,
  triggerStates: TriggerStates,
  sources: SourceStates,
  nowMs: number,
): MatchUpdate {
  const groups = new Map(previous.groups);
  const changedEventIds = new Set<string>();
  const stateChanges: TriggerStates = {};

  for (const [type, group] of previous.groups) {
    const source = type === 'time' ? undefined : sources[type];
    const isSourceChanged = source !== group.source;
    if (!isSourceChanged && !isPast(group.boundaryMs, nowMs)) continue;

    const results = new Map<string, TriggerResult>();
    let boundaryMs: number | null = null;
    for (const trigger of group.triggers) {
      const previousResult = group.results.get(trigger.id);
      let result = previousResult;
      if (!result || isSourceChanged || isPast(result.boundaryMs, nowMs)) {
        const state = triggerStates[trigger.id] ?? EMPTY_STATE;
        result = matchTrigger(trigger, source, state, nowMs);
        if (result.match !== previousResult?.match) changedEventIds.add(trigger.eventId);
        if (result.state !== state) stateChanges[trigger.id] = result.state;
      }
      results.set(trigger.id, result);
      boundaryMs = getEarlierMs(boundaryMs, result.boundaryMs);
    }
    groups.set(type, { ...group, source, results, boundaryMs });
  }

  return {
    matches: { triggersByEventId: previous.triggersByEventId, groups },
    triggerStates: applyStateChanges(triggerStates, stateChanges),
    changedEventIds,
  };
}

export function getTriggerMatch(matches: TriggerMatches, trigger: Trigger): Match {
  return matches.groups.get(trigger.type)?.results.get(trigger.id)?.match ?? 'unmatched';
}

export function getEventMatch(matches: TriggerMatches, event: AutomationEvent): Match {
  const triggers = matches.triggersByEventId.get(event.id) ?? [];
  return combineMatches(
    triggers.map((trigger) => getTriggerMatch(matches, trigger)),
    event.matchMode,
  );
}
