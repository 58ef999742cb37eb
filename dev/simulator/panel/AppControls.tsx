import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { createBackup } from '@/domain/backup/backup';
import { reportEditResult } from '@/pages/common/reportEditResult';

import { createSeedData } from '../../fakes/seed-data';
import { SAMPLE_SEED } from '../../sample-data';
import { WrapRow } from '../components/WrapRow';
import { usePhone } from '../phone-context';

export function AppControls({ onRestart }: { onRestart: () => void }): ReactElement {
  const phone = usePhone();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function addSampleData(): void {
    void phone.engine
      .importBackup(createBackup(createSeedData(SAMPLE_SEED)), 'merge')
      .then(reportEditResult);
  }

  function restartApp(): void {
    phone.updateState({ isWindowInFront: true });
    onRestart();
  }

  async function resetPhone(): Promise<void> {
    // With the clock stopped, no alarm writes to storage between the clearing and the restart.
    phone.clock.setRunning(false);
    await phone.engine.waitUntilIdle();
    await AsyncStorage.clear();
    onRestart();
  }

  return (
    <WrapRow>
      <Chip label="Add sample data" icon="sparkles" onPress={addSampleData} />
      <Chip label="Restart app" icon="reload" onPress={restartApp} />
      <Chip label="Reset" icon="trash" onPress={() => setIsConfirmingReset(true)} />
      <ConfirmDialog
        isOpen={isConfirmingReset}
        title="Reset the simulated phone?"
        message="This erases its profiles, events, files and settings."
        confirmLabel="Erase"
        isDestructive
        onConfirm={() => void resetPhone()}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </WrapRow>
  );
}
