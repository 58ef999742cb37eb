import { SILENT_SOUND_URI } from '@/domain/settings/profile-settings';
import { createPickers } from '@/platform/pickers/pickers';

import type { SettingsModule } from '../../../modules/attune-device/src/settings-module';
import { createFakeSettingsModule } from '../settings/fake-settings-module';

function createTestPickers(overrides: Partial<SettingsModule> = {}) {
  return createPickers({ ...createFakeSettingsModule().native, ...overrides });
}

test('confirming the initial time returns it unchanged', async () => {
  const pickers = createTestPickers({
    pickTime: (hour, minute) => Promise.resolve({ hour, minute }),
  });

  expect(await pickers.pickTime('07:05')).toBe('07:05');
});

test('a cancelled dialog returns null', async () => {
  const pickers = createTestPickers();

  const results = await Promise.all([
    pickers.pickTime('07:00'),
    pickers.pickSound('alarm', null),
    pickers.pickContact(),
    pickers.pickImage(),
  ]);

  expect(results).toEqual([null, null, null, null]);
});

test('picking "None" returns the silent URI', async () => {
  const pickers = createTestPickers({ pickSound: () => Promise.resolve({ uri: null }) });

  expect(await pickers.pickSound('ringtone', null)).toBe(SILENT_SOUND_URI);
});

test('the silent URI preselects no sound', async () => {
  const pickSound = jest.fn().mockResolvedValue(null);

  await createTestPickers({ pickSound }).pickSound('ringtone', SILENT_SOUND_URI);

  expect(pickSound).toHaveBeenCalledWith('ringtone', null);
});

test('a contact with no name is named by its number', async () => {
  const pickers = createTestPickers({
    pickContact: () => Promise.resolve({ name: null, phoneNumber: '030 1234567' }),
  });

  expect(await pickers.pickContact()).toEqual({ name: '030 1234567', phoneNumber: '030 1234567' });
});

test('aborting ends an NFC scan', async () => {
  let resolveScan: (tagId: null) => void;
  const pickers = createTestPickers({
    scanNfcTag: () => new Promise((resolve) => (resolveScan = resolve)),
    cancelNfcScan: () => Promise.resolve(resolveScan(null)),
  });
  const controller = new AbortController();

  const scan = pickers.scanNfcTag(controller.signal);
  controller.abort();

  expect(await scan).toBeNull();
});

test('an aborted signal starts no NFC scan', async () => {
  const pickers = createTestPickers({ scanNfcTag: () => Promise.resolve('04A1') });

  expect(await pickers.scanNfcTag(AbortSignal.abort())).toBeNull();
});
