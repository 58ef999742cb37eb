import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import { EMPTY_APP_DATA } from '@/domain/app-data';
import { applyBackup, previewImport } from '@/domain/backup/apply-backup';
import { backupSchema, createBackup, serializeBackup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parse-backup';

import { createSeedData } from '../../dev/fakes/seed-data';
import exportFile from '../fixtures/export-v1.json';
import { PROPERTY_OPTIONS, setupArbitrary } from '../support/arbitraries';
import { createWindow, getData, startPhone } from '../support/phone';

const FILE_TEXT = JSON.stringify(exportFile);
const backup = backupSchema.parse(exportFile);

function changeFile(path: string, value: unknown) {
  return JSON.stringify(set(cloneDeep(exportFile), path, value));
}

function listPaths(value: unknown, prefix = ''): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    prefix + key,
    ...listPaths(child, `${prefix}${key}.`),
  ]);
}

test('export then import returns any valid setup', () => {
  const nameArbitrary = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 24 })
    .map((name) => `${name}x`);
  const property = fc.property(setupArbitrary, nameArbitrary, (setup, name) => {
    const data = createSeedData({ ...setup, profiles: [...setup.profiles, { id: 'named', name }] });
    const parsed = parseBackup(serializeBackup(data));
    expect(parsed.isValid && applyBackup(EMPTY_APP_DATA, parsed.backup, 'replace', 0)).toEqual(
      data,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a replacement character that the owner typed survives an export', () => {
  const data = createSeedData({ profiles: [{ id: 'odd', name: 'A\uFFFD' }] });
  expect(parseBackup(serializeBackup(data))).toEqual({ isValid: true, backup: createBackup(data) });
});

test('an export holds no runtime state', async () => {
  const phone = await startPhone({
    events: [{ id: 'office', triggers: [createWindow('07:00', '17:00')] }],
  });
  expect(serializeBackup(getData(phone))).not.toMatch(
    /running|lastStartAt|layers|activeProfileId|"log"/,
  );
});

test('a mutated file is rejected whole or imported whole', async () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, 'home', 'office', 7),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...listPaths(exportFile)),
    valueArbitrary,
    async (path, value) => {
      const parsed = parseBackup(changeFile(path, value));
      if (!parsed.isValid) return expect(parsed.cause).toMatch(/\w/);
      const phone = await startPhone();
      await phone.engine.importBackup(parsed.backup, 'replace');
      await phone.restartProcess();
      expect(createBackup(getData(phone))).toEqual(
        createBackup(applyBackup(EMPTY_APP_DATA, parsed.backup, 'replace', 0)),
      );
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});

test.each([
  ['a byte order mark', `\uFEFF${FILE_TEXT}`],
  ['indentation and CRLF', JSON.stringify(exportFile, null, '\t').replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(Object.fromEntries(Object.entries(exportFile).reverse()))],
])('a file saved again with %s imports the same', (_title, text) => {
  expect(parseBackup(text)).toEqual({ isValid: true, backup });
});

test.each([
  ['no content', '', 'The file is empty'],
  ['a missing end', FILE_TEXT.slice(0, -9), 'The file is cut off, or is not JSON saved as UTF-8'],
  [
    'another encoding',
    Buffer.from(FILE_TEXT.replace('🏡', ''), 'latin1').toString(),
    'The file was not saved as UTF-8',
  ],
  ['other JSON', '{"name":"notes"}', 'The file was not exported by Attune'],
  [
    'deep nesting',
    '['.repeat(100_000) + ']'.repeat(100_000),
    'The file was not exported by Attune',
  ],
  ['too much text', FILE_TEXT + ' '.repeat(5 * 1024 ** 2), 'The file is larger than 5 MB'],
  [
    'a newer schema',
    changeFile('schemaVersion', 2),
    'The file is from a newer version of Attune. Update the app first',
  ],
  ['a duplicate id', changeFile('profiles.1.id', 'home'), 'Two profiles have the same id'],
  [
    'a dangling profile',
    changeFile('events.0.endProfileId', 'gone'),
    'A profile that “Office hours” uses is missing',
  ],
  [
    'a dangling event',
    changeFile('triggers.0.eventId', 'gone'),
    'A trigger belongs to an event that is missing',
  ],
  [
    'a source loop',
    changeFile('profiles.1.sourceProfileId', 'meeting'),
    'Source profile would create a loop',
  ],
  [
    'a value out of range',
    changeFile('profiles.1.settings.volumes.media', 101),
    'Profile “Work”, settings volumes media: enter a whole number from 0 to 100',
  ],
  [
    'a missing field',
    changeFile('events.0.priority', undefined),
    'Event “Office hours”, priority: missing',
  ],
  [
    'a shell option as app',
    changeFile('profiles.3.settings.launchAppId', '--user'),
    'Profile “Every setting”, settings launch app id: choose an installed app',
  ],
  [
    'an id that objects inherit',
    changeFile('triggers.0.id', '__proto__'),
    'Trigger 1, id: this id is reserved',
  ],
])('a file with %s is rejected with its cause', (_title, text, cause) => {
  expect(parseBackup(text)).toEqual({ isValid: false, cause });
});

describe('merge', () => {
  const existing = createSeedData({
    profiles: [{ id: 'gym' }, { id: 'work', name: 'Old name' }],
    events: [
      { id: 'office', triggers: [createWindow('01:00', '02:00'), createWindow('03:00', '04:00')] },
    ],
  });
  const merged = applyBackup(existing, backup, 'merge', 0);

  test('updates by id and appends the rest', () => {
    expect(merged.profiles.map(({ name }) => name)).toEqual([
      'gym',
      'Work',
      'Zuhause Süd 🏡',
      'Meeting',
      'Every setting',
    ]);
  });

  test("replaces an event's whole list of triggers", () => {
    expect(merged.triggers).toEqual(backup.triggers);
  });

  test("keeps this phone's preferences", () => {
    expect(merged.appSettings).toEqual(existing.appSettings);
  });

  test('changes nothing the second time', () => {
    expect(applyBackup(merged, backup, 'merge', 0)).toEqual(merged);
  });

  test('is previewed with what a replace would also remove', () => {
    expect(previewImport(existing, backup, 'replace', 0).profiles).toEqual({
      addedCount: 3,
      updatedCount: 1,
      removedCount: 1,
    });
  });
});
