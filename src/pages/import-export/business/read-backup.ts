import type { Backup } from '@/domain/backup/backup';
import {
  findFileSizeProblem,
  INVALID_BACKUP_MESSAGE,
  parseBackup,
} from '@/domain/backup/parse-backup';
import type { Engine } from '@/engine/engine-types';
import type { Files } from '@/ports/files';

/** A valid backup that awaits the owner's decision. */
export type ImportCandidate = { backup: Backup; origin: 'file' | 'automatic'; label: string };

export type ReadResult =
  | { status: 'valid'; candidate: ImportCandidate }
  | { status: 'failed'; title: string; cause: string }
  | { status: 'cancelled' };

function rejectFile(cause: string): ReadResult {
  return { status: 'failed', title: INVALID_BACKUP_MESSAGE, cause };
}

function parseCandidate(
  text: string,
  origin: ImportCandidate['origin'],
  label: string,
): ReadResult {
  const parsed = parseBackup(text);
  if (!parsed.isValid) return rejectFile(parsed.cause);
  return { status: 'valid', candidate: { backup: parsed.backup, origin, label } };
}

export async function readPickedFile(files: Files): Promise<ReadResult> {
  try {
    const file = await files.pickFile();
    if (!file) return { status: 'cancelled' };
    const sizeProblem = findFileSizeProblem(file.sizeBytes);
    if (sizeProblem) return rejectFile(sizeProblem);
    return parseCandidate(await file.readText(), 'file', file.name);
  } catch {
    const cause = 'If it is in the cloud, download it to this phone and try again';
    return { status: 'failed', title: 'Could not read the file', cause };
  }
}

export async function readAutomaticBackup(
  engine: Engine,
  name: string,
  label: string,
): Promise<ReadResult> {
  try {
    return parseCandidate(await engine.readAutomaticBackup(name), 'automatic', label);
  } catch {
    return { status: 'failed', title: 'Could not read the backup', cause: 'Try another one' };
  }
}
