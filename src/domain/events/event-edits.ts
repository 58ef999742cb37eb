import type { Setup } from '../app-data';
import { indexById, keepIfEqual, moveItem, renumberItems, upsertItem } from '../collections';
import { createCopyName } from '../copy-name';
import type { EditContext } from '../edit-context';
import { keepExistingProfileId } from '../profiles/profile-edits';
import type { Trigger } from '../triggers/trigger';
import { type AutomationEvent, type EventDraft, eventOptionsSchema } from './event';
import { sendSignal } from './event-machine';

const NEW_EVENT_FIELDS = {
  manualOrder: 0,
  state: 'stopped',
  delayStartedAt: null,
  lastStartAt: null,
  lastEndAt: null,
} as const;

function withEvents(setup: Setup, events: AutomationEvent[]): Setup {
  return { ...setup, events: renumberItems(events, 'manualOrder') };
}

export function toEventDraft(event: AutomationEvent, triggers: readonly Trigger[]): EventDraft {
  return {
    ...eventOptionsSchema.parse(event),
    isEnabled: event.state !== 'stopped',
    triggers: triggers.filter((trigger) => trigger.eventId === event.id),
  };
}

/** Gives `existing`, or a new event, the owner's options and keeps its runtime fields. */
export function applyEventOptions(
  existing: AutomationEvent | undefined,
  { isEnabled, ...options }: Omit<EventDraft, 'triggers'>,
  nowMs: number,
): AutomationEvent {
  const event = { ...(existing ?? NEW_EVENT_FIELDS), ...options };
  return sendSignal(event, isEnabled ? 'enable' : 'disable', nowMs);
}

export function saveEvent(setup: Setup, draft: EventDraft, { nowMs }: EditContext): Setup {
  const { triggers: draftTriggers, ...options } = draft;
  const event = applyEventOptions(
    indexById(setup.events).get(draft.id),
    {
      ...options,
      startProfileId: keepExistingProfileId(draft.startProfileId, setup),
      endProfileId: keepExistingProfileId(draft.endProfileId, setup),
    },
    nowMs,
  );
  const triggers = [
    ...setup.triggers.filter((trigger) => trigger.eventId !== draft.id),
    ...draftTriggers.map((trigger) => ({ ...trigger, eventId: draft.id })),
  ];
  return withEvents(
    { ...setup, triggers: keepIfEqual(setup.triggers, triggers) },
    upsertItem(setup.events, event),
  );
}

/** Inserts a stopped copy directly after the original. */
export function duplicateEvent(setup: Setup, eventId: string, { createId }: EditContext): Setup {
  const id = createId();
  const events = setup.events.flatMap((event) =>
    event.id === eventId
      ? [event, { ...event, ...NEW_EVENT_FIELDS, id, name: createCopyName(event.name) }]
      : [event],
  );
  const copiedTriggers = setup.triggers
    .filter((trigger) => trigger.eventId === eventId)
    .map((trigger) => ({ ...trigger, id: createId(), eventId: id }));
  return withEvents({ ...setup, triggers: [...setup.triggers, ...copiedTriggers] }, events);
}

export function deleteEvent(setup: Setup, eventId: string): Setup {
  const triggers = setup.triggers.filter((trigger) => trigger.eventId !== eventId);
  const events = setup.events.filter((event) => event.id !== eventId);
  return withEvents({ ...setup, triggers }, events);
}

export function moveEvent(setup: Setup, eventId: string, targetEventId: string): Setup {
  return withEvents(setup, moveItem(setup.events, eventId, targetEventId));
}

export function setEventEnabled(
  setup: Setup,
  eventId: string,
  isEnabled: boolean,
  { nowMs }: EditContext,
): Setup {
  const events = setup.events.map((event) =>
    event.id === eventId ? sendSignal(event, isEnabled ? 'enable' : 'disable', nowMs) : event,
  );
  return { ...setup, events };
}
