import type { Activation } from '../activation-log';
import type { AppData } from '../app-data';
import { findLeadingEvent, getActiveProfile } from '../automation-status';
import { indexById } from '../collections';
import { findActiveLayer, rankLayers } from '../layers/rank';

/** Why the active profile, or no profile, is active. */
export type ActiveCause = {
  profileName: string | undefined;
  /** Missing when the log no longer holds it. */
  activation?: Activation;
  /** The running event whose start profile is the active one. */
  leadingEventName?: string;
  /** The deadline, when the active profile is a timed choice. */
  untilMs?: number;
};

function findActivation({ log, runtime, events }: AppData): Activation | undefined {
  const isActivating = ({ isActive }: Activation): boolean => isActive;
  const activation =
    runtime.pendingChange?.activations.findLast(isActivating) ?? log.findLast(isActivating);
  const event = activation?.eventId ? indexById(events).get(activation.eventId) : undefined;
  // The event may have been renamed since.
  return activation && { ...activation, eventName: event?.name ?? activation.eventName };
}

export function getActiveCause(data: AppData): ActiveCause {
  const profile = getActiveProfile(data);
  const activation = findActivation(data);
  // Deleting the active profile logs no activation, so the last one can be out of date.
  const isCurrent = profile ? activation?.profileId === profile.id : !activation?.profileName;
  const activeLayer = findActiveLayer(rankLayers(data.runtime.layers, indexById(data.events)));
  return {
    profileName: profile?.name,
    activation: isCurrent ? activation : undefined,
    leadingEventName: findLeadingEvent(data)?.name,
    untilMs: activeLayer?.kind === 'timed' ? Date.parse(activeLayer.endAt) : undefined,
  };
}
