import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import type { ProfileDraft } from '@/domain/profiles/profile';
import { listProfileProblems } from '@/domain/setup-check/profile-problems';
import { useCheckContext } from '@/hooks/useCheckContext';
import { formatProfileProblem } from '@/text/finding-text';

/** The setup check of a profile form. */
export function ProfileFindings({ draft }: { draft: ProfileDraft }): ReactElement {
  const texts = listProfileProblems(draft, useCheckContext()).map((problem) =>
    formatProfileProblem(problem, draft.name.trim() || 'This profile'),
  );
  return (
    <>
      {texts.map((text) => (
        <Banner key={text.message} {...text} />
      ))}
    </>
  );
}
