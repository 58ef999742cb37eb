import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { AutomaticBackup } from '@/engine/automatic-backups';
import { useLocale } from '@/hooks/useLocale';
import { useTodayMs } from '@/hooks/useTodayMs';
import { formatDay, formatTime } from '@/text/time-text';

const REASON_LABELS: Record<AutomaticBackup['reason'], string> = {
  beforeImport: 'Before an import',
  daily: 'After your edits',
};

/** `label` is the backup's day and time. */
export type RestoreHandler = (name: string, label: string) => void;

type AutomaticBackupRowProps = { backup: AutomaticBackup; onRestore: RestoreHandler };

export function AutomaticBackupRow({ backup, onRestore }: AutomaticBackupRowProps): ReactElement {
  const locale = useLocale();
  const todayMs = useTodayMs();
  const { name, createdMs, reason } = backup;
  const label = `${formatDay(createdMs, todayMs, locale)}, ${formatTime(createdMs, locale)}`;
  return (
    <ListRow
      leading={<IconTile icon="time" tone="secondary" />}
      title={label}
      subtitle={REASON_LABELS[reason]}
      trailing={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${label}, ${REASON_LABELS[reason]}`}
          variant="secondary"
          size="compact"
          onPress={() => onRestore(name, label)}
        />
      }
    />
  );
}
