import { createDeviceCatalogs } from '@/platform/catalogs/device-catalogs';

import type { NamedItem } from '../../../modules/attune-device/src/settings-module';
import { createFakeSettingsModule, type PhoneOptions } from '../settings/fake-settings-module';

function createTestCatalogs(items: NamedItem[], options?: PhoneOptions) {
  const listItems = () => Promise.resolve(items);
  return createDeviceCatalogs({
    ...createFakeSettingsModule(options).native,
    listApps: listItems,
    listBluetoothDevices: listItems,
    listCalendars: listItems,
  });
}

test('items are sorted by name whatever its case', async () => {
  const catalogs = createTestCatalogs([
    { id: 'com.example.maps', name: 'Maps' },
    { id: 'com.example.books', name: 'eBooks' },
  ]);

  expect((await catalogs.listApps()).map(({ name }) => name)).toEqual(['eBooks', 'Maps']);
});

test('an app with two launcher activities is listed once', async () => {
  const catalogs = createTestCatalogs([
    { id: 'com.example.maps', name: 'Maps' },
    { id: 'com.example.maps', name: 'Navigation' },
  ]);

  expect(await catalogs.listApps()).toEqual([{ id: 'com.example.maps', name: 'Maps' }]);
});

test('a device with no name gets a readable one', async () => {
  const catalogs = createTestCatalogs([{ id: 'AA:BB', name: null }]);

  expect(await catalogs.listBluetoothDevices()).toEqual([{ id: 'AA:BB', name: 'Unnamed device' }]);
});

test.each(['listBluetoothDevices', 'listCalendars'] as const)(
  '%s is empty while its permission is denied',
  async (method) => {
    const catalogs = createTestCatalogs([{ id: '1', name: 'Car' }], { isGranted: false });

    expect(await catalogs[method]()).toEqual([]);
  },
);

test('paired devices need no permission below API 31', async () => {
  const catalogs = createTestCatalogs([{ id: '1', name: 'Car' }], {
    apiLevel: 30,
    isGranted: false,
  });

  expect(await catalogs.listBluetoothDevices()).toHaveLength(1);
});
