import { createPermissions } from '@/platform/permissions/permissions';

import type { ShizukuStatus } from '../../../modules/attune-device/src/settings-module';
import { createFakeSettingsModule } from '../settings/fake-settings-module';

function createTestPermissions(status: Partial<ShizukuStatus>) {
  const { native, phone } = createFakeSettingsModule({ isGranted: false });
  Object.assign(phone.shizuku, status);
  return { phone, permissions: createPermissions(native) };
}

test.each([
  [{}, 'notInstalled'],
  [{ isInstalled: true }, 'notRunning'],
  [{ isInstalled: true, isRunning: true }, 'denied'],
  [{ isInstalled: true, isRunning: true, isGranted: true }, 'ready'],
  [{ isRunning: true, isGranted: true }, 'ready'],
])('status %j is %s', async (status, state) => {
  expect(await createTestPermissions(status).permissions.getShizukuState()).toBe(state);
});

test('a request opens the store when Shizuku is not installed', async () => {
  const { permissions, phone } = createTestPermissions({});

  await permissions.requestPermission('shizuku');

  expect(phone.openedScreens[0]?.[0]?.data).toBe('market://details?id=moe.shizuku.privileged.api');
});

test.each([
  ['stopped', { isInstalled: true }],
  ['permanently denied', { isInstalled: true, isRunning: true, isPermanentlyDenied: true }],
])('a request opens the Shizuku app when it is %s', async (_description, status) => {
  const { permissions, phone } = createTestPermissions(status);

  await permissions.requestPermission('shizuku');

  expect(phone.openedScreens).toEqual([[{ packageName: 'moe.shizuku.privileged.api' }]]);
});

test('a request shows the prompt when Shizuku is running', async () => {
  const { permissions } = createTestPermissions({ isInstalled: true, isRunning: true });

  await permissions.requestPermission('shizuku');

  expect(await permissions.getShizukuState()).toBe('ready');
});
