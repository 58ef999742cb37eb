import omit from 'lodash/omit';

import { upsertItem } from '@/domain/collections';
import type { Services } from '@/ports/services';

import type { PhoneState, PhoneStore } from './phone-state';

type Outputs = Pick<
  Services,
  'appWindow' | 'backupDirectory' | 'homeScreen' | 'notifications' | 'scheduler'
>;

/** The ports whose fakes only record what the app sends them. */
export function createFakeOutputs({ getState, updateState, subscribe }: PhoneStore): Outputs {
  const recordChanges = (changes: Partial<PhoneState>): Promise<void> =>
    Promise.resolve(updateState(changes));

  return {
    scheduler: {
      setAlarm: (alarmMs) => recordChanges({ alarmMs, isAlarmArmed: alarmMs !== null }),
      getAlarmMs: () => Promise.resolve(getState().alarmMs),
      setBackgroundRequired: (isBackgroundRequired) => recordChanges({ isBackgroundRequired }),
    },

    notifications: {
      setStatus: (statusNotification) => recordChanges({ statusNotification }),
      setUserActions: (userActionNotification) => recordChanges({ userActionNotification }),
      showAlert: (title, body) =>
        recordChanges({ alerts: [...getState().alerts, { title, body }] }),
      showToast: (text) => recordChanges({ toasts: [...getState().toasts, text] }),
      playSound: (uri) => recordChanges({ playedSoundUris: [...getState().playedSoundUris, uri] }),
    },

    homeScreen: {
      updateSnapshot(homeScreen) {
        const pinnedShortcuts = getState().pinnedShortcuts.map(
          (shortcut) => homeScreen.profiles.find(({ id }) => id === shortcut.id) ?? shortcut,
        );
        return recordChanges({ homeScreen, pinnedShortcuts });
      },
      async pinShortcut(profile) {
        await recordChanges({ pinnedShortcuts: upsertItem(getState().pinnedShortcuts, profile) });
        return true;
      },
    },

    appWindow: {
      async takeLaunchOrigin() {
        const { launchOrigin } = getState();
        await recordChanges({ launchOrigin: null });
        return launchOrigin;
      },
      subscribeToLaunches: (listener) =>
        subscribe(({ launchOrigin }, previous) => {
          if (launchOrigin === null || launchOrigin === previous.launchOrigin) return;
          updateState({ launchOrigin: null });
          listener(launchOrigin, previous.isWindowInFront);
        }),
      moveToBack: () => recordChanges({ isWindowInFront: false }),
      setTheme: (windowTheme) => updateState({ windowTheme }),
    },

    backupDirectory: {
      listNames: () => Promise.resolve(Object.keys(getState().backupFiles)),
      readFile(name) {
        const text = getState().backupFiles[name];
        if (text === undefined) return Promise.reject(new Error(`No backup file named "${name}"`));
        return Promise.resolve(text);
      },
      writeFile: (name, text) =>
        recordChanges({ backupFiles: { ...getState().backupFiles, [name]: text } }),
      deleteFile: (name) => recordChanges({ backupFiles: omit(getState().backupFiles, [name]) }),
    },
  };
}
