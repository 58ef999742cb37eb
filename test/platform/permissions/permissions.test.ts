import { TRIGGER_TYPES } from '@/domain/triggers/trigger';
import { createPermissions } from '@/platform/permissions/permissions';
import { PERMISSION_IDS, type Permissions, type PermissionStatus } from '@/ports/permissions';

import { createFakeSettingsModule, type PhoneOptions } from '../settings/fake-settings-module';

const APP_DETAILS = {
  action: 'android.settings.APPLICATION_DETAILS_SETTINGS',
  data: 'package:app.attune.profiles',
};

function createTestPermissions(options?: PhoneOptions) {
  const fake = createFakeSettingsModule({ isGranted: false, ...options });
  const prompt = jest.spyOn(fake.native, 'requestRuntimePermissions');
  return { ...fake, prompt, permissions: createPermissions(fake.native) };
}

async function listIdsWithStatus(permissions: Permissions, status: PermissionStatus) {
  const statuses = await permissions.getStatuses();
  return PERMISSION_IDS.filter((id) => statuses[id] === status);
}

describe('statuses', () => {
  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ] as const)('with access %s, all are %s', async (isGranted, status) => {
    const { permissions } = createTestPermissions({ isGranted });

    expect(await listIdsWithStatus(permissions, status)).toEqual(PERMISSION_IDS);
  });

  test.each([
    [26, ['exactAlarms', 'backgroundLocation', 'bluetooth', 'callLog', 'overlay']],
    [28, ['exactAlarms', 'backgroundLocation', 'bluetooth', 'overlay']],
    [29, ['exactAlarms', 'bluetooth']],
    [31, []],
  ])('on API %i, %j do not apply', async (apiLevel, ids) => {
    const { permissions } = createTestPermissions({ apiLevel });

    expect(await listIdsWithStatus(permissions, 'notApplicable')).toEqual(ids);
  });

  test('telephony permissions do not apply to a Wi-Fi tablet', async () => {
    const { permissions } = createTestPermissions({ hardware: ['wifi', 'bluetooth'] });

    expect(await listIdsWithStatus(permissions, 'notApplicable')).toEqual([
      'phone',
      'callLog',
      'sms',
    ]);
  });

  test('a listener hears changes until it unsubscribes', () => {
    const { permissions, emitPermissionsChange } = createTestPermissions();
    const listener = jest.fn();
    const unsubscribe = permissions.subscribe(listener);

    emitPermissionsChange();
    unsubscribe();
    emitPermissionsChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('requests', () => {
  test('a runtime permission shows the prompt', async () => {
    const { permissions, prompt } = createTestPermissions();

    await permissions.requestPermission('calendar');

    expect(prompt).toHaveBeenCalledWith(['android.permission.READ_CALENDAR']);
  });

  test('a refusal in the prompt opens no screen', async () => {
    const { permissions, prompt, phone } = createTestPermissions();
    prompt.mockResolvedValue({ granted: false, canAskAgain: false });

    await permissions.requestPermission('calendar');

    expect(phone.openedScreens).toEqual([]);
  });

  test('a permanently denied permission opens the app details', async () => {
    const { permissions, prompt, phone, native } = createTestPermissions();
    native.getRuntimePermissions = () => Promise.resolve({ granted: false, canAskAgain: false });
    prompt.mockResolvedValue({ granted: false, canAskAgain: false });

    await permissions.requestPermission('calendar');

    expect(phone.openedScreens).toEqual([[APP_DETAILS]]);
  });

  test('background location is requested after location is granted', async () => {
    const { permissions, prompt, native } = createTestPermissions();
    const wasRequested = (name: string) => prompt.mock.calls.flat(2).includes(name);
    native.getRuntimePermissions = (names) =>
      Promise.resolve({ granted: names.every(wasRequested), canAskAgain: true });

    await permissions.requestPermission('backgroundLocation');

    expect(prompt.mock.calls.flat()).toEqual([
      ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'],
      ['android.permission.ACCESS_BACKGROUND_LOCATION'],
    ]);
  });

  test('background location is not requested when location is refused', async () => {
    const { permissions, prompt } = createTestPermissions();

    await permissions.requestPermission('backgroundLocation');

    expect(prompt).not.toHaveBeenCalledWith(['android.permission.ACCESS_BACKGROUND_LOCATION']);
  });

  test('notifications use the prompt from API 33', async () => {
    const { permissions, prompt } = createTestPermissions({ apiLevel: 33 });

    await permissions.requestPermission('notifications');

    expect(prompt).toHaveBeenCalledWith(['android.permission.POST_NOTIFICATIONS']);
  });

  test.each([
    ['notifications', 'android.settings.APP_NOTIFICATION_SETTINGS'],
    ['batteryExemption', 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'],
    ['exactAlarms', 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'],
    ['doNotDisturb', 'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS'],
    ['writeSettings', 'android.settings.action.MANAGE_WRITE_SETTINGS'],
    ['notificationListener', 'android.settings.NOTIFICATION_LISTENER_DETAIL_SETTINGS'],
    ['usageAccess', 'android.settings.USAGE_ACCESS_SETTINGS'],
    ['overlay', 'android.settings.action.MANAGE_OVERLAY_PERMISSION'],
  ] as const)('%s on API 32 opens %s, or else the app details', async (id, action) => {
    const { permissions, phone } = createTestPermissions({ apiLevel: 32 });

    await permissions.requestPermission(id);

    expect(phone.openedScreens[0]?.[0]).toMatchObject({ action });
    expect(phone.openedScreens[0]?.at(-1)).toEqual(APP_DETAILS);
  });

  test('device admin opens its activation screen', async () => {
    const { permissions, native } = createTestPermissions();
    const openScreen = jest.spyOn(native, 'openDeviceAdminScreen');

    await permissions.requestPermission('deviceAdmin');

    expect(openScreen).toHaveBeenCalled();
  });

  test('the battery screen opens although the exemption is granted', async () => {
    const { permissions, phone } = createTestPermissions({ isGranted: true });

    await permissions.openBatteryScreen();

    expect(phone.openedScreens).toEqual([
      [
        { ...APP_DETAILS, action: 'android.settings.VIEW_ADVANCED_POWER_USAGE_DETAIL' },
        APP_DETAILS,
      ],
    ]);
  });

  test('a permission that does not apply opens nothing', async () => {
    const { permissions, phone } = createTestPermissions({ apiLevel: 28 });

    await permissions.requestPermission('exactAlarms');

    expect(phone.openedScreens).toEqual([]);
  });
});

describe('required permissions', () => {
  test('no trigger requires exact alarms or the battery exemption', () => {
    const { permissions } = createTestPermissions();

    const ids = TRIGGER_TYPES.flatMap((type) => permissions.listTriggerPermissions(type));

    expect(ids.filter((id) => id === 'exactAlarms' || id === 'batteryExemption')).toEqual([]);
  });

  test.each([
    [28, ['location']],
    [29, ['location', 'backgroundLocation']],
  ])('the Wi-Fi trigger on API %i needs %j', (apiLevel, ids) => {
    const { permissions } = createTestPermissions({ apiLevel });

    expect(permissions.listTriggerPermissions('wifi')).toEqual(ids);
  });

  test.each([
    [30, []],
    [31, ['bluetooth']],
    [33, ['bluetooth', 'shizuku']],
  ])('the Bluetooth setting on API %i needs %j', (apiLevel, ids) => {
    const { permissions } = createTestPermissions({ apiLevel });

    expect(permissions.listSettingPermissions('bluetooth')).toEqual(ids);
  });
});
