import { createBackup } from '@/domain/backup/backup';
import { createProfileDraft } from '@/domain/profiles/profile';

import type { FakePhone } from '../../dev/fakes/fake-phone';
import { createSeedData } from '../../dev/fakes/seed-data';
import { getData, getTimeMs, PROFILES, silenceWarnings, startPhone } from '../support/phone';

silenceWarnings();

const backup = createBackup(createSeedData({ profiles: [{ id: 'imported' }] }));

async function addProfile(phone: FakePhone, name: string, atMs: number) {
  await phone.advanceClock(atMs);
  await phone.engine.saveProfile({ ...createProfileDraft(name), name });
}

async function readBackups({ engine }: FakePhone) {
  const backups = await engine.listAutomaticBackups();
  return Promise.all(backups.map(({ name }) => engine.readAutomaticBackup(name)));
}

test('a day with edits has one backup, as of its last edit', async () => {
  const phone = await startPhone();
  await addProfile(phone, 'First', getTimeMs('09:00'));
  await addProfile(phone, 'Second', getTimeMs('10:00'));
  expect(await readBackups(phone)).toEqual([expect.stringContaining('Second')]);
});

test('the latest 7 are kept', async () => {
  const phone = await startPhone();
  for (let day = 0; day < 9; day += 1)
    await addProfile(phone, `Day ${day}`, getTimeMs('09:00', day));
  const backups = await phone.engine.listAutomaticBackups();
  expect(backups.map(({ createdMs }) => createdMs)).toEqual(
    [8, 7, 6, 5, 4, 3, 2].map((day) => getTimeMs('09:00', day)),
  );
});

test('an import first backs up the setup that it replaces', async () => {
  const phone = await startPhone();
  await phone.engine.importBackup(backup, 'replace');
  expect(await readBackups(phone)).toEqual([
    expect.stringContaining('imported'),
    expect.stringContaining('meeting'),
  ]);
});

test('an import changes nothing when that backup cannot be written', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.services.backupDirectory, 'writeFile').mockRejectedValue(new Error('Disk full'));
  const { status } = await phone.engine.importBackup(backup, 'replace');
  expect([status, getData(phone).profiles.length]).toEqual(['rejected', PROFILES.length]);
});

test("edits after a data loss do not replace that day's backup", async () => {
  const phone = await startPhone();
  await addProfile(phone, 'Before', getTimeMs('09:00'));
  await phone.engine.waitUntilIdle();
  await phone.services.storage.setItem('attune.profiles', '[');
  await phone.restartProcess();
  await addProfile(phone, 'After', getTimeMs('10:00'));
  await addProfile(phone, 'Later', getTimeMs('11:00'));
  expect(await readBackups(phone)).toContainEqual(expect.stringContaining('Before'));
});
