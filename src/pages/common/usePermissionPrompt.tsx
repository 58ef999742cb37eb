import { type ReactElement, useState } from 'react';
import uniq from 'lodash/uniq';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';
import type { PermissionId } from '@/ports/permissions';
import { formatPermissionPrompt } from '@/text/permission-text';

import { useGrantPermissions } from './useGrantPermissions';

type PermissionPrompt = {
  /** Gives the reason, then requests those of `ids` that are denied. Also resolves on refusal. */
  requestPermissions: (ids: readonly PermissionId[]) => Promise<void>;
  permissionDialog: ReactElement;
};

type OpenPrompt = { ids: PermissionId[]; resolve: (isAccepted: boolean) => void };

export function usePermissionPrompt(): PermissionPrompt {
  const { engine } = useApp();
  const grantPermissions = useGrantPermissions();
  const [prompt, setPrompt] = useState<OpenPrompt | null>(null);

  async function requestPermissions(requestedIds: readonly PermissionId[]): Promise<void> {
    const statuses = getState(engine.store).capabilities?.permissions;
    const ids = uniq(requestedIds).filter((id) => statuses?.[id] === 'denied');
    if (ids.length === 0) return;

    const isAccepted = await new Promise<boolean>((resolve) => setPrompt({ ids, resolve }));
    setPrompt(null);
    if (isAccepted) await grantPermissions(ids);
  }

  const permissionDialog = (
    <ConfirmDialog
      isOpen={prompt !== null}
      {...formatPermissionPrompt(prompt?.ids ?? [])}
      confirmLabel="Continue"
      cancelLabel="Not now"
      onConfirm={() => prompt?.resolve(true)}
      onCancel={() => prompt?.resolve(false)}
    />
  );

  return { requestPermissions, permissionDialog };
}
