import type { ReactElement } from 'react';
import partition from 'lodash/partition';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LoadingState } from '@/components/LoadingState';
import { SectionLabel } from '@/components/SectionLabel';
import { isNeededNow } from '@/pages/common/permission-needs';
import { PermissionList } from '@/pages/common/PermissionList';
import { ShizukuSetup } from '@/pages/common/ShizukuSetup';
import { usePermissionNeeds } from '@/pages/common/usePermissionNeeds';
import { formatNames } from '@/text/list-text';

export function PermissionSections(): ReactElement {
  const needs = usePermissionNeeds();
  if (!needs) return <LoadingState label="Checking permissions" />;

  const [[shizuku], androidNeeds] = partition(needs, ({ id }) => id === 'shizuku');
  const [usedNeeds, unusedNeeds] = partition(androidNeeds, ({ userNames }) => userNames.length > 0);
  const [missingNeeds, grantedNeeds] = partition(usedNeeds, isNeededNow);
  const shizukuUserNames = shizuku?.userNames ?? [];

  return (
    <>
      <PermissionList title="Permissions needed now" needs={missingNeeds} />
      <SectionLabel>Switch radios without a tap</SectionLabel>
      <Card>
        <AppText variant="rowTitle">Shizuku</AppText>
        <ShizukuSetup />
        {shizukuUserNames.length > 0 && (
          <AppText variant="secondary" tone="secondary">
            {`Radios are switched by ${formatNames(shizukuUserNames)}`}
          </AppText>
        )}
      </Card>
      <PermissionList title="Permissions in use" needs={grantedNeeds} />
      <PermissionList title="Permissions not needed yet" needs={unusedNeeds} />
    </>
  );
}
