import { parseBackup } from '@/domain/backup/parse-backup';
import { createEventDraft } from '@/domain/events/event';
import { createProfileDraft } from '@/domain/profiles/profile';
import { createTrigger } from '@/domain/triggers/registry';
import type { Engine } from '@/engine/engine-types';
import { getState } from '@/engine/store';
import { COLLECTION_NAMES, getStorageKey, SETUP_NAMES } from '@/storage/collections';

import type { FakePhone } from '../../dev/fakes/fake-phone';
import { createFakeStorage } from '../../dev/fakes/fake-storage';
import {
  createWindow,
  getActiveProfileId,
  getData,
  PROFILES,
  silenceWarnings,
  startPhone,
} from '../support/phone';

silenceWarnings();

const STORED_NAMES = [...COLLECTION_NAMES, 'schemaVersion' as const];
const STATE_NAMES = ['appSettings', 'runtime', 'log', 'notices', 'schemaVersion'] as const;
const gym = { ...createProfileDraft('gym'), name: 'Gym' };

async function startUsedPhone() {
  const values = new Map<string, string>();
  const phone = await startPhone({
    events: [{ id: 'office', startProfileId: 'work', triggers: [createWindow('07:00', '17:00')] }],
    services: { storage: createFakeStorage(values) },
  });
  await phone.engine.moveProfile('home', 'work');
  await phone.engine.waitUntilIdle();
  return { phone, values };
}

function failReads(phone: FakePhone, values: Map<string, string>, failingKey: string) {
  return jest
    .spyOn(phone.services.storage, 'getItem')
    .mockImplementation((key) =>
      key === failingKey
        ? Promise.reject(new Error('I/O error'))
        : Promise.resolve(values.get(key) ?? null),
    );
}

async function restoreLatestBackup({ engine }: FakePhone) {
  const [latest] = await engine.listAutomaticBackups();
  const parsed = parseBackup(await engine.readAutomaticBackup(latest!.name));
  if (!parsed.isValid) throw new Error(parsed.cause);
  await engine.importBackup(parsed.backup, 'replace');
}

const getProblem = (phone: FakePhone) => getState(phone.engine.store).storageProblem;

describe.each(STORED_NAMES)('when reading %s fails', (name) => {
  test('nothing is overwritten, also by a save', async () => {
    const { phone, values } = await startUsedPhone();
    const expectedValues = new Map(values);
    failReads(phone, values, getStorageKey(name));
    await phone.restartProcess();
    expect(await phone.engine.saveProfile(gym)).toEqual({ status: 'notStored' });
    expect([getProblem(phone), values]).toEqual(['readFailed', expectedValues]);
  });

  test('Retry brings the data back, along with an edit made in between', async () => {
    const { phone, values } = await startUsedPhone();
    const getItem = failReads(phone, values, getStorageKey(name));
    await phone.restartProcess();
    await phone.engine.saveProfile(gym);
    await phone.engine.retryStorage();
    getItem.mockRestore();
    await phone.engine.retryStorage();
    await phone.restartProcess();
    expect([getProblem(phone), getData(phone).profiles.length]).toEqual([
      null,
      PROFILES.length + 1,
    ]);
  });
});

describe('after a failed read, Retry', () => {
  async function retryAfterEdit(edit: (engine: Engine) => Promise<unknown>) {
    const { phone, values } = await startUsedPhone();
    const getItem = failReads(phone, values, getStorageKey('events'));
    await phone.restartProcess();
    await edit(phone.engine);
    getItem.mockRestore();
    await phone.engine.retryStorage();
    return phone;
  }

  test('gives an event that was created in between its profile', async () => {
    const trigger = {
      ...createTrigger('time', 'window', 'workout'),
      ...createWindow('07:00', '09:00'),
    };
    const workout = {
      ...createEventDraft('workout'),
      name: 'Workout',
      priority: 1,
      startProfileId: 'gym',
      triggers: [trigger],
    };
    const phone = await retryAfterEdit((engine) => engine.saveProfileWithEvent(gym, workout));
    expect(getActiveProfileId(phone)).toBe('gym');
  });

  test('keeps the global switch off when it was turned off in between', async () => {
    const phone = await retryAfterEdit((engine) => engine.setEventsEnabled(false));
    expect(getData(phone).appSettings.eventsEnabled).toBe(false);
  });
});

