import { lightFormat } from 'date-fns/lightFormat';

import { showError, showMessage } from '@/components/toast';
import { serializeBackup } from '@/domain/backup/backup';
import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';

type ExportActions = { saveExport: () => void; shareExport: () => void };

export function useExport(): ExportActions {
  const { engine, services } = useApp();
  const { clock, files } = services;

  // Some file systems and document providers refuse a colon.
  const createName = (): string =>
    `attune-${lightFormat(clock.getNowMs(), 'yyyy-MM-dd-HHmm')}.json`;
  const createText = (): string => serializeBackup(getState(engine.store).data);

  return {
    saveExport() {
      files.saveFile(createName(), createText()).then(
        (isSaved) => isSaved && showMessage('Export saved'),
        () => showError('Could not write the file. Try another folder.'),
      );
    },
    shareExport() {
      files
        .shareFile(createName(), createText())
        .catch(() => showError('Could not share the file'));
    },
  };
}
