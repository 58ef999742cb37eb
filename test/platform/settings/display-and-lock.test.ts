import { createTestSettings } from './create-test-settings';

describe('brightness', () => {
  test.each([
    [27, 50, 128],
    [28, 50, 22],
    [36, 0, 1],
    [36, 100, 255],
  ])('on API %i, %i%% is level %i', async (apiLevel, percent, level) => {
    const { settings, phone } = createTestSettings({ apiLevel });

    await settings.apply('brightness', percent);

    expect(phone.system.screen_brightness).toBe(level);
  });

  test.each([255, 1023])('every level up to %i round-trips', async (maxBrightness) => {
    const { settings, phone } = createTestSettings();
    phone.maxBrightness = maxBrightness;
    for (let level = 0; level <= maxBrightness; level++) {
      phone.system.screen_brightness = level;
      const savedPercent = await settings.readValue('brightness');
      await settings.apply('brightness', 30);

      await settings.apply('brightness', savedPercent!);

      expect(phone.system.screen_brightness).toBe(level);
    }
  });

  test('a level turns automatic brightness off', async () => {
    const { settings, phone } = createTestSettings();
    phone.system.screen_brightness_mode = 1;

    await settings.apply('brightness', 20);

    expect(phone.system.screen_brightness_mode).toBe(0);
  });

  test('automatic reads back as automatic', async () => {
    const { settings } = createTestSettings();

    await settings.apply('brightness', 'auto');

    expect(await settings.readValue('brightness')).toBe('auto');
  });
});

describe('screen timeout', () => {
  test('is written in milliseconds', async () => {
    const { settings, phone } = createTestSettings();

    await settings.apply('screenTimeoutSec', 15);

    expect(phone.system.screen_off_timeout).toBe(15_000);
  });

  test.each([2 ** 31 - 1, -1, 7500])('of %i ms round-trips', async (timeoutMs) => {
    const { settings, phone } = createTestSettings();
    phone.system.screen_off_timeout = timeoutMs;
    const savedSec = await settings.readValue('screenTimeoutSec');
    await settings.apply('screenTimeoutSec', 60);

    await settings.apply('screenTimeoutSec', savedSec!);

    expect(phone.system.screen_off_timeout).toBe(timeoutMs);
  });
});

describe('lock', () => {
  test.each([true, false])('lockDevice false does nothing (granted: %s)', async (isGranted) => {
    const { settings, phone } = createTestSettings({ isGranted });

    expect(await settings.apply('lockDevice', false)).toBe('ok');
    expect(phone.isLocked).toBe(false);
  });

  test.each([
    [false, 'unsupported'],
    [true, 'ok'],
  ])('with a PIN, lockscreen %s is %s', async (isEnabled, expected) => {
    const { settings, phone } = createTestSettings();
    phone.lockscreen.isSecure = true;

    expect(await settings.apply('lockscreen', isEnabled)).toBe(expected);
  });
});

test('launching an app that is not installed fails', async () => {
  expect(await createTestSettings().settings.apply('launchAppId', 'com.example.gone')).toBe(
    'failed',
  );
});
