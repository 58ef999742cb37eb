import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { ProfileDraft } from '@/domain/profiles/profile';
import { ProfileFindings } from '@/pages/common/ProfileFindings';

/** Watches the form here, so that a keystroke does not render the whole screen. */
export function DraftFindings({ control }: { control: Control<ProfileDraft> }): ReactElement {
  // Every field has a default value, so none is missing.
  const draft = useWatch({ control }) as ProfileDraft;
  return <ProfileFindings draft={draft} />;
}
