import { zodResolver } from '@hookform/resolvers/zod';
import { useFormState } from 'react-hook-form';

import type { ProfileDraft } from '@/domain/profiles/profile';
import { createProfileFormSchema } from '@/domain/profiles/profile-form-schema';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { type DraftForm, useDraftForm } from '@/pages/common/useDraftForm';

export function useProfileForm(initialDraft: ProfileDraft): DraftForm<ProfileDraft> {
  const { engine } = useApp();
  const profiles = useEngineState((state) => state.data.profiles);
  const form = useDraftForm({
    initialDraft,
    resolver: zodResolver(createProfileFormSchema(profiles)),
    saveDraft: (draft) => engine.saveProfile(draft),
  });
  const { isSubmitted, errors } = useFormState({ control: form.control });

  // Save scrolls to an invalid name by focusing it; the source row cannot take focus.
  const isSourceBlocking = isSubmitted && errors.sourceProfileId !== undefined;
  return isSourceBlocking ? { ...form, saveError: 'Choose another source profile' } : form;
}
