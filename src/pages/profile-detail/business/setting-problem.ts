import { isDeviceWrite } from '@/domain/settings/setting-edits';
import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';
import type { Access } from '@/engine/access';
import type { PermissionId } from '@/ports/permissions';

export type SettingProblem =
  | { reason: 'unsupported' }
  | { reason: 'denied'; permissionIds: PermissionId[] }
  | { reason: 'requiresUserAction'; isSolvedByShizuku: boolean };

/** Why this phone would not apply `value` by itself. An unset value needs no permission. */
export function getSettingProblem(
  key: SettingKey,
  value: SettingValue | undefined,
  { support, missingPermissions }: Access,
): SettingProblem | null {
  if (support === 'unsupported') return { reason: support };

  const isWritten = value !== undefined && isDeviceWrite({ key, value });
  if (!isWritten || support === 'ok') return null;
  if (support === 'denied') {
    return { reason: support, permissionIds: missingPermissions.filter((id) => id !== 'shizuku') };
  }
  return { reason: support, isSolvedByShizuku: missingPermissions.includes('shizuku') };
}
