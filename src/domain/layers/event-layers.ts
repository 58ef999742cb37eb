import type { AutomationEvent } from '../events/event';
import { filterSettings } from '../settings/setting-values';
import { hasProfile, type Layer } from './layer';
import { createLayerFields, type LayerContext, toAppliedLayer } from './layer-context';
import {
  compareStartTimes,
  type EventsById,
  findBaseProfileLayer,
  getLayerEvent,
  rankLayers,
} from './rank';
import { undoLayer } from './undo';

/** `addedLayer` is the layer of the profile that the change applied, if there is one. */
export type LayerUpdate = { layers: Layer[]; addedLayer?: Layer };

function isLayerOf(layer: Layer, eventId: string): boolean {
  return layer.kind === 'event' && layer.eventId === eventId;
}

export function findEventLayer(layers: Layer[], eventId: string): Layer | undefined {
  return layers.find((layer) => isLayerOf(layer, eventId));
}

/** Appends a layer for each event. It replaces one that the global switch left. */
export function appendEventLayers(
  layers: Layer[],
  events: readonly AutomationEvent[],
  context: LayerContext,
): { layers: Layer[]; addedLayers: Layer[] } {
  const eventIds = new Set(events.map(({ id }) => id));
  const keptLayers = layers.filter(
    (layer) => layer.kind !== 'event' || !eventIds.has(layer.eventId),
  );
  const addedLayers = events.map(({ id, startProfileId }): Layer => ({
    ...createLayerFields(startProfileId, context),
    kind: 'event',
    eventId: id,
  }));
  return { layers: keptLayers.concat(addedLayers), addedLayers };
}

function createEndLayer(event: AutomationEvent, context: LayerContext): Layer | undefined {
  if (event.endProfileId === null) return undefined;
  return { ...createLayerFields(event.endProfileId, context), kind: 'applied' };
}

/** Layers of the running events that started before `event`; list order breaks a tie. */
function listOlderRunningLayers(
  layers: Layer[],
  layer: Layer,
  event: AutomationEvent,
  events: EventsById,
): Layer[] {
  const layerIndex = layers.indexOf(layer);
  return layers.filter((other, index) => {
    const otherEvent = getLayerEvent(other, events);
    if (otherEvent?.state !== 'running') return false;
    return (compareStartTimes(otherEvent, event) || index - layerIndex) < 0;
  });
}

function endWithUndo(
  layers: Layer[],
  layer: Layer,
  event: AutomationEvent,
  context: LayerContext,
): LayerUpdate {
  const undoneLayers = undoLayer(layers, layer, context);
  const addedLayer = createEndLayer(event, context);
  const needsEndProfile =
    addedLayer !== undefined &&
    !findBaseProfileLayer(undoneLayers, context.events)?.profileId &&
    listOlderRunningLayers(layers, layer, event, context.events).length === 0;
  return needsEndProfile
    ? { layers: [...undoneLayers, addedLayer], addedLayer }
    : { layers: undoneLayers };
}

function endWithoutUndo(
  layers: Layer[],
  layer: Layer,
  event: AutomationEvent,
  context: LayerContext,
): LayerUpdate {
  const olderLayers = listOlderRunningLayers(layers, layer, event, context.events).filter(
    hasProfile,
  );
  // What an event leaves inside an older one must not hide the profile that the older one undoes to.
  const yieldToOlderEvents = (applied: Layer): Layer =>
    olderLayers.length === 0
      ? applied
      : {
          ...applied,
          profileId: null,
          isProfileDeleted: false,
          settings: filterSettings(
            applied.settings,
            (key) => !olderLayers.some((older) => key in older.settings),
          ),
        };

  const addedLayer = createEndLayer(event, context);
  const appliedLayers = [toAppliedLayer(layer), ...(addedLayer ? [addedLayer] : [])];
  return {
    layers: layers.filter((other) => other !== layer).concat(appliedLayers.map(yieldToOlderEvents)),
    addedLayer,
  };
}

/** The layer changes in place, so the manual choice above it keeps its settings. */
function endPaused(
  layers: Layer[],
  layer: Layer,
  event: AutomationEvent,
  context: LayerContext,
): LayerUpdate {
  if (event.undoPrevious) return { layers: layers.filter((other) => other !== layer) };
  const addedLayer = createEndLayer(event, context);
  const appliedLayers = [toAppliedLayer(layer), ...(addedLayer ? [addedLayer] : [])];
  return {
    layers: layers.flatMap((other) => (other === layer ? appliedLayers : other)),
    addedLayer,
  };
}

/** Ends `event`, whose layer is `layer`. `context.events` holds the states from before the end. */
export function endEventLayer(
  layers: Layer[],
  layer: Layer,
  event: AutomationEvent,
  context: LayerContext,
): LayerUpdate {
  if (context.events.get(event.id)?.state === 'paused') {
    return endPaused(layers, layer, event, context);
  }
  return event.undoPrevious
    ? endWithUndo(layers, layer, event, context)
    : endWithoutUndo(layers, layer, event, context);
}

/** Moves the running layers that `isMoved` selects to the end, highest last, which keeps their rank. */
export function moveRunningLayersToEnd(
  layers: Layer[],
  events: EventsById,
  isMoved: (event: AutomationEvent) => boolean,
): Layer[] {
  const movedLayers = new Set(
    rankLayers(layers, events)
      .filter((layer) => {
        const event = getLayerEvent(layer, events);
        return event?.state === 'running' && isMoved(event);
      })
      .reverse(),
  );
  return [...layers.filter((layer) => !movedLayers.has(layer)), ...movedLayers];
}
