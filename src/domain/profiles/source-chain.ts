import merge from 'lodash/merge';

import { indexById } from '../collections';
import type { ProfileSettings } from '../settings/profile-settings';
import { flattenSettings, type SettingValues } from '../settings/setting-values';
import type { ProfileDraft } from './profile';

const MAX_SOURCE_DEPTH = 5;

type Profiles = readonly ProfileDraft[];

function followSources(
  profile: ProfileDraft,
  profiles: Profiles,
  maxDepth: number,
): ProfileDraft[] {
  const source =
    profile.sourceProfileId === null ? undefined : indexById(profiles).get(profile.sourceProfileId);
  if (!source || maxDepth === 0) return [];
  return [source, ...followSources(source, profiles, maxDepth - 1)];
}

/** Lists the profiles that `profile` inherits from, nearest first. */
export function listSourceProfiles(profile: ProfileDraft, profiles: Profiles): ProfileDraft[] {
  return followSources(profile, profiles, MAX_SOURCE_DEPTH);
}

/** The sources' settings with the profile's own values laid on top; volumes merge per stream. */
export function getEffectiveSettings(profile: ProfileDraft, profiles: Profiles): SettingValues {
  if (profile.sourceProfileId === null) return flattenSettings(profile.settings);
  const settings = [profile, ...listSourceProfiles(profile, profiles)].reduceRight<ProfileSettings>(
    (inherited, link) => merge(inherited, link.settings),
    {},
  );
  return flattenSettings(settings);
}

/** Returns the owner's message for a loop or an overlong chain in `profiles`, or null. */
export function findSourceChainProblem(profiles: Profiles): string | null {
  let overlongProfile: ProfileDraft | undefined;
  for (const profile of profiles) {
    const sources = followSources(profile, profiles, MAX_SOURCE_DEPTH + 1);
    if (sources.includes(profile)) return 'Source profile would create a loop';
    if (sources.length > MAX_SOURCE_DEPTH) overlongProfile ??= profile;
  }
  if (!overlongProfile) return null;
  return `“${overlongProfile.name}” would be based on more than ${MAX_SOURCE_DEPTH} profiles in a row`;
}
