import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';

import type { AppData, Runtime } from '../app-data';
import type { AutomationEvent } from '../events/event';
import {
  combineMatches,
  type Match,
  matchTrigger,
  type TriggerResult,
} from '../triggers/match-trigger';
import type { SourceState, SourceStates } from '../triggers/source-state';
import type { Trigger, TriggerType } from '../triggers/trigger';
import { createTriggerIndex, type TriggerEntry, type TriggerIndex } from './trigger-index';

type TriggerStates = Runtime['triggerStates'];

const EMPTY_STATE = {};

/** The source state that a type's triggers were matched against, and their earliest boundary. */
type TypeStatus = { source: SourceState | undefined; boundaryMs: number };

/** The results of the triggers in use. An evaluation reuses those that are still valid. */
export type TriggerMatches = TriggerIndex & {
  typeStatuses: Map<TriggerType, TypeStatus>;
  results: (TriggerResult | undefined)[];
  /** For each event, how many of its triggers decide it on their own. */
  decidingCounts: number[];
};

type MatchUpdate = {
  matches: TriggerMatches;
  triggerStates: TriggerStates;
  /** The indexes of the events whose combined match may have changed. */
  changedEventIndexes: Set<number>;
};

export function createTriggerMatches(data: AppData): TriggerMatches {
  const index = createTriggerIndex(data);
  return {
    ...index,
    typeStatuses: new Map(),
    results: Array<undefined>(index.resultIndexes.size).fill(undefined),
    decidingCounts: Array<number>(data.events.length).fill(0),
  };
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
  const typeStatuses = new Map(previous.typeStatuses);
  const results = previous.results.slice();
  const decidingCounts = previous.decidingCounts.slice();
  const changedEventIndexes = new Set<number>();
  const stateChanges: TriggerStates = {};
  const sharedResults = Array<TriggerResult | undefined>(results.length);

  function countChange(
    { eventIndex, decidingMatch }: TriggerEntry,
    from: Match | undefined,
    to: Match,
  ): void {
    const otherCount = (decidingCounts[eventIndex] ?? 0) - (from === decidingMatch ? 1 : 0);
    decidingCounts[eventIndex] = otherCount + (to === decidingMatch ? 1 : 0);
    // While another trigger decides the event, this one's change does not matter.
    if (otherCount === 0) changedEventIndexes.add(eventIndex);
  }

  for (const [type, { entries }] of previous.groups) {
    const source = type === 'time' ? undefined : sources[type];
    const status = typeStatuses.get(type);
    const isSourceChanged = !status || source !== status.source;
    if (!isSourceChanged && status.boundaryMs > nowMs) continue;

    let boundaryMs = Infinity;
    for (const entry of entries) {
      const previousResult = results[entry.resultIndex];
      let result = previousResult;
      if (!result || isSourceChanged || result.boundaryMs <= nowMs) {
        const { trigger } = entry;
        const state = previousResult?.state ?? triggerStates[trigger.id] ?? EMPTY_STATE;
        result =
          state === EMPTY_STATE
            ? (sharedResults[entry.conditionIndex] ??= matchTrigger(trigger, source, state, nowMs))
            : matchTrigger(trigger, source, state, nowMs);
        results[entry.resultIndex] = result;
        if (result.state !== state) stateChanges[trigger.id] = result.state;
        if (result.match !== previousResult?.match)
          countChange(entry, previousResult?.match, result.match);
      }
      if (result.boundaryMs < boundaryMs) boundaryMs = result.boundaryMs;
    }
    typeStatuses.set(type, { source, boundaryMs });
  }

  return {
    matches: { ...previous, typeStatuses, results, decidingCounts },
    triggerStates: applyStateChanges(triggerStates, stateChanges),
    changedEventIndexes,
  };
}

/** `trigger` is one of `matches.triggersByEventId`. */
export function getTriggerMatch(
  { results, resultIndexes }: TriggerMatches,
  trigger: Trigger,
): Match {
  return results[resultIndexes.get(trigger) ?? -1]?.match ?? 'unmatched';
}

export function getEventMatch(matches: TriggerMatches, event: AutomationEvent): Match {
  const triggers = matches.triggersByEventId.get(event.id) ?? [];
  return combineMatches(
    triggers.map((trigger) => getTriggerMatch(matches, trigger)),
    event.matchMode,
  );
}
