import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showMessage } from '@/components/toast';
import { indexById } from '@/domain/collections';
import { isInProgress } from '@/domain/events/event';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';

import { reportEditResult } from './reportEditResult';

type EventMenuProps = {
  eventId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called on confirmation, so that a detail screen closes before its event disappears. */
  onDeleted?: () => void;
};

/** Must stay mounted after `onClose`, because its dialog opens when the sheet closes. */
export function EventMenu({
  eventId,
  isOpen,
  onClose,
  onDeleted,
}: EventMenuProps): ReactElement | null {
  const { engine } = useApp();
  const event = useEngineState(({ data }) => indexById(data.events).get(eventId));
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  if (!event) return null;

  async function duplicateEvent(): Promise<void> {
    const result = await engine.duplicateEvent(eventId);
    if (result.status === 'saved') showMessage('Event duplicated. The copy is not enabled yet.');
    else reportEditResult(result);
  }

  function deleteEvent(): void {
    setIsDeleteOpen(false);
    onDeleted?.();
    void engine.deleteEvent(eventId).then(reportEditResult);
  }

  const actions: SheetAction[] = [
    { icon: 'copy', label: 'Duplicate', onPress: () => void duplicateEvent() },
    { icon: 'trash', label: 'Delete', isDestructive: true, onPress: () => setIsDeleteOpen(true) },
  ];

  return (
    <>
      <ActionSheet isOpen={isOpen} onClose={onClose} title={event.name} actions={actions} />
      <ConfirmDialog
        isOpen={isDeleteOpen}
        title={`Delete “${event.name}”?`}
        message={`${isInProgress(event) ? 'The event ends now. ' : ''}Its triggers are deleted with it, and its profiles stay.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteEvent}
        onCancel={() => setIsDeleteOpen(false)}
      />
    </>
  );
}
