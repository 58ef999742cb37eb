import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import type { Option } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ImportMode } from '@/domain/backup/backup';
import { formatSetupCounts } from '@/text/backup-text';

import type { ImportCandidate } from '../business/read-backup';
import { useImportPreview } from '../business/useImportPreview';
import { ChangeCountsRow } from './ChangeCountsRow';

const MODE_OPTIONS: Option<ImportMode>[] = [
  { value: 'merge', label: 'Merge' },
  { value: 'replace', label: 'Replace' },
];

const MODE_DESCRIPTIONS: Record<ImportMode, string> = {
  merge:
    'Adds what is new and updates what is in both. The rest stays, and so do your preferences.',
  replace: 'Your profiles, events and preferences become exactly these. The rest is removed.',
};

type ImportPreviewFormProps = { candidate: ImportCandidate; onImported: () => void };

export function ImportPreviewForm({ candidate, onImported }: ImportPreviewFormProps): ReactElement {
  const { mode, setMode, preview, importBackup, isImporting, error } = useImportPreview(
    candidate,
    onImported,
  );
  const { profiles, events } = candidate.backup;
  const isRemoving = preview.profiles.removedCount + preview.events.removedCount > 0;
  const isUpdating = preview.profiles.updatedCount + preview.events.updatedCount > 0;

  return (
    <>
      <AppText variant="rowTitle">{formatSetupCounts(profiles.length, events.length)}</AppText>
      <SegmentedControl
        label="How to import"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <AppText tone="secondary">{MODE_DESCRIPTIONS[mode]}</AppText>
      <CardList>
        <ChangeCountsRow label="Profiles" counts={preview.profiles} />
        <ChangeCountsRow label="Events" counts={preview.events} />
      </CardList>
      {(isRemoving || isUpdating) && (
        <AppText variant="secondary" tone="secondary">
          What you have now is backed up first, so you can go back.
        </AppText>
      )}
      {error !== undefined && <Banner tone="danger" message={error} />}
      <Button
        label={candidate.origin === 'automatic' ? 'Restore' : 'Import'}
        variant={isRemoving ? 'danger' : 'primary'}
        isBusy={isImporting}
        onPress={() => void importBackup()}
      />
    </>
  );
}
