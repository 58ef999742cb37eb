import { toTimestamp } from '../timestamps';
import { type LayerUpdate, moveRunningLayersToEnd } from './event-layers';
import { findTimedLayer, type Layer } from './layer';
import { createLayerFields, type LayerContext } from './layer-context';
import { isPausedLayer } from './rank';
import { undoLayer } from './undo';

export function undoTimedLayer(layers: Layer[], context: LayerContext): Layer[] {
  const timedLayer = findTimedLayer(layers);
  return timedLayer ? undoLayer(layers, timedLayer, context) : layers;
}

/** `context.events` holds the states from before the pause. */
export function appendManualLayer(
  layers: Layer[],
  profileId: string,
  context: LayerContext,
): LayerUpdate {
  const lowerLayers = moveRunningLayersToEnd(
    undoTimedLayer(layers, context),
    context.events,
    (event) => !event.ignoreManual,
  );
  const addedLayer: Layer = { ...createLayerFields(profileId, context), kind: 'manual' };
  return { layers: [...lowerLayers, addedLayer], addedLayer };
}

export function appendTimedLayer(
  layers: Layer[],
  profileId: string,
  untilMs: number,
  context: LayerContext,
): LayerUpdate {
  const addedLayer: Layer = {
    ...createLayerFields(profileId, context),
    kind: 'timed',
    endAt: toTimestamp(untilMs),
  };
  return { layers: [...undoTimedLayer(layers, context), addedLayer], addedLayer };
}

/** Undoes the timed layer and removes the manual choices after the first paused layer. */
export function removeManualLayers(layers: Layer[], context: LayerContext): Layer[] {
  const untimedLayers = undoTimedLayer(layers, context);
  const pausedIndex = untimedLayers.findIndex((layer) => isPausedLayer(layer, context.events));
  if (pausedIndex === -1) return untimedLayers;
  return untimedLayers.filter((layer, index) => index < pausedIndex || layer.kind !== 'manual');
}
