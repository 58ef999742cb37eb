import * as z from 'zod';

import { idSchema, nameSchema, timestampSchema } from '../common-schemas';
import { profileSettingsSchema } from '../settings/profile-settings';
import { PROFILE_COLORS, PROFILE_ICONS } from './appearance';

/** The fields that the owner edits. */
export const profileDraftSchema = z.object({
  id: idSchema,
  name: nameSchema,
  icon: z.enum(PROFILE_ICONS),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Choose a colour'),
  sourceProfileId: idSchema.nullable(),
  showInActivator: z.boolean(),
  settings: profileSettingsSchema,
});

export const profileSchema = profileDraftSchema.extend({
  order: z.number().int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type ProfileDraft = z.infer<typeof profileDraftSchema>;
export type Profile = z.infer<typeof profileSchema>;

export function createProfileDraft(id: string): ProfileDraft {
  return {
    id,
    name: '',
    icon: PROFILE_ICONS[0],
    color: PROFILE_COLORS[0],
    sourceProfileId: null,
    showInActivator: true,
    settings: {},
  };
}
