import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import * as Battery from 'expo-battery';
import * as Calendar from 'expo-calendar';
import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';
import * as Sharing from 'expo-sharing';

import type { Clock } from '@/ports/clock';
import type { Services } from '@/ports/services';

import type { RuntimeModule } from '../../modules/attune-device/src/runtime-module';
import type { SettingsModule } from '../../modules/attune-device/src/settings-module';
import type { SourcesModule } from '../../modules/attune-device/src/sources-module';
import { createDeviceCatalogs } from './catalogs/device-catalogs';
import { createHomeServices } from './create-home-services';
import { createBackupDirectory } from './files/backup-directory';
import { createFiles } from './files/files';
import { createPermissions } from './permissions/permissions';
import { createPickers } from './pickers/pickers';
import { haptics } from './runtime/haptics';
import { readLocale } from './runtime/locale';
import { createScheduler } from './runtime/scheduler';
import { createDeviceSettings } from './settings/device-settings';
import { type AndroidTriggerSource, createTriggerSource } from './sources/create-trigger-source';
import { createSourceAdapters } from './sources/source-adapters';

/** `checkTaskName` names the expo-task-manager task that runs the periodic check. */
export function createAndroidServices(
  checkTaskName: string,
): Services & { triggerSource: AndroidTriggerSource } {
  const clock: Clock = { getNowMs: () => Date.now() };
  const settingsModule = requireNativeModule<SettingsModule>('AttuneSettings');
  const permissions = createPermissions(settingsModule);
  const sourceLibraries = { battery: Battery, calendar: Calendar, location: Location };

  return {
    ...createHomeServices(),
    backupDirectory: createBackupDirectory(FileSystem),
    catalogs: createDeviceCatalogs(settingsModule),
    clock,
    deviceSettings: createDeviceSettings(settingsModule),
    files: createFiles({
      native: settingsModule,
      fileSystem: FileSystem,
      documentPicker: DocumentPicker,
      sharing: Sharing,
    }),
    haptics,
    permissions,
    pickers: createPickers(settingsModule),
    scheduler: createScheduler(
      requireNativeModule<RuntimeModule>('AttuneRuntime'),
      BackgroundTask,
      checkTaskName,
    ),
    storage: AsyncStorage,
    triggerSource: createTriggerSource(
      requireNativeModule<SourcesModule>('AttuneSources'),
      createSourceAdapters(sourceLibraries, clock),
      permissions,
    ),
    createId: randomUUID,
    getLocale: () => readLocale(Localization),
  };
}
