import type { EditResult } from '@/engine/engine-types';

export const SAVE_FAILED_MESSAGE = 'Could not save';

/** Returns the owner's message for a failed edit, or undefined when it was saved. */
export function getEditError(result: EditResult): string | undefined {
  if (result.status === 'saved') return undefined;
  return result.status === 'rejected' ? result.message : SAVE_FAILED_MESSAGE;
}
