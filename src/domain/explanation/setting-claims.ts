import type { AppData } from '../app-data';
import { indexById } from '../collections';
import type { AutomationEvent } from '../events/event';
import type { Layer } from '../layers/layer';
import { getLayerSettings } from '../layers/layer-context';
import { findBaseProfileLayer, getLayerEvent, rankLayers } from '../layers/rank';
import type { Profile } from '../profiles/profile';
import { listWrites, type SettingWrite } from '../settings/setting-values';

/** Where a value comes from. Without `profile`, the stored data no longer tells which one set it. */
export type SettingOrigin = { profile?: Profile } & (
  { kind: 'event'; event: AutomationEvent } | { kind: 'timed' | 'manual' | 'applied' | 'leftover' }
);

/** A value that one layer sets. */
export type SettingClaim = SettingWrite & { origin: SettingOrigin };

function listLayerClaims(
  layer: Layer,
  baseProfileId: string | null,
  data: AppData,
): SettingClaim[] {
  const { profiles, events, runtime } = data;
  // An undo restores the base profile's values in a layer that has no profile id.
  const isRestoring = layer.profileId === null && layer.kind !== 'event' && layer.kind !== 'timed';
  const profileId = isRestoring && !layer.isProfileDeleted ? baseProfileId : layer.profileId;
  const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
  const profileSettings = getLayerSettings(profileId, profiles);
  // The base layer holds saved device values, and has dropped those of its profile.
  const settings =
    layer === runtime.layers[0] ? getLayerSettings(layer.profileId, profiles) : layer.settings;
  const event = getLayerEvent(layer, indexById(events));

  return listWrites(settings).map((write): SettingClaim => {
    if (layer.kind === 'timed') return { ...write, origin: { kind: 'timed', profile } };
    if (event) return { ...write, origin: { kind: 'event', event, profile } };
    // A merged layer keeps the values of earlier profiles under the id of the last one.
    if (profileSettings[write.key] !== write.value)
      return { ...write, origin: { kind: 'applied' } };
    return { ...write, origin: { kind: layer.kind === 'manual' ? 'manual' : 'applied', profile } };
  });
}

/** The claims of all layers, highest first, so that the first for a key is the effective one. */
export function listSettingClaims(data: AppData): SettingClaim[] {
  const { layers } = data.runtime;
  const events = indexById(data.events);
  const baseProfileId = findBaseProfileLayer(layers, events)?.profileId ?? null;
  return rankLayers(layers, events).flatMap((layer) => listLayerClaims(layer, baseProfileId, data));
}
