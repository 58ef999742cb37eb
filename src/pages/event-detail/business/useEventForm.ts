import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import type { Control } from 'react-hook-form';

import { type EventDraft, eventDraftSchema } from '@/domain/events/event';
import type { EditResult } from '@/engine/engine-types';
import { useApp } from '@/hooks/useApp';
import { useBackgroundAccessPrompt } from '@/pages/common/useBackgroundAccessPrompt';
import { type DraftForm, useDraftForm } from '@/pages/common/useDraftForm';

export type EventControl = Control<EventDraft>;

type EventFormState = DraftForm<EventDraft> & { permissionDialog: ReactElement };

export function useEventForm(initialDraft: EventDraft, isNew: boolean): EventFormState {
  const { engine } = useApp();
  const { requestBackgroundAccess, permissionDialog } = useBackgroundAccessPrompt();

  async function saveDraft(draft: EventDraft): Promise<EditResult> {
    const result = await engine.saveEvent(draft);
    if (isNew && result.status === 'saved') await requestBackgroundAccess(draft.id);
    return result;
  }

  const form = useDraftForm({ initialDraft, resolver: zodResolver(eventDraftSchema), saveDraft });

  // The list's switch and the loop guard can stop the event while this form has unsaved edits.
  const { resetField } = form;
  const { isEnabled } = initialDraft;
  useEffect(() => resetField('isEnabled', { defaultValue: isEnabled }), [resetField, isEnabled]);

  return { ...form, permissionDialog };
}
