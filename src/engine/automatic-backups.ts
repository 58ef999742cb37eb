import { isSameDay } from 'date-fns/isSameDay';

import type { AppData, Setup } from '@/domain/app-data';
import { serializeBackup } from '@/domain/backup/backup';
import type { BackupDirectory } from '@/ports/files';

const MAX_BACKUP_COUNT = 7;
const NAME_PATTERN = /^(\d+)-(beforeImport|daily)\.json$/;

export type AutomaticBackup = { name: string; createdMs: number; reason: 'beforeImport' | 'daily' };

function isEmptySetup({ profiles, events }: Setup): boolean {
  return profiles.length === 0 && events.length === 0;
}

/** Newest first. */
export async function listBackups(directory: BackupDirectory): Promise<AutomaticBackup[]> {
  const names = await directory.listNames();
  return [...names]
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, createdMs, reason] = NAME_PATTERN.exec(name) ?? [];
      if (!createdMs) return [];
      return [{ name, createdMs: Number(createdMs), reason: reason as AutomaticBackup['reason'] }];
    });
}

async function writeBackup(
  directory: BackupDirectory,
  data: AppData,
  name: string,
  isReplaced: (backup: AutomaticBackup) => boolean,
): Promise<void> {
  if (isEmptySetup(data)) return;
  const olderBackups = (await listBackups(directory)).filter((backup) => backup.name !== name);
  await directory.writeFile(name, serializeBackup(data));

  const replacedBackup = olderBackups.find(isReplaced);
  const keptBackups = olderBackups
    .filter((backup) => backup !== replacedBackup)
    .slice(0, MAX_BACKUP_COUNT - 1);
  for (const backup of olderBackups) {
    if (!keptBackups.includes(backup)) await directory.deleteFile(backup.name);
  }
}

export function writeImportBackup(
  directory: BackupDirectory,
  data: AppData,
  nowMs: number,
): Promise<void> {
  return writeBackup(directory, data, `${nowMs}-beforeImport.json`, () => false);
}

/** Keeps one backup for the day, as of its latest edit. */
export function writeDailyBackup(
  directory: BackupDirectory,
  previous: AppData,
  edited: AppData,
  nowMs: number,
): Promise<void> {
  // After a data loss the setup starts empty, and the day's backup is what can restore it.
  const isReplaced = ({ reason, createdMs }: AutomaticBackup): boolean =>
    !isEmptySetup(previous) && reason === 'daily' && isSameDay(createdMs, nowMs);
  return writeBackup(directory, edited, `${nowMs}-daily.json`, isReplaced);
}
