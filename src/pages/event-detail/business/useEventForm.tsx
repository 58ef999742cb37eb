import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';

import type { Setup } from '@/domain/app-data';
import { indexById } from '@/domain/collections';
import { createEventDraft, type EventDraft, eventDraftSchema } from '@/domain/events/event';
import { toEventDraft } from '@/domain/events/event-edits';
import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { useBackgroundAccessPrompt } from '@/pages/common/useBackgroundAccessPrompt';
import { useLeaveGuard } from '@/pages/common/useLeaveGuard';

export type EventControl = Control<EventDraft>;

type EventFormState = {
  control: EventControl;
  saveEvent: () => void;
  isSaving: boolean;
  saveError: string | undefined;
  closeWithoutAsking: () => void;
  dialogs: ReactElement;
};

function getInitialDraft(eventId: string, { events, triggers }: Setup): EventDraft {
  const event = indexById(events).get(eventId);
  return event ? toEventDraft(event, triggers) : createEventDraft(eventId);
}

export function useEventForm(eventId: string, isNew: boolean): EventFormState {
  const { engine } = useApp();
  const [defaultValues] = useState(() => getInitialDraft(eventId, getState(engine.store).data));
  const { control, handleSubmit, resetField } = useForm({
    defaultValues,
    resolver: zodResolver(eventDraftSchema),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [saveError, setSaveError] = useState<string>();
  const { guardDialog, closeWithoutAsking } = useLeaveGuard(isDirty);
  const { requestBackgroundAccess, permissionDialog } = useBackgroundAccessPrompt();

  // The list's switch and the loop guard can stop the event while this form is open.
  const isSavedEnabled = useEngineState(
    ({ data }) => indexById(data.events).get(eventId)?.state !== 'stopped',
  );
  useEffect(
    () => resetField('isEnabled', { defaultValue: isSavedEnabled }),
    [resetField, isSavedEnabled],
  );

  async function saveDraft(draft: EventDraft): Promise<void> {
    const result = await engine.saveEvent(draft);
    if (result.status === 'notStored') return setSaveError('Could not save');
    if (result.status === 'rejected') return setSaveError(result.message);
    if (isNew) await requestBackgroundAccess(eventId);
    closeWithoutAsking();
  }

  function saveEvent(): void {
    setSaveError(undefined);
    void handleSubmit(saveDraft)();
  }

  const dialogs = (
    <>
      {guardDialog}
      {permissionDialog}
    </>
  );
  return { control, saveEvent, isSaving: isSubmitting, saveError, closeWithoutAsking, dialogs };
}
