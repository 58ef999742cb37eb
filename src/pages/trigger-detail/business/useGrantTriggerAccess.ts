import type { TriggerType } from '@/domain/triggers/trigger';
import { useAccess } from '@/hooks/useAccess';
import { useGrantPermissions } from '@/pages/common/useGrantPermissions';

/** Requests the permissions that `type` lacks. The form's access banner gives the reason. */
export function useGrantTriggerAccess(type: TriggerType): () => Promise<void> {
  const { missingPermissions } = useAccess().getTriggerAccess(type);
  const grantPermissions = useGrantPermissions();
  return async () => {
    if (missingPermissions.length > 0) await grantPermissions(missingPermissions);
  };
}
