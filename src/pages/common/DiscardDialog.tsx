import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';

type DiscardDialogProps = { isOpen: boolean; onDiscard: () => void; onKeepEditing: () => void };

export function DiscardDialog({
  isOpen,
  onDiscard,
  onKeepEditing,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Discard changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
