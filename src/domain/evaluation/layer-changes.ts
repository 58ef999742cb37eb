import type { Activation } from '../activation-log';
import type { AppData } from '../app-data';
import { indexById } from '../collections';
import { type AutomationEvent, isInProgress } from '../events/event';
import { sendSignal } from '../events/event-machine';
import {
  applyProfileEdits,
  applyStartProfileEdits,
  refreshPausedLayers,
} from '../layers/edited-layers';
import {
  appendEventLayers,
  endEventLayer,
  findEventLayer,
  moveRunningLayersToEnd,
} from '../layers/event-layers';
import { findTimedLayer, type Layer } from '../layers/layer';
import { type LayerContext, toAppliedLayer } from '../layers/layer-context';
import {
  appendManualLayer,
  appendTimedLayer,
  removeManualLayers,
  undoTimedLayer,
} from '../layers/manual-layers';
import { compareRunningEvents, compareStartTimes } from '../layers/rank';
import type { Command } from './command';
import { updateEvents } from './event-transitions';
import { getEventMatch, type TriggerMatches } from './trigger-matches';

/** One reason for which the layers changed. */
export type LayerChange = Pick<Activation, 'cause' | 'source'> & {
  event?: AutomationEvent;
  addedLayer?: Layer;
  endedLayer?: Layer;
};

/** The layers partway through an evaluation, with the changes so far. */
export type LayerDraft = { layers: Layer[]; changes: LayerChange[] };

export function applyEdits(
  { layers, changes }: LayerDraft,
  previous: AppData,
  edited: AppData,
  context: LayerContext,
): LayerDraft {
  let nextLayers = layers;
  if (edited.profiles !== previous.profiles) {
    nextLayers = applyProfileEdits(nextLayers, previous.profiles, context);
  }
  if (edited.events !== previous.events) nextLayers = applyStartProfileEdits(nextLayers, context);
  if (!edited.appSettings.eventsEnabled) {
    nextLayers = moveRunningLayersToEnd(nextLayers, indexById(previous.events), () => true);
  }
  return { layers: nextLayers, changes };
}

export function applyTimerEnd(draft: LayerDraft, nowMs: number, context: LayerContext): LayerDraft {
  const endedLayer = findTimedLayer(draft.layers);
  if (!endedLayer || Date.parse(endedLayer.endAt) > nowMs) return draft;
  return {
    layers: undoTimedLayer(draft.layers, context),
    changes: [...draft.changes, { cause: 'timerEnded', source: 'undo', endedLayer }],
  };
}

/** Ends `events`, latest start first. `context.events` holds the states from before the ends. */
export function applyEventEnds(
  draft: LayerDraft,
  events: AutomationEvent[],
  context: LayerContext,
): LayerDraft {
  if (events.length === 0) return draft;
  const endings = events
    .flatMap((event) => {
      const layer = findEventLayer(draft.layers, event.id);
      return layer ? [{ event, layer, index: draft.layers.indexOf(layer) }] : [];
    })
    .sort(
      (first, second) => compareStartTimes(second.event, first.event) || second.index - first.index,
    );

  let { layers } = draft;
  const changes = [...draft.changes];
  for (const { event, layer } of endings) {
    const { layers: nextLayers, addedLayer } = endEventLayer(layers, layer, event, context);
    const source = event.undoPrevious && !addedLayer ? 'undo' : 'event';
    changes.push({ cause: 'eventEnded', source, event, addedLayer, endedLayer: layer });
    layers = nextLayers;
  }
  return { layers, changes };
}

/** Starts `events`, the highest last. */
export function applyEventStarts(
  draft: LayerDraft,
  events: AutomationEvent[],
  context: LayerContext,
): LayerDraft {
  if (events.length === 0) return draft;
  const sortedEvents = [...events].sort(compareRunningEvents).reverse();
  const { layers, addedLayers } = appendEventLayers(draft.layers, sortedEvents, context);
  const changes = sortedEvents.map((event, index): LayerChange => ({
    cause: 'eventStarted',
    source: 'event',
    event,
    addedLayer: addedLayers[index],
  }));
  return { layers, changes: [...draft.changes, ...changes] };
}

/** A layer that the global switch interrupted becomes an applied one once its event cannot start. */
export function releaseInterruptedLayers(
  draft: LayerDraft,
  eventsEnabled: boolean,
  matches: TriggerMatches,
  context: LayerContext,
): LayerDraft {
  const isReleased = (layer: Layer): boolean => {
    if (layer.kind !== 'event') return false;
    const event = context.events.get(layer.eventId);
    if (!event || event.state === 'stopped') return true;
    return !isInProgress(event) && eventsEnabled && getEventMatch(matches, event) === 'unmatched';
  };
  if (!draft.layers.some(isReleased)) return draft;
  const layers = draft.layers.map((layer) => (isReleased(layer) ? toAppliedLayer(layer) : layer));
  return { layers, changes: draft.changes };
}

/** Applies a manual choice or "Resume events" to the layers and to `events`. */
export function applyManualCommand(
  draft: LayerDraft,
  events: AutomationEvent[],
  command: Extract<Command, { type: 'activate' | 'resume' }>,
  nowMs: number,
  context: LayerContext,
): LayerDraft & { events: AutomationEvent[] } {
  if (command.type === 'resume') {
    const layers = removeManualLayers(draft.layers, context);
    if (layers === draft.layers) return { ...draft, events };
    return {
      layers: refreshPausedLayers(layers, context),
      changes: [...draft.changes, { cause: 'eventsResumed', source: 'undo' }],
      events: updateEvents(events, (event) => sendSignal(event, 'resume', nowMs)),
    };
  }

  const { profileId, source, untilMs } = command;
  if (untilMs !== undefined) {
    const { layers, addedLayer } = appendTimedLayer(draft.layers, profileId, untilMs, context);
    const change: LayerChange = { cause: 'timerStarted', source, addedLayer };
    return { layers, changes: [...draft.changes, change], events };
  }

  const { layers, addedLayer } = appendManualLayer(draft.layers, profileId, context);
  return {
    layers,
    changes: [...draft.changes, { cause: 'chosen', source, addedLayer }],
    events: updateEvents(events, (event) =>
      event.ignoreManual ? event : sendSignal(event, 'pause', nowMs),
    ),
  };
}
