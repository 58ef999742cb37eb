import type { Setup } from '../app-data';
import { indexById, moveItem, renumberItems, upsertItem } from '../collections';
import { createCopyName } from '../copy-name';
import type { EditContext } from '../edit-context';
import { toTimestamp } from '../timestamps';
import type { Profile, ProfileDraft } from './profile';

/** A form can still name a profile that was deleted while it was open. */
export function keepExistingProfileId(profileId: string | null, setup: Setup): string | null {
  return profileId !== null && indexById(setup.profiles).has(profileId) ? profileId : null;
}

function withProfiles(setup: Setup, profiles: Profile[]): Setup {
  return { ...setup, profiles: renumberItems(profiles, 'order') };
}

export function saveProfile(setup: Setup, draft: ProfileDraft, { nowMs }: EditContext): Setup {
  const existing = indexById(setup.profiles).get(draft.id);
  const profile: Profile = {
    ...draft,
    sourceProfileId: keepExistingProfileId(draft.sourceProfileId, setup),
    order: existing?.order ?? setup.profiles.length,
    createdAt: existing?.createdAt ?? toTimestamp(nowMs),
    updatedAt: toTimestamp(nowMs),
  };
  return withProfiles(setup, upsertItem(setup.profiles, profile));
}

/** Inserts the copy directly after the original. */
export function duplicateProfile(setup: Setup, profileId: string, context: EditContext): Setup {
  const profiles = setup.profiles.flatMap((profile) => {
    if (profile.id !== profileId) return [profile];
    const now = toTimestamp(context.nowMs);
    const name = createCopyName(profile.name);
    return [profile, { ...profile, id: context.createId(), name, createdAt: now, updatedAt: now }];
  });
  return withProfiles(setup, profiles);
}

export function deleteProfile(setup: Setup, profileId: string): Setup {
  const clearReference = (id: string | null): string | null => (id === profileId ? null : id);
  const profiles = setup.profiles
    .filter((profile) => profile.id !== profileId)
    .map((profile) =>
      profile.sourceProfileId === profileId ? { ...profile, sourceProfileId: null } : profile,
    );
  const events = setup.events.map((event) =>
    event.startProfileId === profileId || event.endProfileId === profileId
      ? {
          ...event,
          startProfileId: clearReference(event.startProfileId),
          endProfileId: clearReference(event.endProfileId),
        }
      : event,
  );
  return withProfiles({ ...setup, events }, profiles);
}

export function moveProfile(setup: Setup, profileId: string, targetProfileId: string): Setup {
  return withProfiles(setup, moveItem(setup.profiles, profileId, targetProfileId));
}
