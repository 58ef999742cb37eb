import type { ReactElement } from 'react';

import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';
import type { PermissionId } from '@/ports/permissions';

import { usePermissionPrompt } from './usePermissionPrompt';

const BACKGROUND_PERMISSIONS: PermissionId[] = ['notifications', 'batteryExemption', 'exactAlarms'];

type BackgroundAccessPrompt = {
  /** Asks only when the newly saved `eventId` is the first event. Also resolves on refusal. */
  requestBackgroundAccess: (eventId: string) => Promise<void>;
  permissionDialog: ReactElement;
};

export function useBackgroundAccessPrompt(): BackgroundAccessPrompt {
  const { engine } = useApp();
  const { requestPermissions, permissionDialog } = usePermissionPrompt();

  async function requestBackgroundAccess(eventId: string): Promise<void> {
    const isFirstEvent = getState(engine.store).data.events.every(({ id }) => id === eventId);
    if (isFirstEvent) await requestPermissions(BACKGROUND_PERMISSIONS);
  }

  return { requestBackgroundAccess, permissionDialog };
}
