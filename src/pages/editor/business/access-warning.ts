import uniq from 'lodash/uniq';

import type { Access } from '@/engine/access';
import { formatNames } from '@/text/list-text';
import { PERMISSION_TEXTS } from '@/text/permission-text';
import { SKIP_REASON_LABELS } from '@/text/setting-text';

export function isBlocked({ support }: Access): boolean {
  return support === 'denied' || support === 'unsupported';
}

/** The label of a row's warning badge, or null when none of `accesses` is blocked. */
export function getAccessWarning(accesses: readonly Access[]): string | null {
  const deniedAccesses = accesses.filter(({ support }) => support === 'denied');
  if (deniedAccesses.length === 0) {
    return accesses.some(isBlocked) ? SKIP_REASON_LABELS.unsupported : null;
  }
  const accessNames = deniedAccesses
    .flatMap(({ missingPermissions }) => missingPermissions)
    .map((id) => PERMISSION_TEXTS[id].accessName);
  return `Needs ${formatNames(uniq(accessNames)) || 'a permission'}`;
}
