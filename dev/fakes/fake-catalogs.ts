import type { DeviceCatalogs } from '@/ports/device-catalogs';

import { isGranted } from './fake-permissions';
import type { PhoneStore } from './phone-state';

export function createFakeCatalogs({ getState }: PhoneStore): DeviceCatalogs {
  return {
    listApps: () => Promise.resolve(getState().catalogs.apps),
    listBluetoothDevices: () =>
      Promise.resolve(
        isGranted(getState(), 'bluetooth') ? getState().catalogs.bluetoothDevices : [],
      ),
    listCalendars: () =>
      Promise.resolve(isGranted(getState(), 'calendar') ? getState().catalogs.calendars : []),
    getSoundTitle: (uri) =>
      Promise.resolve(getState().catalogs.sounds.find(({ id }) => id === uri)?.name ?? null),
    hasImage: (uri) => Promise.resolve(getState().catalogs.images.some(({ id }) => id === uri)),
  };
}
