import type { Access } from '@/engine/access';
import { formatMissingAccess } from '@/text/permission-text';
import { SKIP_REASON_LABELS } from '@/text/setting-text';

/** Why a trigger cannot match on this phone, or null. It names the next permission to grant. */
export function getAccessProblem({ support, missingPermissions }: Access): string | null {
  if (support === 'ok') return null;
  if (support === 'unsupported') return SKIP_REASON_LABELS.unsupported;
  if (missingPermissions.length === 0) return 'Android denies access to it';
  return formatMissingAccess(missingPermissions.slice(0, 1));
}
