import { readCapabilities } from '@/engine/capabilities';
import { listPermissionNeeds } from '@/pages/common/permission-needs';
import type { PermissionId } from '@/ports/permissions';

import { createFakePhone } from '../../../dev/fakes/fake-phone';
import type { PhoneState } from '../../../dev/fakes/phone-state';
import { createSeedData, type Seed, type TriggerSeed } from '../../../dev/fakes/seed-data';

const WIFI_TRIGGER: TriggerSeed = { type: 'wifi', params: { ssids: [], mode: 'connected' } };

async function listUserNames(id: PermissionId, seed: Seed, state?: Partial<PhoneState>) {
  const { services } = createFakePhone({ state });
  const data = createSeedData({ ...seed, appSettings: { statusBarNotif: false } });
  const capabilities = await readCapabilities(services);
  return listPermissionNeeds(data, capabilities!, services.permissions).find(
    (need) => need.id === id,
  )?.userNames;
}

test('a profile is named once although two of its settings need the permission', async () => {
  const profiles = [{ id: 'Night', settings: { brightness: 10, autoRotate: false } }];

  expect(await listUserNames('writeSettings', { profiles })).toEqual(['Night']);
});

test('a stopped event and a disabled trigger need no permission', async () => {
  const events: Seed['events'] = [
    { id: 'Enabled', triggers: [WIFI_TRIGGER] },
    { id: 'Stopped', state: 'stopped', triggers: [WIFI_TRIGGER] },
    { id: 'Disabled trigger', triggers: [{ ...WIFI_TRIGGER, enabled: false }] },
  ];

  expect(await listUserNames('location', { events })).toEqual(['Enabled']);
});

test('an unsupported setting needs no permission', async () => {
  const profiles = [{ id: 'Pay', settings: { nfc: true } }];

  expect(await listUserNames('shizuku', { profiles }, { unsupportedSettings: ['nfc'] })).toEqual(
    [],
  );
});

test('"Do not lock" needs no device admin', async () => {
  const profiles = [{ id: 'Home', settings: { lockDevice: false } }];

  expect(await listUserNames('deviceAdmin', { profiles })).toEqual([]);
});

test('a radio that needs a tap needs notifications', async () => {
  const profiles = [{ id: 'Car', settings: { bluetooth: true } }];

  expect(await listUserNames('notifications', { profiles }, { shizuku: 'notInstalled' })).toEqual([
    'Car',
  ]);
});
