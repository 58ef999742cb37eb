import type { SettingKey } from '@/domain/settings/setting-values';
import type { TriggerType } from '@/domain/triggers/trigger';
import type { SettingSupport } from '@/ports/device-settings';
import type { PermissionId, Permissions } from '@/ports/permissions';

import type { Capabilities } from './capabilities';

/** Whether a setting or a trigger works on this phone, and which permissions it still lacks. */
export type Access = { support: SettingSupport; missingPermissions: PermissionId[] };

export type AccessLookup = {
  getSettingAccess: (key: SettingKey) => Access;
  getTriggerAccess: (type: TriggerType) => Access;
};

/** Everything counts as allowed until `capabilities` is known, so that no warning flashes. */
export function createAccessLookup(
  capabilities: Capabilities | null,
  permissions: Permissions,
): AccessLookup {
  function createAccess(support: SettingSupport | undefined, ids: PermissionId[]): Access {
    const isGrantable = support === 'denied' || support === 'requiresUserAction';
    return {
      support: support ?? 'ok',
      missingPermissions: ids.filter(
        (id) => isGrantable && capabilities?.permissions[id] === 'denied',
      ),
    };
  }

  return {
    getSettingAccess: (key) =>
      createAccess(capabilities?.settings[key], permissions.listSettingPermissions(key)),
    getTriggerAccess: (type) =>
      createAccess(
        type === 'time' ? 'ok' : capabilities?.sources[type],
        permissions.listTriggerPermissions(type),
      ),
  };
}
