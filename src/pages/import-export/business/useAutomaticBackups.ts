import { useEffect, useState } from 'react';

import type { AutomaticBackup } from '@/engine/automatic-backups';
import { useApp } from '@/hooks/useApp';

type BackupListState =
  | { status: 'loading' }
  | { status: 'failed'; retryLoading: () => void }
  | { status: 'loaded'; backups: AutomaticBackup[] };

export function useAutomaticBackups(): BackupListState {
  const { engine } = useApp();
  const [state, setState] = useState<BackupListState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    engine.listAutomaticBackups().then(
      (backups) => setState({ status: 'loaded', backups }),
      () => setState({ status: 'failed', retryLoading: () => setState({ status: 'loading' }) }),
    );
  }, [engine, isLoading]);

  return state;
}