test('unread storage leaves the alarm and the widgets as they were', async () => {
  const { phone, values } = await startUsedPhone();
  const { alarmMs, homeScreen } = phone.getState();
  failReads(phone, values, getStorageKey('events'));
  await phone.restartProcess();
  expect(phone.getState()).toMatchObject({ alarmMs, homeScreen, isBackgroundRequired: true });
});

test('the background check recovers from a failed read with no screen open', async () => {
  const { phone, values } = await startUsedPhone();
  const getItem = failReads(phone, values, getStorageKey('events'));
  await phone.restartProcess();
  getItem.mockRestore();
  await phone.engine.runCheck();
  expect(getActiveProfileId(phone)).toBe('work');
});

describe.each(SETUP_NAMES)('when %s is corrupt', (name) => {
  test.each(['[{"id":', '[{"id":1}]', 'null', ''])(
    'with %j the app starts empty and overwrites nothing',
    async (text) => {
      const { phone, values } = await startUsedPhone();
      values.set(getStorageKey(name), text);
      const expectedValues = Object.fromEntries(values);
      await phone.restartProcess();
      await phone.engine.runCheck();
      expect([getProblem(phone), getData(phone).profiles]).toEqual(['corruptSetup', []]);
      expect(Object.fromEntries(values)).toMatchObject(expectedValues);
    },
  );

  test('a later save keeps the whole earlier setup in quarantine', async () => {
    const { phone, values } = await startUsedPhone();
    values.set(getStorageKey(name), '[{"id":');
    const expectedTexts = SETUP_NAMES.map((setupName) => values.get(getStorageKey(setupName)));
    await phone.restartProcess();
    await phone.engine.saveProfile(gym);
    await phone.restartProcess();
    expect(getData(phone).profiles).toMatchObject([gym]);
    expect([...values.values()]).toEqual(expect.arrayContaining(expectedTexts));
  });

  test('the latest automatic backup restores the setup', async () => {
    const { phone, values } = await startUsedPhone();
    values.set(getStorageKey(name), '[{"id":');
    await phone.restartProcess();
    await restoreLatestBackup(phone);
    await phone.restartProcess();
    expect([getProblem(phone), getActiveProfileId(phone)]).toEqual([null, 'work']);
  });
});

describe.each(STATE_NAMES)('when %s is corrupt', (name) => {
  test('the setup keeps working and the value is in quarantine', async () => {
    const { phone, values } = await startUsedPhone();
    values.set(getStorageKey(name), '{"cut off');
    await phone.restartProcess();
    expect([getProblem(phone), getActiveProfileId(phone)]).toEqual(['corruptState', 'work']);
    expect(values.get(`${getStorageKey(name)}.quarantine.1`)).toBe('{"cut off');
  });

  test('discarding it ends the problem for good', async () => {
    const { phone, values } = await startUsedPhone();
    values.set(getStorageKey(name), '{"cut off');
    await phone.restartProcess();
    await phone.engine.discardCorruptData();
    await phone.restartProcess();
    expect(getProblem(phone)).toBeNull();
  });
});

test('data from a newer version is left untouched, also by a restore', async () => {
  const { phone, values } = await startUsedPhone();
  values.set(getStorageKey('schemaVersion'), '2');
  const expectedValues = new Map(values);
  await phone.restartProcess();
  await restoreLatestBackup(phone);
  expect([getProblem(phone), values]).toEqual(['newerVersion', expectedValues]);
});

describe('a failed write', () => {
  async function failSave() {
    const { phone } = await startUsedPhone();
    const multiSet = jest
      .spyOn(phone.services.storage, 'multiSet')
      .mockRejectedValue(new Error('Disk full'));
    const result = await phone.engine.saveProfile(gym);
    return { phone, multiSet, result };
  }

  test('is reported and keeps the edit in memory', async () => {
    const { phone, result } = await failSave();
    expect([result.status, getProblem(phone)]).toEqual(['notStored', 'writeFailed']);
    expect(getData(phone).profiles.at(-1)).toMatchObject(gym);
  });

  test('is made up for by Retry', async () => {
    const { phone, multiSet } = await failSave();
    multiSet.mockRestore();
    await phone.engine.retryStorage();
    await phone.restartProcess();
    expect(getData(phone).profiles.at(-1)).toMatchObject(gym);
  });

  test('does not keep a profile from reaching the device', async () => {
    const { phone } = await failSave();
    await phone.engine.activateProfile('meeting', { source: 'manual' });
    expect(phone.getState().deviceValues.ringerMode).toBe('silent');
  });
});
