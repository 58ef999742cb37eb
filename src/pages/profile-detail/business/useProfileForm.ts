import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';

import type { ProfileDraft } from '@/domain/profiles/profile';
import { createProfileFormSchema } from '@/domain/profiles/profile-form-schema';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { useLeaveGuard } from '@/pages/common/useLeaveGuard';

type ProfileFormState = {
  control: Control<ProfileDraft>;
  saveProfile: () => void;
  isSaving: boolean;
  /** Shown beside Save. */
  saveError: string | undefined;
  guardDialog: ReactElement;
  closeWithoutAsking: () => void;
};

export function useProfileForm(initialDraft: ProfileDraft): ProfileFormState {
  const { engine } = useApp();
  const profiles = useEngineState((state) => state.data.profiles);
  const { control, handleSubmit, reset } = useForm<ProfileDraft>({
    defaultValues: initialDraft,
    mode: 'onChange',
    resolver: zodResolver(createProfileFormSchema(profiles)),
  });
  const { isDirty, isSubmitting, isSubmitted, errors } = useFormState({ control });
  const { guardDialog, closeWithoutAsking } = useLeaveGuard(isDirty);
  const [writeError, setWriteError] = useState<string>();

  // An import can change the profile while its form is open in the tablet's pane.
  const resetUnlessDirty = useEffectEvent((draft: ProfileDraft) => {
    if (!isDirty) reset(draft);
  });
  useEffect(() => resetUnlessDirty(initialDraft), [initialDraft]);

  async function saveDraft(draft: ProfileDraft): Promise<void> {
    setWriteError(undefined);
    const result = await engine.saveProfile(draft);
    if (result.status === 'saved') closeWithoutAsking();
    else setWriteError(result.status === 'rejected' ? result.message : 'Could not save');
  }

  // Save scrolls to an invalid name by focusing it; the source row cannot take focus.
  const isSourceBlocking = isSubmitted && errors.sourceProfileId !== undefined;
  return {
    control,
    saveProfile: () => void handleSubmit(saveDraft)(),
    isSaving: isSubmitting,
    saveError: isSourceBlocking ? 'Choose another source profile' : writeError,
    guardDialog,
    closeWithoutAsking,
  };
}
