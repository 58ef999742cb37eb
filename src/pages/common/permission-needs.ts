import uniq from 'lodash/uniq';

import type { AppData } from '@/domain/app-data';
import { listUsages, type Usage } from '@/domain/setup-usage';
import type { Capabilities } from '@/engine/capabilities';
import {
  PERMISSION_IDS,
  type PermissionId,
  type Permissions,
  type PermissionStatus,
} from '@/ports/permissions';

export type PermissionNeed = {
  id: PermissionId;
  status: PermissionStatus;
  /** The profiles and events that need the permission, by name. */
  userNames: string[];
};

const EVENT_PERMISSION_IDS: PermissionId[] = ['batteryExemption', 'exactAlarms'];

function listNeededIds(
  { settingKeys, triggerTypes }: Usage,
  { settings, sources }: Capabilities,
  permissions: Permissions,
): PermissionId[] {
  const supportedKeys = settingKeys.filter((key) => settings[key] !== 'unsupported');
  const supportedTypes = triggerTypes.filter(
    (type) => type === 'time' || sources[type] !== 'unsupported',
  );
  const ids = [
    ...supportedKeys.flatMap((key) => permissions.listSettingPermissions(key)),
    ...supportedTypes.flatMap((type) => permissions.listTriggerPermissions(type)),
  ];
  if (supportedTypes.length > 0) ids.push(...EVENT_PERMISSION_IDS);
  // The request for a tap arrives as a notification.
  if (settingKeys.some((key) => settings[key] === 'requiresUserAction')) ids.push('notifications');
  return uniq(ids);
}

/** Lists every permission that this phone has, with what needs it. A stopped event needs none. */
export function listPermissionNeeds(
  data: AppData,
  capabilities: Capabilities,
  permissions: Permissions,
): PermissionNeed[] {
  const users = listUsages(data)
    .filter(({ isEnabled }) => isEnabled)
    .map((usage) => ({ name: usage.name, ids: listNeededIds(usage, capabilities, permissions) }));
  if (data.appSettings.statusBarNotif) {
    users.unshift({ name: 'the status bar notification', ids: ['notifications'] });
  }

  return PERMISSION_IDS.map((id) => ({
    id,
    status: capabilities.permissions[id],
    userNames: users.filter(({ ids }) => ids.includes(id)).map(({ name }) => name),
  })).filter(({ status }) => status !== 'notApplicable');
}

export function isNeededNow({ status, userNames }: PermissionNeed): boolean {
  return status === 'denied' && userNames.length > 0;
}
