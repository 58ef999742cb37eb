import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { CardSection } from '@/components/CardSection';
import { LoadingState } from '@/components/LoadingState';
import { SectionLabel } from '@/components/SectionLabel';

import { useAutomaticBackups } from '../business/useAutomaticBackups';
import { AutomaticBackupRow, type RestoreHandler } from './AutomaticBackupRow';

export function AutomaticBackupList({ onRestore }: { onRestore: RestoreHandler }): ReactElement {
  const list = useAutomaticBackups();
  return (
    <>
      <SectionLabel>Automatic backups</SectionLabel>
      {list.status === 'loading' && <LoadingState />}
      {list.status === 'failed' && (
        <Banner
          tone="danger"
          message="Could not list the backups"
          actions={[{ label: 'Retry', onPress: list.retryLoading }]}
        />
      )}
      {list.status === 'loaded' && (
        <CardList>
          {list.backups.map((backup) => (
            <AutomaticBackupRow key={backup.name} backup={backup} onRestore={onRestore} />
          ))}
          <CardSection>
            {list.backups.length === 0 && <AppText variant="bodyStrong">No backups yet</AppText>}
            <AppText variant="secondary" tone="secondary">
              Attune makes one before each import and on each day that you edit something.
              Uninstalling deletes them, so export a file as well.
            </AppText>
          </CardSection>
        </CardList>
      )}
    </>
  );
}
