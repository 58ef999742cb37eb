import uniqBy from 'lodash/uniqBy';

import type { CatalogItem, DeviceCatalogs } from '@/ports/device-catalogs';

import type { NamedItem, SettingsModule } from '../../../modules/attune-device/src/settings-module';
import { createStatusReader } from '../permissions/permission-status';

/** Sorts by name. An app with several launcher activities is listed once. */
function toCatalog(items: NamedItem[], fallbackName: string): CatalogItem[] {
  const collator = new Intl.Collator();
  return uniqBy(items, 'id')
    .map(({ id, name }) => ({ id, name: name?.trim() || fallbackName }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export function createDeviceCatalogs(native: SettingsModule): DeviceCatalogs {
  const getStatus = createStatusReader(native);

  return {
    listApps: async () => toCatalog(await native.listApps(), 'Unnamed app'),
    async listBluetoothDevices() {
      if ((await getStatus('bluetooth')) === 'denied') return [];
      return toCatalog(await native.listBluetoothDevices(), 'Unnamed device');
    },
    async listCalendars() {
      if ((await getStatus('calendar')) === 'denied') return [];
      return toCatalog(await native.listCalendars(), 'Unnamed calendar');
    },
    getSoundTitle: (uri) => native.getSoundTitle(uri),
    hasImage: (uri) => native.hasImage(uri),
  };
}
