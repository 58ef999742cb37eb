import { RINGER_MODES } from '@/domain/settings/profile-settings';
import { createDeviceSettings } from '@/platform/settings/device-settings';
import type { DeviceSettings } from '@/ports/device-settings';

import { createTestSettings } from './create-test-settings';
import { createFakeAudio } from './fake-audio';

/** The engine's sequence: a ring volume is followed by the earlier mode, unless that was ring. */
async function writeRingVolume(settings: DeviceSettings, percent: number) {
  const earlierMode = await settings.readValue('ringerMode');
  await settings.apply('volumes.ring', percent);
  if (earlierMode && earlierMode !== 'ring') await settings.apply('ringerMode', earlierMode);
}

describe('ringer mode', () => {
  const transitions = RINGER_MODES.flatMap((from) => RINGER_MODES.map((to) => [from, to] as const));

  test.each(transitions)('changes from %s to %s', async (from, to) => {
    const { settings } = createTestSettings();
    await settings.apply('ringerMode', from);

    expect(await settings.apply('ringerMode', to)).toBe('ok');
    expect(await settings.readValue('ringerMode')).toBe(to);
  });

  test('silent after vibrate does not vibrate', async () => {
    const { settings, phone } = createTestSettings();
    phone.audio.ringerMode = 'vibrate';

    await settings.apply('ringerMode', 'silent');

    expect(phone.audio.ringerMode).toBe('silent');
  });

  test.each([34, 35])('undoing silent on API %i waits for no timeout', async (apiLevel) => {
    const { settings, native } = createTestSettings({ apiLevel });
    await settings.apply('ringerMode', 'silent');
    const sleep = jest.spyOn(native, 'sleep');

    expect(await settings.apply('ringerMode', 'ring')).toBe('ok');
    expect(sleep).not.toHaveBeenCalled();
  });

  test('asks the owner to end a Do Not Disturb rule that the app did not start', async () => {
    const { settings, phone } = createTestSettings();
    phone.audio.dnd = 'otherRule';

    expect(await settings.apply('ringerMode', 'ring')).toBe('requiresUserAction');
  });

  test('starts no rule of its own while another rule is active', async () => {
    const { settings, phone, native } = createTestSettings();
    phone.audio.dnd = 'otherRule';
    const setDndEnabled = jest.spyOn(native, 'setDndEnabled');

    await settings.apply('ringerMode', 'dnd');

    expect(setDndEnabled).not.toHaveBeenCalled();
  });

  test('returns to silent after a ring volume while the stored mode lags', async () => {
    const { settings, phone, native } = createTestSettings();
    await settings.apply('ringerMode', 'silent');
    const audio = createFakeAudio(phone.audio);
    native.getRingerState = async () => ({
      ...(await audio.getRingerState()),
      storedRingerMode: 'silent',
    });

    await writeRingVolume(settings, 70);

    expect(phone.audio.ringerMode).toBe('silent');
  });

  test('fails when Android ignores the change', async () => {
    const { settings, native } = createTestSettings();
    native.setRingerMode = () => Promise.resolve();

    expect(await settings.apply('ringerMode', 'vibrate')).toBe('failed');
  });
});

describe('ring volume 0', () => {
  test('followed by its undo leaves the phone ringing', async () => {
    const { settings, phone } = createTestSettings();
    const savedPercent = await settings.readValue('volumes.ring');

    await writeRingVolume(settings, 0);
    await writeRingVolume(settings, savedPercent!);

    expect(phone.audio).toMatchObject({ ringerMode: 'ring', volumes: { ring: { index: 5 } } });
  });

  test('is undone after the process restarts', async () => {
    const { settings, phone, native } = createTestSettings();

    await writeRingVolume(settings, 0);
    await writeRingVolume(createDeviceSettings(native), 70);

    expect(phone.audio.ringerMode).toBe('ring');
  });

  test('reads back as 0', async () => {
    const { settings } = createTestSettings();

    await writeRingVolume(settings, 0);

    expect(await settings.readValue('volumes.ring')).toBe(0);
  });

  test('and its undo keep a vibrate mode that was set before', async () => {
    const { settings, phone } = createTestSettings();
    phone.audio.ringerMode = 'vibrate';

    await writeRingVolume(settings, 0);
    await writeRingVolume(settings, 70);

    expect(phone.audio.ringerMode).toBe('vibrate');
  });

  test('and its undo keep a vibrate mode that a profile set in between', async () => {
    const { settings, phone } = createTestSettings();

    await writeRingVolume(settings, 0);
    await settings.apply('ringerMode', 'vibrate');
    await writeRingVolume(settings, 70);

    expect(phone.audio.ringerMode).toBe('vibrate');
  });
});

describe('volumes', () => {
  test.each(['vibrate', 'silent', 'dnd'] as const)('ring is unreadable on %s', async (mode) => {
    const { settings } = createTestSettings();
    await settings.apply('ringerMode', mode);

    expect(await settings.readValue('volumes.ring')).toBeUndefined();
  });

  test('media at 0 is readable on vibrate', async () => {
    const { settings, phone } = createTestSettings();
    phone.audio.ringerMode = 'vibrate';
    phone.audio.volumes.media.index = 0;

    expect(await settings.readValue('volumes.media')).toBe(0);
  });

  test.each([
    ['allows', true, 0],
    ['mutes', false, undefined],
  ])('media at 0 while Do Not Disturb %s media', async (_verb, isAllowed, expected) => {
    const { settings, phone } = createTestSettings();
    phone.audio.dnd = 'global';
    phone.audio.isMediaAllowedInDnd = isAllowed;
    phone.audio.volumes.media.index = 0;

    expect(await settings.readValue('volumes.media')).toBe(expected);
  });

  test('a notification volume written on vibrate is ok although it reads 0', async () => {
    const { settings, phone } = createTestSettings();
    phone.audio.ringerMode = 'vibrate';

    expect(await settings.apply('volumes.notification', 50)).toBe('ok');
  });

  test('1% is audible', async () => {
    const { settings, phone } = createTestSettings();

    await settings.apply('volumes.ring', 1);

    expect(phone.audio.volumes.ring.index).toBe(1);
  });

  test('0% is the lowest index that the stream allows', async () => {
    const { settings, phone } = createTestSettings();

    await settings.apply('volumes.alarm', 0);

    expect(phone.audio.volumes.alarm.index).toBe(1);
  });

  test.each([7, 15, 25, 150])('every index of a %i-step stream round-trips', async (maxIndex) => {
    const { settings, phone } = createTestSettings();
    for (let index = 0; index <= maxIndex; index++) {
      phone.audio.volumes.media = { index, minIndex: 0, maxIndex };
      const savedPercent = await settings.readValue('volumes.media');
      await settings.apply('volumes.media', 50);

      await settings.apply('volumes.media', savedPercent!);

      expect(phone.audio.volumes.media.index).toBe(index);
    }
  });

  test('a volume that Android ignores fails', async () => {
    const { settings, native } = createTestSettings();
    native.setVolume = () => Promise.resolve();

    expect(await settings.apply('volumes.media', 100)).toBe('failed');
  });
});
