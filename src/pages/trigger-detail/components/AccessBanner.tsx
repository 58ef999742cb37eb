import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import type { TriggerType } from '@/domain/triggers/trigger';
import { useAccess } from '@/hooks/useAccess';
import { PERMISSION_TEXTS } from '@/text/permission-text';

import { getAccessProblem } from '../business/access-problem';
import { useGrantTriggerAccess } from '../business/useGrantTriggerAccess';

export function AccessBanner({ type }: { type: TriggerType }): ReactElement | null {
  const access = useAccess().getTriggerAccess(type);
  const grantAccess = useGrantTriggerAccess(type);
  const problem = getAccessProblem(access);
  if (problem === null) return null;

  const [permissionId] = access.missingPermissions;
  if (!permissionId) return <Banner title={problem} message="This trigger never matches here." />;
  return (
    <Banner
      title={problem}
      message={PERMISSION_TEXTS[permissionId].purpose}
      actions={[{ label: 'Grant', onPress: () => void grantAccess() }]}
    />
  );
}
