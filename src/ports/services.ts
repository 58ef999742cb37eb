import type { AppWindow } from './app-window';
import type { Clock, Scheduler } from './clock';
import type { DeviceCatalogs } from './device-catalogs';
import type { DeviceSettings } from './device-settings';
import type { BackupDirectory, Files } from './files';
import type { Haptics } from './haptics';
import type { HomeScreen } from './home-screen';
import type { KeyValueStorage } from './key-value-storage';
import type { Locale } from './locale';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { TriggerSource } from './trigger-source';

/** Everything outside the app. An entry point builds one and hands it in. */
export type Services = {
  appWindow: AppWindow;
  backupDirectory: BackupDirectory;
  catalogs: DeviceCatalogs;
  clock: Clock;
  deviceSettings: DeviceSettings;
  files: Files;
  haptics: Haptics;
  homeScreen: HomeScreen;
  notifications: Notifications;
  permissions: Permissions;
  pickers: Pickers;
  scheduler: Scheduler;
  storage: KeyValueStorage;
  triggerSource: TriggerSource;
  createId: () => string;
  getLocale: () => Locale;
};
