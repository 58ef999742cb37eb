import { readPickedFile } from '@/pages/import-export/business/read-backup';
import type { Files, PickedFile } from '@/ports/files';

import { createFakePhone } from '../../../dev/fakes/fake-phone';

function createFiles(file: PickedFile | null): Files {
  return { ...createFakePhone().services.files, pickFile: () => Promise.resolve(file) };
}

test('a file past the size limit is rejected without being read', async () => {
  const readText = jest.fn();

  const result = await readPickedFile(
    createFiles({ name: 'video.mp4', sizeBytes: 6_000_000, readText }),
  );

  expect(result).toMatchObject({ status: 'failed', cause: 'The file is larger than 5 MB' });
  expect(readText).not.toHaveBeenCalled();
});

test('a failed read is not reported as an invalid file', async () => {
  const readText = () => Promise.reject(new Error('EIO'));

  const result = await readPickedFile(
    createFiles({ name: 'attune.json', sizeBytes: 100, readText }),
  );

  expect(result).toMatchObject({ status: 'failed', title: 'Could not read the file' });
});

test('a cancelled picker is not a failure', async () => {
  expect(await readPickedFile(createFiles(null))).toEqual({ status: 'cancelled' });
});
