import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';

import type { ImportCandidate } from '../business/read-backup';
import { ImportPreviewForm } from './ImportPreviewForm';

type ImportPreviewSheetProps = {
  /** The sheet is open while there is one. */
  candidate: ImportCandidate | undefined;
  onClose: () => void;
  onImported: (candidate: ImportCandidate) => void;
};

export function ImportPreviewSheet({
  candidate,
  onClose,
  onImported,
}: ImportPreviewSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={candidate !== undefined}
      onClose={onClose}
      title={candidate?.origin === 'automatic' ? 'Restore this backup?' : 'Import this file?'}
      subtitle={candidate?.label}
    >
      {candidate && (
        <ImportPreviewForm candidate={candidate} onImported={() => onImported(candidate)} />
      )}
    </Sheet>
  );
}
