import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { isNeededNow } from '@/pages/common/permission-needs';
import { PermissionList } from '@/pages/common/PermissionList';
import { usePermissionNeeds } from '@/pages/common/usePermissionNeeds';
import { formatSetupCounts } from '@/text/backup-text';

import type { ImportCandidate } from '../business/read-backup';
import { useAttentionItems } from '../business/useAttentionItems';
import { ActionCard } from '../components/ActionCard';
import { AttentionList } from '../components/AttentionList';

type ImportResultScreenProps = { candidate: ImportCandidate; onClose: () => void };

export function ImportResultScreen({ candidate, onClose }: ImportResultScreenProps): ReactElement {
  const { backup, origin } = candidate;
  const missingNeeds = usePermissionNeeds()?.filter(isNeededNow) ?? [];
  const items = useAttentionItems();
  return (
    <Screen
      title="Import / Export"
      // A footer button would take the second tap of a double tap on the preview's Import.
      actions={<Button label="Done" size="compact" onPress={onClose} />}
    >
      <ActionCard
        icon="checkmark-circle"
        title={origin === 'automatic' ? 'Backup restored' : 'Import complete'}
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
