import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';

import { listPermissionNeeds, type PermissionNeed } from './permission-needs';

/** Null until the phone has reported its permissions. */
export function usePermissionNeeds(): PermissionNeed[] | null {
  const { permissions } = useApp().services;
  const data = useEngineState((state) => state.data);
  const capabilities = useEngineState((state) => state.capabilities);
  return capabilities && listPermissionNeeds(data, capabilities, permissions);
}
