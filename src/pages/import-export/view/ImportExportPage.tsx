import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useApp } from '@/hooks/useApp';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

import {
  type ImportCandidate,
  readAutomaticBackup,
  readPickedFile,
  type ReadResult,
} from '../business/read-backup';
import { ActionCard } from '../components/ActionCard';
import { AutomaticBackupList } from '../components/AutomaticBackupList';
import { ExportCard } from '../components/ExportCard';
import { ImportPreviewSheet } from '../components/ImportPreviewSheet';
import { ImportResultScreen } from './ImportResultScreen';

export function ImportExportPage(): ReactElement {
  const { engine, services } = useApp();
  const closeScreen = useCloseScreen();
  const [readState, setReadState] = useState<ReadResult | { status: 'reading' }>();
  const [importedCandidate, setImportedCandidate] = useState<ImportCandidate>();

  function startReading(readBackup: () => Promise<ReadResult>): void {
    if (readState?.status === 'reading') return;
    setReadState({ status: 'reading' });
    void readBackup().then(setReadState);
  }

  if (importedCandidate)
    return <ImportResultScreen candidate={importedCandidate} onClose={closeScreen} />;
  return (
    <Screen title="Import / Export" onBack={closeScreen}>
      <ExportCard />
      <ActionCard
        icon="download"
        title="Import"
        description="Preview a file, then merge or replace."
      >
        {readState?.status === 'failed' && (
          <Banner tone="danger" title={readState.title} message={readState.cause} />
        )}
        <Button
          label="Import from a file"
          variant="secondary"
          isBusy={readState?.status === 'reading'}
          onPress={() => startReading(() => readPickedFile(services.files))}
        />
      </ActionCard>
      <AutomaticBackupList
        onRestore={(name, label) => startReading(() => readAutomaticBackup(engine, name, label))}
      />
      <ImportPreviewSheet
        candidate={readState?.status === 'valid' ? readState.candidate : undefined}
        onClose={() => setReadState(undefined)}
        onImported={setImportedCandidate}
      />
    </Screen>
  );
}
