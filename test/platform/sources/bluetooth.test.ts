import { MINUTE_MS } from '@/domain/timestamps';
import { bluetoothAdapter } from '@/platform/sources/adapters/bluetooth';
import type { Snapshot } from '@/platform/sources/source-adapter';

import { convertToReading } from './source-results';

type Device = NonNullable<Snapshot<'bluetooth'>['pairedDevices']>[number];

const CAR_ADDRESS = 'AA:BB:CC:00:00:01';

function createDevice(values: Partial<Device>): Device {
  return {
    address: CAR_ADDRESS,
    isAudioDevice: true,
    hasConnectedProfile: false,
    linkAgeMs: null,
    ...values,
  };
}

function readBluetooth(pairedDevices: Device[] | null, timeSinceStartupMs = 60 * MINUTE_MS) {
  const params = [{ addresses: [CAR_ADDRESS] }];
  return convertToReading(bluetoothAdapter, { pairedDevices, timeSinceStartupMs }, params);
}

test.each<[string, Partial<Device>]>([
  ['a device whose profile connected before the app started', { hasConnectedProfile: true }],
  ['an audio device whose profiles are still connecting', { linkAgeMs: 500 }],
  ['a keyboard with a long-standing link', { isAudioDevice: false, linkAgeMs: 15 * MINUTE_MS }],
])('%s is connected', async (_description, values) => {
  expect(await readBluetooth([createDevice(values)])).toEqual({
    connectedAddresses: [CAR_ADDRESS],
  });
});

test('a paired device without a link is not connected', async () => {
  expect(await readBluetooth([createDevice({})])).toEqual({ connectedAddresses: [] });
});

test('a lost disconnect broadcast is corrected from the profiles', async () => {
  const car = createDevice({ linkAgeMs: 15 * MINUTE_MS });

  expect(await readBluetooth([car])).toEqual({ connectedAddresses: [] });
});

test('a profile timeout is no answer', async () => {
  expect(await readBluetooth(null)).toBe('noAnswer');
});

test('shortly after boot, there is no answer while only an unlisted device is connected', async () => {
  const watch = createDevice({ address: 'AA:BB:CC:00:00:02', hasConnectedProfile: true });

  expect(await readBluetooth([watch], 1000)).toBe('noAnswer');
});

test('shortly after boot, a listed device is reported at once', async () => {
  const car = createDevice({ hasConnectedProfile: true });

  expect(await readBluetooth([car], 1000)).toEqual({ connectedAddresses: [CAR_ADDRESS] });
});
