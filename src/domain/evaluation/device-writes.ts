import { indexById } from '../collections';
import type { Layer } from '../layers/layer';
import {
  type EventsById,
  findActiveLayer,
  getEffectiveLayers,
  isRunningLayer,
  rankLayers,
} from '../layers/rank';
import type { Profile } from '../profiles/profile';
import { getEffectiveSettings } from '../profiles/source-chain';
import type { SettingKey, SettingValues } from '../settings/setting-values';
import type { LayerChange } from './layer-changes';

/** What a list of layers puts on the device. */
export type LayerOutcome = {
  layers: readonly Layer[];
  events: EventsById;
  activeLayer: Layer | undefined;
  effectiveLayers: ReadonlyMap<SettingKey, Layer>;
};

export function getLayerOutcome(layers: readonly Layer[], events: EventsById): LayerOutcome {
  const rankedLayers = rankLayers(layers, events);
  return {
    layers,
    events,
    activeLayer: findActiveLayer(rankedLayers),
    effectiveLayers: getEffectiveLayers(rankedLayers),
  };
}

/** The settings whose effective layer changed, or whose value an edit changed in a live layer. */
export function getChangedValues(before: LayerOutcome, after: LayerOutcome): SettingValues {
  const changedEntries = [...after.effectiveLayers].filter(([key, layer]) => {
    const previousVersion = before.layers.find(({ id }) => id === layer.id);
    const isEdited = previousVersion && previousVersion.settings[key] !== layer.settings[key];
    if (!isEdited) return before.effectiveLayers.get(key)?.id !== layer.id;
    return (
      layer === after.activeLayer || layer.kind === 'timed' || isRunningLayer(layer, after.events)
    );
  });
  return Object.fromEntries(changedEntries.map(([key, layer]) => [key, layer.settings[key]]));
}

/** The actions of the profile that one of `changes` has just made the active one. */
export function getActionValues(
  changes: readonly LayerChange[],
  { activeLayer: previous }: LayerOutcome,
  { activeLayer }: LayerOutcome,
  profiles: readonly Profile[],
): SettingValues {
  if (!activeLayer?.profileId) return {};
  const isNew = changes.some(({ addedLayer }) => addedLayer?.id === activeLayer.id);
  const staysOnByEvents =
    previous?.kind === 'event' &&
    activeLayer.kind === 'event' &&
    previous.profileId === activeLayer.profileId;
  const profile = indexById(profiles).get(activeLayer.profileId);
  if (!profile || !isNew || staysOnByEvents) return {};

  const { launchAppId, lockDevice } = getEffectiveSettings(profile, profiles);
  return { ...(launchAppId && { launchAppId }), ...(lockDevice && { lockDevice }) };
}

/** The settings that no layer held before, whose device values an undo will need. */
export function listUnsavedKeys(
  before: LayerOutcome,
  after: LayerOutcome,
  compactedLayers: readonly Layer[],
): SettingKey[] {
  const [baseLayer, ...upperLayers] = compactedLayers;
  return [...after.effectiveLayers.keys()].filter(
    (key) =>
      !before.effectiveLayers.has(key) &&
      baseLayer?.settings[key] === undefined &&
      upperLayers.some((layer) => key in layer.settings),
  );
}
