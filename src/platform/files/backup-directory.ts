import type * as FileSystem from 'expo-file-system';

import type { BackupDirectory } from '@/ports/files';

export function createBackupDirectory(
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>,
): BackupDirectory {
  const { Directory, File, Paths } = fileSystem;

  /** Runs `operation` on the existing directory; its synchronous errors become rejections. */
  async function runInDirectory<Result>(
    operation: (directory: FileSystem.Directory) => Result | Promise<Result>,
  ): Promise<Result> {
    const directory = new Directory(Paths.document, 'backups');
    directory.create({ idempotent: true });
    return operation(directory);
  }

  return {
    listNames: () => runInDirectory((directory) => directory.list().map(({ name }) => name)),
    readFile: (name) => runInDirectory((directory) => new File(directory, name).text()),
    writeFile: (name, text) =>
      runInDirectory((directory) => {
        // An interrupted write must not leave a truncated backup.
        const temporaryFile = new File(Paths.cache, `${name}.partial`);
        temporaryFile.write(text);
        return temporaryFile.move(new File(directory, name), { overwrite: true });
      }),
    deleteFile: (name) => runInDirectory((directory) => new File(directory, name).delete()),
  };
}
