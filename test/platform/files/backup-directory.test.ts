import { createBackupDirectory } from '@/platform/files/backup-directory';

import { createFakeFileSystem } from './fake-file-system';

function createTestDirectory() {
  const { contents, fileSystem } = createFakeFileSystem();
  return { contents, fileSystem, directory: createBackupDirectory(fileSystem) };
}

test('a written backup can be read', async () => {
  const { directory } = createTestDirectory();

  await directory.writeFile('first.json', '{}');

  expect(await directory.readFile('first.json')).toBe('{}');
});

test('the list has every backup that was not deleted', async () => {
  const { directory } = createTestDirectory();
  await directory.writeFile('first.json', '{}');
  await directory.writeFile('second.json', '{}');

  await directory.deleteFile('first.json');

  expect(await directory.listNames()).toEqual(['second.json']);
});

test('an interrupted write leaves no truncated backup', async () => {
  const { directory, fileSystem, contents } = createTestDirectory();
  fileSystem.File.prototype.write = function () {
    contents.set(this.uri, '{');
    throw new Error('ENOSPC');
  };

  await expect(directory.writeFile('first.json', '{}')).rejects.toThrow('ENOSPC');

  expect(await directory.listNames()).toEqual([]);
});
