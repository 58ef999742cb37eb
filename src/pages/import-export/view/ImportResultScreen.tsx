import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import type { Backup } from '@/domain/backup/backup';
import { isNeededNow } from '@/pages/common/permission-needs';
import { PermissionList } from '@/pages/common/PermissionList';
import { usePermissionNeeds } from '@/pages/common/usePermissionNeeds';
import { formatSetupCounts } from '@/text/backup-text';

import { useAttentionItems } from '../business/useAttentionItems';
import { ActionCard } from '../components/ActionCard';
import { AttentionList } from '../components/AttentionList';

type ImportResultScreenProps = { backup: Backup; onClose: () => void };

export function ImportResultScreen({ backup, onClose }: ImportResultScreenProps): ReactElement {
  const missingNeeds = usePermissionNeeds()?.filter(isNeededNow) ?? [];
  const items = useAttentionItems();
  return (
    <Screen
      title="Import and export"
      onBack={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ActionCard
        icon="checkmark-circle"
        title="Import complete"
        description={formatSetupCounts(backup.profiles.length, backup.events.length)}
      />
      <PermissionList title="Permissions needed now" needs={missingNeeds} />
      {items === undefined && <LoadingState label="Checking this phone" />}
      {items && items.length > 0 && <AttentionList items={items} />}
      {items?.length === 0 && missingNeeds.length === 0 && (
        <EmptyState
          icon="sparkles"
          title="Nothing needs attention"
          description="This phone has everything that your profiles and events use."
        />
      )}
    </Screen>
  );
}
