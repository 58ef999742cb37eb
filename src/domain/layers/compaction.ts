import { filterSettings } from '../settings/setting-values';
import { hasProfile, isAppliedLayer, type Layer } from './layer';

/** Lays `upper` over `lower` and keeps the identity and kind of `lower`. */
function mergeLayers(lower: Layer, upper: Layer): Layer {
  const { profileId, isProfileDeleted } = hasProfile(upper) ? upper : lower;
  return {
    ...lower,
    profileId,
    isProfileDeleted,
    settings: { ...lower.settings, ...upper.settings },
  };
}

/** Removes from `lower` what `upper` overrides, so that the two can swap places. */
function removeOverridden(lower: Layer, upper: Layer): Layer {
  const settings = filterSettings(lower.settings, (key) => !(key in upper.settings));
  if (!hasProfile(upper)) return { ...lower, settings };
  return { ...lower, settings, profileId: null, isProfileDeleted: false };
}

/** Appends `layer`, so that a run of applied layers stays one automatic and one manual layer. */
function pushMerged(layers: Layer[], layer: Layer): void {
  const last = layers.at(-1);
  if (!last || !isAppliedLayer(last) || !isAppliedLayer(layer)) {
    layers.push(layer);
  } else if (layers.length === 1 || last.kind === layer.kind) {
    layers[layers.length - 1] = mergeLayers(last, layer);
  } else if (layer.kind === 'manual') {
    layers.push(layer);
  } else {
    layers.pop();
    pushMerged(layers, layer);
    layers.push(removeOverridden(last, layer));
  }
}

/** Merges adjacent applied layers, and drops the saved values that no other layer sets. */
export function compactLayers(layers: readonly Layer[]): Layer[] {
  const mergedLayers: Layer[] = [];
  for (const layer of layers) pushMerged(mergedLayers, layer);

  const [baseLayer, ...upperLayers] = mergedLayers;
  if (!baseLayer) return [];
  const settings = filterSettings(baseLayer.settings, (key) =>
    upperLayers.some((layer) => key in layer.settings),
  );
  return [{ ...baseLayer, settings }, ...upperLayers];
}
