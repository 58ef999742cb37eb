import { listRadioCommands } from '@/platform/settings/radio-commands';

import { createTestSettings } from './create-test-settings';

const ENGINE_TIMEOUT_MS = 10_000;

describe('routes', () => {
  test.each([
    ['wifi', 28],
    ['bluetooth', 32],
  ] as const)('%s uses the public API up to API %i', async (radio, apiLevel) => {
    const { settings, phone } = createTestSettings({ apiLevel });

    await settings.apply(radio, true);

    expect(phone).toMatchObject({ radios: { [radio]: true }, commands: [] });
  });

  test('Bluetooth without Shizuku asks the owner on a current phone', async () => {
    const { settings, phone } = createTestSettings();
    phone.shizuku.isRunning = false;

    expect(await settings.apply('bluetooth', true)).toBe('requiresUserAction');
  });

  test('airplane mode asks the owner below API 28 even with Shizuku', async () => {
    const { settings } = createTestSettings({ apiLevel: 27 });

    expect(await settings.isSupported('airplane')).toBe('requiresUserAction');
  });

  test.each(['airplane', 'wifi', 'bluetooth', 'mobileData', 'gps', 'nfc', 'hotspot'] as const)(
    '%s already in the requested state is ok with no access',
    async (radio) => {
      const { settings } = createTestSettings({ isGranted: false });

      expect(await settings.apply(radio, false)).toBe('ok');
    },
  );

  test('a radio that is still turning on needs no prompt', async () => {
    const { settings, native, phone } = createTestSettings({ isGranted: false });
    native.getRadioStates = () => Promise.resolve(phone.elapsedMs < 500 ? {} : { wifi: true });

    expect(await settings.apply('wifi', true)).toBe('ok');
  });

  test('a failed command is followed by its fallback', async () => {
    const { settings, native, phone } = createTestSettings();
    jest.spyOn(native, 'runShellCommand').mockResolvedValueOnce({ exitCode: 137, output: '' });

    await settings.apply('nfc', true);

    expect(phone.commands).toEqual([['cmd', 'nfc', 'enable-nfc']]);
  });

  test.each(['bluetooth', 'airplane'] as const)(
    '%s turns on when the shell service starts after the first timeout',
    async (radio) => {
      const { settings, native } = createTestSettings();
      jest.spyOn(native, 'runShellCommand').mockResolvedValueOnce(null);

      expect(await settings.apply(radio, true)).toBe('ok');
    },
  );

  test('a command that exits with 0 and changes nothing asks the owner', async () => {
    const { settings, native } = createTestSettings();
    native.runShellCommand = () => Promise.resolve({ exitCode: 0, output: '' });

    expect(await settings.apply('wifi', true)).toBe('requiresUserAction');
  });

  test('an unreadable radio and a hanging command end before the engine times out', async () => {
    const { settings, native, phone } = createTestSettings();
    phone.radios = {};
    native.runShellCommand = (_argv, timeoutMs) => native.sleep(timeoutMs).then(() => null);

    await settings.apply('wifi', true);

    expect(phone.elapsedMs).toBeLessThan(ENGINE_TIMEOUT_MS);
  });
});

describe('argv', () => {
  test.each([
    ['airplane', true, 36, ['cmd connectivity airplane-mode enable']],
    ['mobileData', false, 36, ['svc data disable', 'cmd phone data disable']],
    ['wifi', true, 36, ['svc wifi enable', 'cmd wifi set-wifi-enabled enabled']],
    ['bluetooth', true, 36, ['cmd bluetooth_manager enable', 'svc bluetooth enable']],
    ['nfc', false, 36, ['svc nfc disable', 'cmd nfc disable-nfc']],
    ['gps', true, 31, ['cmd location set-location-enabled true']],
    ['gps', true, 30, ['settings put secure location_mode 3']],
    ['gps', false, 28, ['settings put secure location_providers_allowed -gps']],
  ] as const)('of %s set to %s on API %i', (radio, isOn, apiLevel, commands) => {
    expect(listRadioCommands(radio, isOn, apiLevel)).toEqual(
      commands.map((command) => command.split(' ')),
    );
  });

  test('of the network type names the mobile-data SIM', async () => {
    const { settings, phone } = createTestSettings();

    await settings.apply('networkType', '2g');

    expect(phone.commands).toContainEqual(
      'cmd phone set-allowed-network-types-for-users -s 1 1000000000000011'.split(' '),
    );
  });
});

describe('network type', () => {
  test.each([
    ['2g', '2g'],
    ['4g', '4g'],
    ['5g', 'auto'],
  ] as const)('%s reads back as %s', async (networkType, expected) => {
    const { settings, phone } = createTestSettings();
    phone.networkMask = '100';

    expect(await settings.apply('networkType', networkType)).toBe('ok');
    expect(await settings.readValue('networkType')).toBe(expected);
  });

  test('is read when the shell service starts after the first timeout', async () => {
    const { settings, native } = createTestSettings();
    jest.spyOn(native, 'runShellCommand').mockResolvedValueOnce(null);

    expect(await settings.readValue('networkType')).toBe('auto');
  });

  test('LTE only has no value', async () => {
    const { settings, phone } = createTestSettings();
    phone.networkMask = '1000000000000';

    expect(await settings.readValue('networkType')).toBeUndefined();
  });
});

describe('Wi-Fi networks', () => {
  test('the connected network needs no prompt', async () => {
    expect(await createTestSettings().settings.apply('connectSsid', 'Home')).toBe('ok');
  });

  test('a network that is not saved asks the owner', async () => {
    const { settings } = createTestSettings({ apiLevel: 28 });

    expect(await settings.apply('connectSsid', 'Cafe')).toBe('requiresUserAction');
  });

  test('a hidden name has no value', async () => {
    const { settings, phone } = createTestSettings();
    phone.connectedSsid = '<unknown ssid>';

    expect(await settings.readValue('connectSsid')).toBeUndefined();
  });

  test.each([
    [[], false],
    [['rndis0', 'bt-pan'], false],
    [['wlan1'], true],
    [['ncm0', 'swlan0'], true],
    [['ap_br_wlan2'], true],
    [['vendor0'], undefined],
  ])('with %j tethered, the hotspot reads %s', async (names, expected) => {
    const { settings, phone } = createTestSettings();
    phone.tetheredInterfaces = names;

    expect(await settings.readValue('hotspot')).toBe(expected);
  });

  test('an unpublished hotspot state has no value', async () => {
    const { settings, phone } = createTestSettings();
    phone.tetheredInterfaces = null;

    expect(await settings.readValue('hotspot')).toBeUndefined();
  });
});

describe('system panel', () => {
  test.each([
    ['bluetooth', true, 36, 'android.bluetooth.adapter.action.REQUEST_ENABLE'],
    ['bluetooth', false, 36, 'android.bluetooth.adapter.action.REQUEST_DISABLE'],
    ['wifi', true, 29, 'android.settings.panel.action.WIFI'],
    ['nfc', true, 28, 'android.settings.NFC_SETTINGS'],
  ] as const)('for %s set to %s on API %i is %s', async (key, value, apiLevel, action) => {
    const { settings, phone } = createTestSettings({ apiLevel });

    await settings.openSystemPanel(key, value);

    expect(phone.openedScreens[0]?.[0]).toEqual({ action });
  });

  test('falls back to the main settings screen', async () => {
    const { settings, phone } = createTestSettings();

    await settings.openSystemPanel('hotspot', true);

    expect(phone.openedScreens[0]?.at(-1)).toEqual({ action: 'android.settings.SETTINGS' });
  });
});
