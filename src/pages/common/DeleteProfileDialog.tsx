import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Profile } from '@/domain/profiles/profile';
import { useEngineState } from '@/hooks/useEngineState';
import { listDeleteConsequences } from '@/text/delete-text';

const MAX_ITEM_COUNT = 50;

type DeleteProfileDialogProps = { profile: Profile; onConfirm: () => void; onCancel: () => void };

export function DeleteProfileDialog({
  profile,
  ...handlers
}: DeleteProfileDialogProps): ReactElement {
  const data = useEngineState((state) => state.data);
  const consequences = listDeleteConsequences(data, profile.id);
  const hiddenCount = consequences.length - MAX_ITEM_COUNT;
  return (
    <ConfirmDialog
      isOpen
      title={`Delete “${profile.name}”?`}
      message={
        consequences.length > 0
          ? 'This profile is in use. If you delete it:'
          : 'Your phone keeps its present settings. You cannot undo this.'
      }
      items={
        hiddenCount > 0
          ? [...consequences.slice(0, MAX_ITEM_COUNT), `And ${hiddenCount} more`]
          : consequences
      }
      confirmLabel="Delete"
      isDestructive
      {...handlers}
    />
  );
}
