import { indexById } from '../collections';
import type { Profile } from '../profiles/profile';
import { filterSettings } from '../settings/setting-values';
import type { Layer } from './layer';
import { getLayerSettings, type LayerContext } from './layer-context';
import { getLayerEvent } from './rank';

/** Carries saved and deleted profiles into the layers that were made from them. */
export function applyProfileEdits(
  layers: Layer[],
  previousProfiles: readonly Profile[],
  profiles: readonly Profile[],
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
    const changedSettings = filterSettings(after, (key) => after[key] !== before[key]);
    return { ...layer, settings: { ...keptSettings, ...changedSettings } };
  });
}

/** Gives each event layer the start profile that its event has now. */
export function applyStartProfileEdits(layers: Layer[], context: LayerContext): Layer[] {
  return layers.map((layer) => {
    const event = getLayerEvent(layer, context.events);
    if (!event || event.startProfileId === layer.profileId) return layer;
    return {
      ...layer,
      profileId: event.startProfileId,
      isProfileDeleted: false,
      settings: getLayerSettings(event.startProfileId, context.profiles),
    };
  });
}
