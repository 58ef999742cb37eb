import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showError } from '@/components/toast';
import { getState, type StorageProblem } from '@/engine/store';
import { useApp } from '@/hooks/useApp';
import { SAVE_FAILED_MESSAGE } from '@/pages/common/getEditError';

import { useBackupRestore } from '../business/useBackupRestore';

const TEXTS: Record<StorageProblem, { title: string; message: string }> = {
  writeFailed: {
    title: SAVE_FAILED_MESSAGE,
    message:
      'Nothing is lost yet, but your latest changes last only until Attune closes. Free up some storage, then retry.',
  },
  readFailed: {
    title: 'Could not read your profiles',
    message:
      'Nothing was lost: they are still on this phone. Events do not run, and changes are not saved, until Attune can read them.',
  },
  newerVersion: {
    title: 'Update Attune to see your profiles',
    message:
      'A newer version saved them. Nothing was lost, and this version leaves them untouched, so changes made here are not saved.',
  },
  corruptSetup: {
    title: 'Your saved profiles are damaged',
    message: 'Nothing was deleted: Attune put a copy aside and started with empty lists.',
  },
  corruptState: {
    title: 'Some saved data was damaged',
    message:
      'No profile or event was lost. The history, app settings or active profile may have been reset.',
  },
};

export function StorageBanner({ problem }: { problem: StorageProblem }): ReactElement {
  const { engine } = useApp();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isSetupMissing = problem === 'readFailed' || problem === 'corruptSetup';
  const { askToRestore, restoreDialog } = useBackupRestore(isSetupMissing);

  async function retryStorage(): Promise<void> {
    await engine.retryStorage();
    if (getState(engine.store).storageProblem === problem) showError('That did not work yet');
  }

  function discardCorruptData(): void {
    setIsDiscardOpen(false);
    void engine.discardCorruptData();
  }

  const actions = compact([
    (isSetupMissing || problem === 'writeFailed') && {
      label: 'Retry',
      onPress: () => void retryStorage(),
    },
    askToRestore && { label: 'Restore backup', onPress: askToRestore },
    problem === 'corruptSetup' && { label: 'Start again', onPress: () => setIsDiscardOpen(true) },
    problem === 'corruptState' && { label: 'Dismiss', onPress: discardCorruptData },
  ]);

  return (
    <>
      <Banner
        tone={problem === 'corruptState' ? 'warning' : 'danger'}
        {...TEXTS[problem]}
        actions={actions}
      />
      {restoreDialog}
      <ConfirmDialog
        isOpen={isDiscardOpen}
        title="Start again?"
        message="Attune stops trying to read the damaged profiles and events. Automatic backups stay in Import / Export."
        confirmLabel="Start again"
        isDestructive
        onConfirm={discardCorruptData}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </>
  );
}
