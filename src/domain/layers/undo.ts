import { filterSettings } from '../settings/setting-values';
import { hasProfile, isAppliedLayer, type Layer } from './layer';
import { createLayerFields, getLayerSettings, type LayerContext } from './layer-context';
import { findBaseProfileLayer } from './rank';

/**
 * Removes `layer`, and restores the base profile's values for the settings that it or a later layer
 * without a profile had set. Other settings fall back to the saved device values.
 */
export function undoLayer(layers: Layer[], layer: Layer, context: LayerContext): Layer[] {
  const index = layers.indexOf(layer);
  const laterLayers = layers.slice(index + 1);
  const remainingLayers = layers.slice(0, index).concat(laterLayers);

  const baseProfileLayer = findBaseProfileLayer(remainingLayers, context.events);
  if (!baseProfileLayer || !isAppliedLayer(baseProfileLayer)) return remainingLayers;

  const undoneLayers = [layer, ...laterLayers.filter((later) => !hasProfile(later))];
  const restoringLayer: Layer = {
    ...createLayerFields(null, context),
    // A manual choice's values leave with that choice on "Resume events".
    kind: baseProfileLayer.kind === 'manual' ? 'manual' : 'applied',
    settings: filterSettings(
      getLayerSettings(baseProfileLayer.profileId, context.profiles),
      (key) => undoneLayers.some((undone) => key in undone.settings),
    ),
  };
  remainingLayers.splice(remainingLayers.findLastIndex(isAppliedLayer) + 1, 0, restoringLayer);
  return remainingLayers;
}
