import type { AppData } from './app-data';
import { indexById } from './collections';
import type { AutomationEvent } from './events/event';
import { findTimedLayer } from './layers/layer';
import { findActiveLayer, getLayerEvent, rankLayers } from './layers/rank';
import type { Profile } from './profiles/profile';

export function getActiveProfile({ profiles, appSettings }: AppData): Profile | undefined {
  const { activeProfileId } = appSettings;
  return activeProfileId === null ? undefined : indexById(profiles).get(activeProfileId);
}

/** The running event whose start profile is the active one. */
export function findLeadingEvent({ events, runtime }: AppData): AutomationEvent | undefined {
  const eventsById = indexById(events);
  const activeLayer = findActiveLayer(rankLayers(runtime.layers, eventsById));
  const event = activeLayer && getLayerEvent(activeLayer, eventsById);
  return event?.state === 'running' ? event : undefined;
}

/** Whether an event is paused or a timed activation is pending. */
export function canResumeEvents({ events, runtime }: AppData): boolean {
  return (
    findTimedLayer(runtime.layers) !== undefined || events.some(({ state }) => state === 'paused')
  );
}
