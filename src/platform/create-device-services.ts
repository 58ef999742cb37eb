import { requireNativeModule } from 'expo';
import * as documentPicker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as sharing from 'expo-sharing';

import type { Services } from '@/ports/services';

import type { SettingsModule } from '../../modules/attune-device/src/settings-module';
import { createDeviceCatalogs } from './catalogs/device-catalogs';
import { createBackupDirectory } from './files/backup-directory';
import { createFiles } from './files/files';
import { createPermissions } from './permissions/permissions';
import { createPickers } from './pickers/pickers';
import { createDeviceSettings } from './settings/device-settings';

export function createDeviceServices(): Pick<
  Services,
  'deviceSettings' | 'permissions' | 'pickers' | 'catalogs' | 'files' | 'backupDirectory'
> {
  const native = requireNativeModule<SettingsModule>('AttuneSettings');
  return {
    deviceSettings: createDeviceSettings(native),
    permissions: createPermissions(native),
    pickers: createPickers(native),
    catalogs: createDeviceCatalogs(native),
    files: createFiles({ native, fileSystem, documentPicker, sharing }),
    backupDirectory: createBackupDirectory(fileSystem),
  };
}
