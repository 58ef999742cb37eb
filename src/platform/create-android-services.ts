import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import * as Battery from 'expo-battery';
import * as Calendar from 'expo-calendar';
import { randomUUID } from 'expo-crypto';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';

import type { Clock } from '@/ports/clock';
import type { Services } from '@/ports/services';

import type { RuntimeModule } from '../../modules/attune-device/src/runtime-module';
import type { SettingsModule } from '../../modules/attune-device/src/settings-module';
import type { SourcesModule } from '../../modules/attune-device/src/sources-module';
import { createDeviceServices } from './create-device-services';
import { createHomeServices } from './create-home-services';
import { getPermissionStatus } from './permissions/permission-status';
import { haptics } from './runtime/haptics';
import { readLocale } from './runtime/locale';
import { createScheduler } from './runtime/scheduler';
import { type AndroidTriggerSource, createTriggerSource } from './sources/create-trigger-source';
import { createSourceAdapters } from './sources/source-adapters';

/** `checkTaskName` names the expo-task-manager task that runs the periodic check. */
export function createAndroidServices(
  checkTaskName: string,
): Services & { triggerSource: AndroidTriggerSource } {
  const clock: Clock = { getNowMs: () => Date.now() };
  const deviceServices = createDeviceServices();
  const settingsModule = requireNativeModule<SettingsModule>('AttuneSettings');
  const deviceInfo = settingsModule.getDeviceInfo();
  const sourceLibraries = { battery: Battery, calendar: Calendar, location: Location };

  return {
    ...deviceServices,
    ...createHomeServices(),
    clock,
    haptics,
    scheduler: createScheduler(
      requireNativeModule<RuntimeModule>('AttuneRuntime'),
      BackgroundTask,
      checkTaskName,
    ),
    storage: AsyncStorage,
    triggerSource: createTriggerSource(
      requireNativeModule<SourcesModule>('AttuneSources'),
      createSourceAdapters(sourceLibraries, clock),
      {
        ...deviceServices.permissions,
        getStatus: (id) => getPermissionStatus(settingsModule, deviceInfo, id),
      },
    ),
    createId: randomUUID,
    getLocale: () => readLocale(Localization),
  };
}
