import { useState } from 'react';

import { type ImportPreview, previewImport } from '@/domain/backup/apply-backup';
import type { ImportMode } from '@/domain/backup/backup';
import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';
import { getEditError } from '@/pages/common/getEditError';

import type { ImportCandidate } from './read-backup';

type ImportPreviewState = {
  mode: ImportMode;
  setMode: (mode: ImportMode) => void;
  preview: ImportPreview;
  importBackup: () => Promise<void>;
  isImporting: boolean;
  error: string | undefined;
};

export function useImportPreview(
  { backup, origin }: ImportCandidate,
  onImported: () => void,
): ImportPreviewState {
  const { engine, services } = useApp();
  // A snapshot, so that the counts do not drop to zero while the import is being stored.
  const [snapshot] = useState(() => ({
    data: getState(engine.store).data,
    nowMs: services.clock.getNowMs(),
  }));
  const [mode, setMode] = useState<ImportMode>(origin === 'automatic' ? 'replace' : 'merge');
  const [isImporting, setIsImporting] = useState(false);
  const [error, setError] = useState<string>();

  async function importBackup(): Promise<void> {
    setIsImporting(true);
    setError(undefined);
    const result = await engine.importBackup(backup, mode);
    setIsImporting(false);
    setError(getEditError(result));
    if (result.status === 'saved') onImported();
  }

  const preview = previewImport(snapshot.data, backup, mode, snapshot.nowMs);
  return { mode, setMode, preview, importBackup, isImporting, error };
}
