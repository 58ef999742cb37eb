import { indexById } from '../collections';
import type { Profile } from '../profiles/profile';
import { getEffectiveSettings } from '../profiles/source-chain';
import type { SettingValues } from '../settings/setting-values';
import type { Layer } from './layer';
import type { EventsById } from './rank';

export type LayerContext = {
  profiles: readonly Profile[];
  events: EventsById;
  createLayerId: () => number;
};

type LayerFields = Pick<Layer, 'id' | 'profileId' | 'isProfileDeleted' | 'settings'>;

/** The profile's effective settings without its actions; empty when there is no such profile. */
export function getLayerSettings(
  profileId: string | null,
  profiles: readonly Profile[],
): SettingValues {
  const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
  if (!profile) return {};
  const { launchAppId, lockDevice, ...settings } = getEffectiveSettings(profile, profiles);
  return settings;
}

export function createLayerFields(profileId: string | null, context: LayerContext): LayerFields {
  return {
    id: context.createLayerId(),
    profileId,
    isProfileDeleted: false,
    settings: getLayerSettings(profileId, context.profiles),
  };
}

export function toAppliedLayer({ id, profileId, isProfileDeleted, settings }: Layer): Layer {
  return { id, kind: 'applied', profileId, isProfileDeleted, settings };
}
