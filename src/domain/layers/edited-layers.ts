import { indexById } from '../collections';
import type { Profile } from '../profiles/profile';
import { filterSettings } from '../settings/setting-values';
import type { Layer } from './layer';
import { getLayerSettings, type LayerContext } from './layer-context';
import { getLayerEvent, isPausedLayer } from './rank';

// A paused layer takes new values only when it resumes, because that is when they can be written.

/** Carries saved and deleted profiles into the layers that were made from them. */
export function applyProfileEdits(
  layers: Layer[],
  previousProfiles: readonly Profile[],
  { profiles, events }: LayerContext,
): Layer[] {
  // Deleting a source profile changes no layer, so both sides of the comparison leave it out.
  const survivingProfiles = previousProfiles.filter(({ id }) => indexById(profiles).has(id));

  return layers.map((layer, index) => {
    if (layer.profileId === null) return layer;
    if (!indexById(profiles).has(layer.profileId)) {
      return { ...layer, profileId: null, isProfileDeleted: true };
    }
    const before = getLayerSettings(layer.profileId, survivingProfiles);
    const after = getLayerSettings(layer.profileId, profiles);
    // The base layer's values are saved device values, which an undo still needs.
    const keptSettings = filterSettings(
      layer.settings,
      (key) => index === 0 || key in after || !(key in before),
    );
    if (isPausedLayer(layer, events)) return { ...layer, settings: keptSettings };
    const changedSettings = filterSettings(after, (key) => after[key] !== before[key]);
    return { ...layer, settings: { ...keptSettings, ...changedSettings } };
  });
}

function withStartProfile(layer: Layer, { profiles, events }: LayerContext): Layer {
  const event = getLayerEvent(layer, events);
  if (!event || event.startProfileId === layer.profileId) return layer;
  return {
    ...layer,
    profileId: event.startProfileId,
    isProfileDeleted: false,
    settings: getLayerSettings(event.startProfileId, profiles),
  };
}

/** Gives each event layer the start profile that its event has now. */
export function applyStartProfileEdits(layers: Layer[], context: LayerContext): Layer[] {
  return layers.map((layer) =>
    isPausedLayer(layer, context.events) ? layer : withStartProfile(layer, context),
  );
}

/** Carries the edits that were made during a pause into the paused layers. */
export function refreshPausedLayers(layers: Layer[], context: LayerContext): Layer[] {
  return layers.map((pausedLayer) => {
    if (!isPausedLayer(pausedLayer, context.events)) return pausedLayer;
    const layer = withStartProfile(pausedLayer, context);
    const settings = { ...layer.settings, ...getLayerSettings(layer.profileId, context.profiles) };
    return { ...layer, settings };
  });
}
