import get from 'lodash/get';
import lowerCase from 'lodash/lowerCase';
import lowerFirst from 'lodash/lowerFirst';
import * as z from 'zod';

import { EMPTY_APP_DATA } from '../app-data';
import { findSetupProblem } from '../setup-validation';
import { getBackupSetup } from './apply-backup';
import { type Backup, BACKUP_SCHEMA_VERSION, backupSchema } from './backup';

export const INVALID_BACKUP_MESSAGE = 'File is not a valid profile export';

const MAX_FILE_SIZE_MB = 5;
const ITEM_LABELS: Record<string, string> = {
  profiles: 'Profile',
  events: 'Event',
  triggers: 'Trigger',
};

/** `cause` is the second line of the message, in the owner's words. */
export type ParsedBackup = { isValid: true; backup: Backup } | { isValid: false; cause: string };

const versionSchema = z.object({ schemaVersion: z.number().int().min(1) });

/** Returns the cause for which a file of `sizeBytes` is refused before it is read, or null. */
export function findFileSizeProblem(sizeBytes: number): string | null {
  const isTooLarge = sizeBytes > MAX_FILE_SIZE_MB * 1024 * 1024;
  return isTooLarge ? `The file is larger than ${MAX_FILE_SIZE_MB} MB` : null;
}

function describeFirstIssue(error: z.ZodError, json: unknown): string {
  const { path, message } = error.issues[0] ?? { path: [], message: error.message };
  const [collection, index, ...fieldPath] = path.map(String);
  const label = ITEM_LABELS[collection ?? ''];
  const problem = get(json, path) === undefined ? 'missing' : lowerFirst(message);
  if (!label || index === undefined) return `${lowerCase(path.map(String).join(' '))}: ${problem}`;

  const name: unknown = get(json, [...path.slice(0, 2), 'name']);
  const itemName = typeof name === 'string' && name ? `“${name.slice(0, 60)}”` : Number(index) + 1;
  const field = lowerCase(fieldPath.filter((key) => key !== 'params').join(' '));
  return `${label} ${itemName}${field && `, ${field}`}: ${problem}`.slice(0, 300);
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** Accepts the file whole or names the first cause for which it is rejected. */
export function parseBackup(text: string): ParsedBackup {
  const rejectFile = (cause: string): ParsedBackup => ({ isValid: false, cause });

  const sizeProblem = findFileSizeProblem(text.length);
  if (sizeProblem) return rejectFile(sizeProblem);
  if (text.trim() === '') return rejectFile('The file is empty');

  const json = parseJson(text);
  if (json === undefined) return rejectFile('The file is cut off, or is not JSON saved as UTF-8');
  // A decoder puts U+FFFD where it meets bytes of another encoding, which would garble names.
  if (text.includes('\uFFFD')) return rejectFile('The file was not saved as UTF-8');

  const version = versionSchema.safeParse(json);
  if (!version.success) return rejectFile('The file was not exported by Attune');
  if (version.data.schemaVersion > BACKUP_SCHEMA_VERSION) {
    return rejectFile('The file is from a newer version of Attune. Update the app first');
  }

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) return rejectFile(describeFirstIssue(error, json));

  const setupProblem = findSetupProblem(getBackupSetup(backup, EMPTY_APP_DATA, 0));
  return setupProblem ? rejectFile(setupProblem) : { isValid: true, backup };
}
