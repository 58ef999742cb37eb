import { createFiles } from '@/platform/files/files';

import { createFakeSettingsModule } from '../settings/fake-settings-module';
import { createFakeFileSystem } from './fake-file-system';

function createTestFiles() {
  const { native } = createFakeSettingsModule();
  const { contents, fileSystem } = createFakeFileSystem();
  const documentPicker = { getDocumentAsync: jest.fn() };
  const sharing = { shareAsync: jest.fn() };
  const files = createFiles({ native, fileSystem, documentPicker, sharing });
  return { files, native, contents, documentPicker, sharing };
}

test('saving offers the text as JSON in the system dialog', async () => {
  const { files, native } = createTestFiles();
  const saveDocument = jest.spyOn(native, 'saveDocument');

  await files.saveFile('attune.json', '{}');

  expect(saveDocument).toHaveBeenCalledWith('attune.json', 'application/json', '{}');
});

test('sharing hands over a file with the given name and text', async () => {
  const { files, contents, sharing } = createTestFiles();

  await files.shareFile('attune.json', '{}');

  expect(sharing.shareAsync).toHaveBeenCalledWith('file:///cache/attune.json', expect.anything());
  expect(contents.get('file:///cache/attune.json')).toBe('{}');
});

test('a cancelled pick returns null', async () => {
  const { files, documentPicker } = createTestFiles();
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('a picked file has its name, size and text', async () => {
  const { files, contents, documentPicker } = createTestFiles();
  contents.set('content://downloads/1', '{}');
  documentPicker.getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'attune.json', uri: 'content://downloads/1' }],
  });

  const file = await files.pickFile();

  expect([file?.name, file?.sizeBytes, await file?.readText()]).toEqual(['attune.json', 2, '{}']);
});
