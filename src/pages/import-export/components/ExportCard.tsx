import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useEngineState } from '@/hooks/useEngineState';
import { formatSetupCounts } from '@/text/backup-text';
import { spacing } from '@/theme';

import { useExport } from '../business/useExport';
import { ActionCard } from './ActionCard';

export function ExportCard(): ReactElement {
  const profileCount = useEngineState(({ data }) => data.profiles.length);
  const eventCount = useEngineState(({ data }) => data.events.length);
  const { saveExport, shareExport } = useExport();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const isEmpty = profileCount + eventCount === 0;

  function confirmSharing(): void {
    setIsWarningOpen(false);
    shareExport();
  }

  return (
    <ActionCard
      icon="push"
      title="Export"
      description={
        isEmpty
          ? 'Nothing to export yet. Create a profile first.'
          : `${formatSetupCounts(profileCount, eventCount)}, with your preferences.`
      }
    >
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button label="Export to a file" isDisabled={isEmpty} onPress={saveExport} />
        </View>
        <View style={styles.button}>
          <Button
            label="Share"
            icon="share-social"
            variant="secondary"
            isDisabled={isEmpty}
            onPress={() => setIsWarningOpen(true)}
          />
        </View>
      </View>
      <ConfirmDialog
        isOpen={isWarningOpen}
        title="Share your setup?"
        message="The file holds the places, network names and phone numbers that your profiles and events use. Anyone who gets it can read them."
        confirmLabel="Share file"
        onConfirm={confirmSharing}
        onCancel={() => setIsWarningOpen(false)}
      />
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
