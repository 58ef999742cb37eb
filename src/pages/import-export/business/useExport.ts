import { lightFormat } from 'date-fns/lightFormat';

import { showMessage } from '@/components/toast';
import { serializeBackup } from '@/domain/backup/backup';
import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';
import { useSystemDialog } from '@/pages/common/useSystemDialog';

type ExportActions = { saveExport: () => void; shareExport: () => void };

export function useExport(): ExportActions {
  const { engine, services } = useApp();
  const { clock, files } = services;

  // Some file systems and document providers refuse a colon.
  const createName = (): string =>
    `attune-${lightFormat(clock.getNowMs(), 'yyyy-MM-dd-HHmm')}.json`;
  const createText = (): string => serializeBackup(getState(engine.store).data);

  const saveExport = useSystemDialog(async () => {
    if (await files.saveFile(createName(), createText())) showMessage('Export saved');
  }, 'Could not write the file. Try another folder.');
  const shareExport = useSystemDialog(
    () => files.shareFile(createName(), createText()),
    'Could not share the file',
  );

  return { saveExport, shareExport };
}
