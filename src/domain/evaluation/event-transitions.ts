import omit from 'lodash/omit';

import type { AppData, Runtime } from '../app-data';
import { indexById } from '../collections';
import { type AutomationEvent, isInProgress } from '../events/event';
import { applyMatch, clampDelayStart, sendSignal } from '../events/event-machine';
import { MAX_STARTS_PER_MINUTE, recordStart, switchesOwnRadio } from '../events/loop-guard';
import { hasMissedWindowEnd } from '../events/missed-window';
import { getEventMatch, type TriggerMatches } from './trigger-matches';

export type EventTransitions = {
  events: AutomationEvent[];
  startedEvents: AutomationEvent[];
  endedEvents: AutomationEvent[];
  /** Stopped instead of started, because they keep triggering themselves. */
  loopingEvents: AutomationEvent[];
  recentStarts: Runtime['recentStarts'];
};

/** Returns `events` itself when `update` changes none of them. */
export function updateEvents(
  events: AutomationEvent[],
  update: (event: AutomationEvent) => AutomationEvent,
): AutomationEvent[] {
  let isChanged = false;
  const updatedEvents = events.map((event) => {
    const updated = update(event);
    if (updated !== event) isChanged = true;
    return updated;
  });
  return isChanged ? updatedEvents : events;
}

/** The events in progress that an edit has stopped or deleted. */
export function listEventsEndedByEdit(previous: AppData, edited: AppData): AutomationEvent[] {
  const keepExisting = (id: string | null): string | null =>
    id !== null && indexById(edited.profiles).has(id) ? id : null;

  return previous.events.filter(isInProgress).flatMap((event) => {
    const editedEvent = indexById(edited.events).get(event.id);
    if (!editedEvent) return [{ ...event, endProfileId: keepExisting(event.endProfileId) }];
    return editedEvent.state === 'stopped' ? [editedEvent] : [];
  });
}

/** Adds the events that time alone can move on: the delayed and the paused ones. */
function listAffectedIndexes(
  events: readonly AutomationEvent[],
  changedEventIndexes: ReadonlySet<number> | null,
): Iterable<number> {
  if (changedEventIndexes === null) return events.keys();
  const indexes = new Set(changedEventIndexes);
  events.forEach((event, index) => {
    if (event.delayStartedAt !== null || event.state === 'paused') indexes.add(index);
  });
  return indexes;
}

/** Drives the events at `changedEventIndexes`, or all of them when that is null. */
export function transitionEvents(
  data: AppData,
  matches: TriggerMatches,
  changedEventIndexes: ReadonlySet<number> | null,
  nowMs: number,
  dueMs: number,
): EventTransitions {
  const startedEvents: AutomationEvent[] = [];
  const endedEvents: AutomationEvent[] = [];
  const loopingEvents: AutomationEvent[] = [];
  let { recentStarts } = data.runtime;

  function transitionEvent(event: AutomationEvent): AutomationEvent {
    const triggers = matches.triggersByEventId.get(event.id) ?? [];
    if (event.state === 'paused' && hasMissedWindowEnd(event, triggers, dueMs, nowMs)) {
      endedEvents.push(event);
      return transitionEvent(sendSignal(event, 'unmatchAfterDelay', nowMs));
    }

    const next = applyMatch(event, getEventMatch(matches, event), nowMs);
    if (isInProgress(event) === isInProgress(next)) return next;
    if (isInProgress(event)) {
      endedEvents.push(event);
      return next;
    }

    if (switchesOwnRadio(event, triggers, data.profiles)) {
      recentStarts = recordStart(recentStarts, event.id, nowMs);
      if ((recentStarts[event.id]?.length ?? 0) >= MAX_STARTS_PER_MINUTE) {
        loopingEvents.push(event);
        recentStarts = omit(recentStarts, [event.id]);
        return sendSignal(event, 'disable', nowMs);
      }
    }
    startedEvents.push(next);
    return next;
  }

  let { events } = data;
  for (const index of listAffectedIndexes(data.events, changedEventIndexes)) {
    const event = data.events[index];
    if (!event) continue;
    const next = data.appSettings.eventsEnabled
      ? transitionEvent(clampDelayStart(event, nowMs))
      : sendSignal(event, 'suspend', nowMs);
    if (next === event) continue;
    if (events === data.events) events = data.events.slice();
    events[index] = next;
  }
  return { events, startedEvents, endedEvents, loopingEvents, recentStarts };
}
