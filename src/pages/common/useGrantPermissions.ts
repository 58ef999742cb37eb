import { showError } from '@/components/toast';
import { useApp } from '@/hooks/useApp';
import type { PermissionId, Permissions } from '@/ports/permissions';

async function requestInOrder(permissions: Permissions, ids: PermissionId[]): Promise<void> {
  for (const id of ids) {
    // Requesting background location would repeat a location prompt that was just declined.
    const isLocationDeclined =
      id === 'backgroundLocation' &&
      ids.includes('location') &&
      (await permissions.getStatuses()).location === 'denied';
    if (!isLocationDeclined) await permissions.requestPermission(id);
  }
}

/** Opens Android's prompts directly, for a screen that already shows the reason. */
export function useGrantPermissions(): (ids: PermissionId[]) => Promise<void> {
  const { engine, services } = useApp();
  return async (ids) => {
    await requestInOrder(services.permissions, ids).catch(() =>
      showError('Could not open the permission screen'),
    );
    await engine.runCheck();
  };
}
