import { SILENT_SOUND_URI } from '@/domain/settings/profile-settings';

import { createTestSettings } from './create-test-settings';

describe('sounds', () => {
  test('the silent URI removes the sound', async () => {
    const { settings, phone } = createTestSettings();

    await settings.apply('ringtoneUri', SILENT_SOUND_URI);

    expect(phone.sounds.ringtone).toBeNull();
  });

  test('no sound reads as the silent URI', async () => {
    const { settings, phone } = createTestSettings();
    phone.sounds.alarm = null;

    expect(await settings.readValue('alarmSoundUri')).toBe(SILENT_SOUND_URI);
  });

  test('a URI that Android stores in canonical form is ok', async () => {
    const { settings, native } = createTestSettings();
    native.getDefaultSound = () =>
      Promise.resolve('content://0@media/external/audio/media/7?title=Bell&canonical=1');

    expect(await settings.apply('ringtoneUri', 'content://media/external/audio/media/7')).toBe(
      'ok',
    );
  });

  test('a sound that Android ignores fails', async () => {
    const { settings, native } = createTestSettings();
    native.setDefaultSound = () => Promise.resolve();

    expect(await settings.apply('ringtoneUri', 'content://media/7')).toBe('failed');
  });
});
