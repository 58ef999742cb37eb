import { createBackup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parse-backup';
import { getState } from '@/engine/store';

import { createFakePhone } from '../../dev/fakes/fake-phone';
import { createFakeStorage } from '../../dev/fakes/fake-storage';
import exportFile from '../fixtures/export-v1.json';
import storageDump from '../fixtures/storage-v1.json';
import { getActiveProfileId, getData, getTimeMs } from '../support/phone';

// The fixtures are what version 1 wrote. Never regenerate them: a later format needs a migration.

async function openStorageDump() {
  const phone = createFakePhone({
    state: { clockOffsetMs: getTimeMs('09:31'), readings: { sms: { messages: [] } } },
    services: { storage: createFakeStorage(new Map(Object.entries(storageDump))) },
  });
  await phone.startApp();
  return phone;
}

test('a version 1 export file opens whole', () => {
  expect(parseBackup(JSON.stringify(exportFile))).toEqual({ isValid: true, backup: exportFile });
});

test('version 1 storage opens with its whole setup', async () => {
  const phone = await openStorageDump();
  expect(getState(phone.engine.store).storageProblem).toBeNull();
  expect(createBackup(getData(phone))).toEqual(exportFile);
});

test('version 1 storage keeps its history', async () => {
  const { log, notices } = getData(await openStorageDump());
  expect(log.slice(0, 3).map(({ cause }) => cause)).toEqual([
    'eventStarted',
    'chosen',
    'timerStarted',
  ]);
  expect(notices).toMatchObject([{ type: 'lateWakeUp' }]);
});

test('version 1 storage continues its timed activation', async () => {
  const phone = await openStorageDump();
  await phone.advanceClock(getTimeMs('10:59'));
  expect(getActiveProfileId(phone)).toBe('meeting');
  await phone.advanceClock(getTimeMs('11:00'));
  expect(getActiveProfileId(phone)).toBe('home');
});
