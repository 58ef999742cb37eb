import * as z from 'zod';

import type { AppData } from '@/domain/app-data';
import { indexById } from '@/domain/collections';
import { type AutomationEvent, eventSchema } from '@/domain/events/event';

// The device is written only after a change is stored, and a long event list is slow to store. So
// the write that stores a pending change carries just the changed events, inside the runtime key.
// The write that completes the change stores the whole list.

export const deferredEventsSchema = z.object({ deferredEvents: z.array(eventSchema).min(1) });

const MAX_DEFERRED_COUNT = 100;

/** Returns the events of `data` to store in place of the list, or null when it needs the whole list. */
export function listDeferredEvents(
  storedEvents: readonly AutomationEvent[],
  { events, runtime }: AppData,
): AutomationEvent[] | null {
  if (!runtime.pendingChange || events.length !== storedEvents.length) return null;
  const changedEvents = events.filter((event, index) => event !== storedEvents[index]);
  const isDeferrable =
    changedEvents.length <= MAX_DEFERRED_COUNT &&
    changedEvents.every(({ id, manualOrder }) => storedEvents[manualOrder]?.id === id);
  return isDeferrable && changedEvents.length > 0 ? changedEvents : null;
}

export function applyDeferredEvents(
  storedEvents: AutomationEvent[],
  deferredEvents: readonly AutomationEvent[],
): AutomationEvent[] {
  return storedEvents.map((event) => indexById(deferredEvents).get(event.id) ?? event);
}
