import { showError } from '@/components/toast';
import type { EditResult } from '@/engine/engine-types';

/** Shows a failed edit as a toast. */
export function reportEditResult(result: EditResult): void {
  if (result.status === 'notStored') showError('Could not save');
  if (result.status === 'rejected') showError(result.message);
}
