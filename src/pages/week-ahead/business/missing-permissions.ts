import type { AppData } from '@/domain/app-data';
import { groupByKey, indexById } from '@/domain/collections';
import { listTriggersInUse } from '@/domain/evaluation/trigger-index';
import { flattenSettings, getSettingKeys } from '@/domain/settings/setting-values';
import type { AccessLookup } from '@/engine/access';
import { PERMISSION_IDS, type PermissionId, type PermissionStatuses } from '@/ports/permissions';

/** Without these, Android delays or pauses any event. */
export const BACKGROUND_PERMISSIONS: readonly PermissionId[] = ['batteryExemption', 'exactAlarms'];

/** `dependantNames` lists the events and profiles that need it; it is empty when all events do. */
export type MissingPermission = { id: PermissionId; dependantNames: string[] };

/** Shizuku is left out, because without it a setting is still applied, with one tap. */
export function listMissingPermissions(
  data: AppData,
  access: AccessLookup,
  statuses: PermissionStatuses,
): MissingPermission[] {
  const triggersInUse = listTriggersInUse(data);
  const triggerNeeds = triggersInUse.flatMap(({ type, eventId }) =>
    access.getTriggerAccess(type).missingPermissions.map((id) => {
      return { id, name: indexById(data.events).get(eventId)?.name ?? '' };
    }),
  );
  const settingNeeds = data.profiles.flatMap(({ name, settings }) =>
    getSettingKeys(flattenSettings(settings))
      .flatMap((key) => access.getSettingAccess(key).missingPermissions)
      .map((id) => ({ id, name })),
  );
  const needsById = groupByKey([...triggerNeeds, ...settingNeeds], ({ id }) => id);

  const isMissing = (id: PermissionId): boolean =>
    BACKGROUND_PERMISSIONS.includes(id)
      ? triggersInUse.length > 0 && statuses[id] === 'denied'
      : needsById.has(id) && id !== 'shizuku';
  return (
    PERMISSION_IDS.filter(isMissing)
      // Android offers background location only once location is granted.
      .filter((id) => id !== 'backgroundLocation' || !needsById.has('location'))
      .map((id) => ({
        id,
        dependantNames: [...new Set(needsById.get(id)?.map(({ name }) => name))],
      }))
  );
}
