import { showError } from '@/components/toast';
import type { EditResult } from '@/engine/engine-types';

import { getEditError } from './getEditError';

/** Shows a failed edit as a toast. */
export function reportEditResult(result: EditResult): void {
  const error = getEditError(result);
  if (error !== undefined) showError(error);
}
