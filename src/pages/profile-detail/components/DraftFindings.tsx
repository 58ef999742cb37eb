import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { ProfileDraft } from '@/domain/profiles/profile';
import { ProfileFindings } from '@/pages/common/ProfileFindings';

type DraftFindingsProps = Pick<UseFormReturn<ProfileDraft>, 'control' | 'setValue'>;

/** Watches the form here, so that a keystroke does not render the whole screen. */
export function DraftFindings({ control, setValue }: DraftFindingsProps): ReactElement {
  const draft = useWatch({ control, compute: (values: ProfileDraft) => values });
  return (
    <ProfileFindings
      draft={draft}
      onFix={(settings) => setValue('settings', settings, { shouldDirty: true })}
    />
  );
}
