import uniqBy from 'lodash/uniqBy';

import type { CatalogItem, DeviceCatalogs } from '@/ports/device-catalogs';
import type { PermissionId } from '@/ports/permissions';

import type { NamedItem, SettingsModule } from '../../../modules/attune-device/src/settings-module';
import { getPermissionStatus } from '../permissions/permission-status';

/** Sorts by name. An app with several launcher activities is listed once. */
function toCatalog(items: NamedItem[], fallbackName: string): CatalogItem[] {
  const collator = new Intl.Collator();
  return uniqBy(items, 'id')
    .map(({ id, name }) => ({ id, name: name?.trim() || fallbackName }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export function createDeviceCatalogs(native: SettingsModule): DeviceCatalogs {
  const deviceInfo = native.getDeviceInfo();
  const isDenied = async (id: PermissionId): Promise<boolean> =>
    (await getPermissionStatus(native, deviceInfo, id)) === 'denied';

  return {
    listApps: async () => toCatalog(await native.listApps(), 'Unnamed app'),
    async listBluetoothDevices() {
      if (await isDenied('bluetooth')) return [];
      return toCatalog(await native.listBluetoothDevices(), 'Unnamed device');
    },
    async listCalendars() {
      if (await isDenied('calendar')) return [];
      return toCatalog(await native.listCalendars(), 'Unnamed calendar');
    },
    getSoundTitle: (uri) => native.getSoundTitle(uri),
    hasImage: (uri) => native.hasImage(uri),
  };
}
