import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import type { ProfileDraft } from '@/domain/profiles/profile';
import type { ProfileSettings } from '@/domain/settings/profile-settings';
import { findProfileFix } from '@/domain/setup-check/fixes';
import { listProfileProblems } from '@/domain/setup-check/profile-problems';
import { useCheckContext } from '@/hooks/useCheckContext';
import { formatProfileFix, formatProfileProblem } from '@/text/finding-text';

type ProfileFindingsProps = { draft: ProfileDraft; onFix: (settings: ProfileSettings) => void };

/** The setup check of a profile form. */
export function ProfileFindings({ draft, onFix }: ProfileFindingsProps): ReactElement {
  const problems = listProfileProblems(draft, useCheckContext());
  return (
    <>
      {problems.map((problem) => {
        const text = formatProfileProblem(problem, draft.name.trim() || 'This profile');
        const fix = findProfileFix(problem, draft.settings);
        const label = formatProfileFix(problem);
        return (
          <Banner
            key={text.message}
            {...text}
            actions={fix && [{ label, onPress: () => onFix(fix) }]}
          />
        );
      })}
    </>
  );
}
