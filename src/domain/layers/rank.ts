import type { AutomationEvent } from '../events/event';
import { getSettingKeys, type SettingKey } from '../settings/setting-values';
import { hasProfile, type Layer } from './layer';

export type EventsById = Pick<ReadonlyMap<string, AutomationEvent>, 'get'>;

const TIERS = { other: 0, running: 1, timed: 2, interruptedOverride: 3, runningOverride: 4 };

export function getLayerEvent(layer: Layer, events: EventsById): AutomationEvent | undefined {
  return layer.kind === 'event' ? events.get(layer.eventId) : undefined;
}

export function isRunningLayer(layer: Layer, events: EventsById): boolean {
  return getLayerEvent(layer, events)?.state === 'running';
}

export function isPausedLayer(layer: Layer, events: EventsById): boolean {
  return getLayerEvent(layer, events)?.state === 'paused';
}

/** Compares by `lastStartAt`, earliest first. */
export function compareStartTimes(first: AutomationEvent, second: AutomationEvent): number {
  if (first.lastStartAt === second.lastStartAt) return 0;
  return (first.lastStartAt ?? '') < (second.lastStartAt ?? '') ? -1 : 1;
}

/** Sorts running events highest first: by priority, then latest start, then manual order. */
export function compareRunningEvents(first: AutomationEvent, second: AutomationEvent): number {
  return (
    second.priority - first.priority ||
    compareStartTimes(second, first) ||
    first.manualOrder - second.manualOrder
  );
}

/** Sorts `layers` highest first. */
export function rankLayers(layers: readonly Layer[], events: EventsById): Layer[] {
  const timedIndex = layers.findIndex((layer) => layer.kind === 'timed');

  const entries = layers.map((layer, index) => {
    const event = getLayerEvent(layer, events);
    const overridesTimed = timedIndex !== -1 && event?.ignoreManual === true;
    if (event?.state === 'running') {
      return { layer, index, event, tier: overridesTimed ? TIERS.runningOverride : TIERS.running };
    }
    if (layer.kind === 'timed') return { layer, index, tier: TIERS.timed };
    // The global switch changes no profile, so an event that it interrupts stays above the timer.
    const tier = overridesTimed && index > timedIndex ? TIERS.interruptedOverride : TIERS.other;
    return { layer, index, tier };
  });

  entries.sort(
    (first, second) =>
      second.tier - first.tier ||
      (first.event && second.event
        ? compareRunningEvents(first.event, second.event)
        : second.index - first.index),
  );
  return entries.map(({ layer }) => layer);
}

export function findActiveLayer(rankedLayers: readonly Layer[]): Layer | undefined {
  return rankedLayers.find(hasProfile);
}

/** The layer that would be active without running events and the timed layer. */
export function findBaseProfileLayer(layers: Layer[], events: EventsById): Layer | undefined {
  return layers.findLast(
    (layer) => layer.kind !== 'timed' && !isRunningLayer(layer, events) && hasProfile(layer),
  );
}

/** Maps each setting to the highest layer that sets it. */
export function getEffectiveLayers(rankedLayers: readonly Layer[]): Map<SettingKey, Layer> {
  const effectiveLayers = new Map<SettingKey, Layer>();
  for (const layer of rankedLayers) {
    for (const key of getSettingKeys(layer.settings)) {
      if (!effectiveLayers.has(key)) effectiveLayers.set(key, layer);
    }
  }
  return effectiveLayers;
}
