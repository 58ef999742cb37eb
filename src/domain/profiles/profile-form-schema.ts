import { upsertItem } from '../collections';
import { type ProfileDraft, profileDraftSchema } from './profile';
import { findSourceChainProblem } from './source-chain';

/** `profileDraftSchema`, plus the rules for the source chains that saving among `profiles` forms. */
export function createProfileFormSchema(profiles: ProfileDraft[]): typeof profileDraftSchema {
  return profileDraftSchema.superRefine((draft, context) => {
    if (draft.sourceProfileId === null) return;
    // The message can quote the name, which may still be empty.
    const namedDraft = { ...draft, name: draft.name || 'This profile' };
    const message = findSourceChainProblem(upsertItem(profiles, namedDraft));
    if (message) context.addIssue({ code: 'custom', path: ['sourceProfileId'], message });
  });
}
