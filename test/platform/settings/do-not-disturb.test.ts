import { RINGER_MODES, type RingerMode } from '@/domain/settings/profile-settings';

import { createTestSettings } from './create-test-settings';

/** Starts an event that sets `mode` while the owner's Do Not Disturb schedule is on. */
async function startEventDuringSchedule(mode: RingerMode, apiLevel: number) {
  const { settings, phone } = createTestSettings({ apiLevel });
  phone.audio.dnd = 'global';
  const savedMode = await settings.readValue('ringerMode');
  await settings.apply('ringerMode', mode);
  return { settings, phone, undoEvent: () => settings.apply('ringerMode', savedMode!) };
}

describe.each([28, 34, 36])('on API %i', (apiLevel) => {
  test.each(RINGER_MODES)('undoing %s after the schedule leaves it off', async (mode) => {
    const { phone, undoEvent } = await startEventDuringSchedule(mode, apiLevel);
    phone.audio.dnd = 'off';

    await undoEvent();

    expect(phone.audio).toMatchObject({ dnd: 'off', ringerMode: 'ring' });
  });

  test('undoing dnd during the schedule leaves the schedule on', async () => {
    const { phone, undoEvent } = await startEventDuringSchedule('dnd', apiLevel);

    expect(await undoEvent()).toBe('ok');
    expect(phone.audio.dnd).toBe('global');
  });

  test('ring after that undo ends the schedule', async () => {
    const { settings, phone, undoEvent } = await startEventDuringSchedule('dnd', apiLevel);
    await undoEvent();

    await settings.apply('ringerMode', 'ring');

    expect(phone.audio.dnd).toBe('off');
  });

  test('a Do Not Disturb that the app requested twice ends with ring', async () => {
    const { settings, phone } = createTestSettings({ apiLevel });
    await settings.apply('ringerMode', 'dnd');
    await settings.apply('ringerMode', 'dnd');

    await settings.apply('ringerMode', 'ring');

    expect(phone.audio.dnd).toBe('off');
  });
});

test("the owner's Do Not Disturb reads as the mode beneath it", async () => {
  const { settings, phone } = createTestSettings();
  Object.assign(phone.audio, { dnd: 'global', ringerMode: 'vibrate' });

  expect(await settings.readValue('ringerMode')).toBe('vibrate');
});
