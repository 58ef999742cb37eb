import isEqual from 'lodash/isEqual';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import type { EditResult } from '@/engine/engine-types';

import { getEditError } from './getEditError';
import { useLeaveGuard } from './useLeaveGuard';

type DraftFormOptions<Draft extends FieldValues> = {
  initialDraft: Draft;
  resolver: Resolver<Draft>;
  saveDraft: (draft: Draft) => Promise<EditResult>;
};

export type DraftForm<Draft extends FieldValues> = Pick<
  UseFormReturn<Draft>,
  'control' | 'setValue' | 'resetField'
> & {
  submitForm: () => void;
  isSaving: boolean;
  /** Shown beside Save. */
  saveError: string | undefined;
  guardDialog: ReactElement;
  closeWithoutAsking: () => void;
};

/** The state of a profile or event form. It closes the screen after a successful save. */
export function useDraftForm<Draft extends FieldValues>({
  initialDraft,
  resolver,
  saveDraft,
}: DraftFormOptions<Draft>): DraftForm<Draft> {
  const { control, handleSubmit, getValues, setValue, reset, resetField } = useForm<Draft>({
    defaultValues: initialDraft as DefaultValues<Draft>,
    mode: 'onChange',
    resolver,
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { guardDialog, closeWithoutAsking } = useLeaveGuard(isDirty);
  const [saveError, setSaveError] = useState<string>();

  // An import can change the stored item while its form is open in the tablet's pane.
  const resetUnlessDirty = useEffectEvent((draft: Draft) => {
    if (!isDirty && !isEqual(draft, getValues())) reset(draft);
  });
  useEffect(() => resetUnlessDirty(initialDraft), [initialDraft]);

  async function saveAndClose(draft: Draft): Promise<void> {
    const error = getEditError(await saveDraft(draft));
    if (error === undefined) closeWithoutAsking();
    else setSaveError(error);
  }

  return {
    control,
    setValue,
    resetField,
    submitForm() {
      setSaveError(undefined);
      void handleSubmit(saveAndClose)();
    },
    isSaving: isSubmitting,
    saveError,
    guardDialog,
    closeWithoutAsking,
  };
}
