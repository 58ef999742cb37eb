import type { Appearance } from 'react-native';

import type { AppWindow, LaunchOrigin } from '@/ports/app-window';

import type { HomeModule, Launch } from '../../../modules/attune-device/src/home-module';

/**
 * The last three actions are those of LaunchIntents.kt. Any app can send them, which is harmless:
 * an origin only chooses between the Editor and the Activator.
 */
const ORIGINS_BY_ACTION = new Map<string | null, LaunchOrigin>([
  ['android.intent.action.MAIN', 'home'],
  ['app.attune.device.OPEN_FROM_WIDGET', 'widget'],
  ['app.attune.device.OPEN_ACTIVATOR', 'tile'],
  ['expo.modules.notifications.OPEN_APP_ACTION', 'notif'],
]);

function getLaunchOrigin(launch: Launch | null): LaunchOrigin | null {
  // The recent apps screen and a recreated activity repeat the intent that first opened the task.
  if (launch === null || launch.isFromHistory) return null;
  return ORIGINS_BY_ACTION.get(launch.action) ?? null;
}

export function createAndroidAppWindow(
  homeModule: Pick<HomeModule, 'takeLaunch' | 'moveTaskToBack' | 'addListener'>,
  appearance: Pick<typeof Appearance, 'setColorScheme'>,
): AppWindow {
  return {
    takeLaunchOrigin: async () => getLaunchOrigin(await homeModule.takeLaunch()),
    subscribeToLaunches(listener) {
      const subscription = homeModule.addListener('onLaunch', (launch) => {
        const origin = getLaunchOrigin(launch);
        if (origin !== null) listener(origin, launch.wasInFront);
      });
      return () => subscription.remove();
    },
    async moveToBack() {
      const isMoved = await homeModule.moveTaskToBack();
      if (!isMoved) throw new Error('moveTaskToBack returned false: the window is still in front');
    },
    setTheme: (theme) => appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
