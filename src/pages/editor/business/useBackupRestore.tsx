import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Backup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parse-backup';
import type { Engine } from '@/engine/engine-types';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { reportEditResult } from '@/pages/common/reportEditResult';
import { formatCount } from '@/text/list-text';
import { formatMoment } from '@/text/time-text';

type LatestBackup = { backup: Backup; createdMs: number };

type BackupRestore = {
  /** Undefined while there is no backup to restore. */
  askToRestore: (() => void) | undefined;
  restoreDialog: ReactElement | null;
};

/** Skips backups that cannot be read or parsed. */
async function readLatestBackup(engine: Engine): Promise<LatestBackup | null> {
  for (const { name, createdMs } of await engine.listAutomaticBackups().catch(() => [])) {
    const parsed = parseBackup(await engine.readAutomaticBackup(name).catch(() => ''));
    if (parsed.isValid) return { backup: parsed.backup, createdMs };
  }
  return null;
}

/** Reads the backups only while `isNeeded`. */
export function useBackupRestore(isNeeded: boolean): BackupRestore {
  const { engine, services } = useApp();
  const locale = useLocale();
  const [latest, setLatest] = useState<LatestBackup | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isNeeded) void readLatestBackup(engine).then(setLatest);
  }, [engine, isNeeded]);

  if (!isNeeded || !latest) return { askToRestore: undefined, restoreDialog: null };
  const { backup, createdMs } = latest;

  function restoreBackup(): void {
    setIsOpen(false);
    void engine.importBackup(backup, 'replace').then(reportEditResult);
  }

  const moment = formatMoment(createdMs, services.clock.getNowMs(), locale);
  const contents = `${formatCount(backup.profiles.length, 'profile')} and ${formatCount(backup.events.length, 'event')}`;
  const restoreDialog = (
    <ConfirmDialog
      isOpen={isOpen}
      title="Restore the latest backup?"
      message={`It was made ${moment} and holds ${contents}. They replace the profiles and events on this phone.`}
      confirmLabel="Restore"
      onConfirm={restoreBackup}
      onCancel={() => setIsOpen(false)}
    />
  );
  return { askToRestore: () => setIsOpen(true), restoreDialog };
}
