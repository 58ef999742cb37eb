import type { Preferences } from '@/domain/app-settings';
import type { SettingKey, SettingValues } from '@/domain/settings/setting-values';
import type { Reading, SourceType } from '@/domain/triggers/source-state';
import type { LaunchOrigin } from '@/ports/app-window';
import type { CatalogItem } from '@/ports/device-catalogs';
import type { HomeScreenProfile, HomeScreenSnapshot } from '@/ports/home-screen';
import type { Locale } from '@/ports/locale';
import type { StatusNotification, UserActionNotification } from '@/ports/notifications';
import type { PermissionId, ShizukuState } from '@/ports/permissions';
import type { Unsubscribe } from '@/ports/unsubscribe';

type Readings = { [Type in SourceType]?: Reading<Type> | null };

/** Everything about the fake phone that outlives the app's process. It is plain JSON. */
export type PhoneState = {
  apiLevel: number;
  locale: Locale;

  /** Added to the base clock. */
  clockOffsetMs: number;
  /** Whether the base clock of the browser's phone follows real time. */
  isClockRunning: boolean;
  alarmMs: number | null;
  isAlarmArmed: boolean;
  isBackgroundRequired: boolean;

  deviceValues: SettingValues;
  deniedSettings: SettingKey[];
  unsupportedSettings: SettingKey[];

  /** A missing or null reading is "no answer". */
  readings: Readings;
  /** The connections that return when their radio is switched on again. */
  suspendedReadings: Pick<Readings, 'wifi' | 'bluetooth'>;
  deniedSources: SourceType[];
  unsupportedSources: SourceType[];

  deniedPermissions: PermissionId[];
  shizuku: ShizukuState;
  /** Whether the owner accepts permission prompts. */
  grantsRequests: boolean;

  catalogs: Record<'apps' | 'bluetoothDevices' | 'calendars' | 'sounds' | 'images', CatalogItem[]>;
  backupFiles: Record<string, string>;
  /** The text of each file in shared storage, by name. */
  documents: Record<string, string>;
  sharedFiles: { name: string; text: string }[];
  /** The operation that the storage of the browser's phone rejects. */
  storageFailure: 'read' | 'write' | null;

  statusNotification: StatusNotification | null;
  userActionNotification: UserActionNotification | null;
  alerts: { title: string; body: string }[];
  toasts: string[];
  playedSoundUris: string[];
  openedPanels: (SettingKey | 'battery')[];

  homeScreen: HomeScreenSnapshot | null;
  pinnedShortcuts: HomeScreenProfile[];
  /** What opened the window, until the app takes it. */
  launchOrigin: LaunchOrigin | null;
  isWindowInFront: boolean;
  windowTheme: Preferences['theme'];
};

const DEFAULT_PHONE_STATE: PhoneState = {
  apiLevel: 36,
  locale: { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 },
  clockOffsetMs: 0,
  isClockRunning: false,
  alarmMs: null,
  isAlarmArmed: false,
  isBackgroundRequired: false,
  deviceValues: {},
  deniedSettings: [],
  unsupportedSettings: [],
  readings: {},
  suspendedReadings: {},
  deniedSources: [],
  unsupportedSources: [],
  deniedPermissions: [],
  shizuku: 'ready',
  grantsRequests: true,
  catalogs: { apps: [], bluetoothDevices: [], calendars: [], sounds: [], images: [] },
  backupFiles: {},
  documents: {},
  sharedFiles: [],
  storageFailure: null,
  statusNotification: null,
  userActionNotification: null,
  alerts: [],
  toasts: [],
  playedSoundUris: [],
  openedPanels: [],
  homeScreen: null,
  pinnedShortcuts: [],
  launchOrigin: null,
  isWindowInFront: true,
  windowTheme: 'system',
};

export type PhoneStore = {
  getState: () => PhoneState;
  updateState: (changes: Partial<PhoneState>) => void;
  subscribe: (listener: (state: PhoneState, previous: PhoneState) => void) => Unsubscribe;
};

export function createPhoneStore(initialState: Partial<PhoneState>): PhoneStore {
  let state = { ...DEFAULT_PHONE_STATE, ...initialState };
  const listeners = new Set<(state: PhoneState, previous: PhoneState) => void>();
  return {
    getState: () => state,
    updateState(changes) {
      const previous = state;
      const next = { ...previous, ...changes };
      state = next;
      for (const listener of [...listeners]) listener(next, previous);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
