import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import type { Files } from '@/ports/files';

import type { SettingsModule } from '../../../modules/attune-device/src/settings-module';

type FileLibraries = {
  native: SettingsModule;
  fileSystem: Pick<typeof FileSystem, 'File' | 'Paths'>;
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
};

const MIME_TYPE = 'application/json';

export function createFiles({ native, fileSystem, documentPicker, sharing }: FileLibraries): Files {
  const { File, Paths } = fileSystem;
  return {
    saveFile: (name, text) => native.saveDocument(name, MIME_TYPE, text),

    async shareFile(name, text) {
      // The file stays in the cache, because the receiving app may read it after the sheet closes.
      const file = new File(Paths.cache, name);
      file.write(text);
      await sharing.shareAsync(file.uri, { mimeType: MIME_TYPE });
    },

    async pickFile() {
      // Providers disagree on the MIME type of JSON, so every type is offered. With no copy, an
      // oversized file can be refused before any of it is read.
      const { assets } = await documentPicker.getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
    },
  };
}
