import { describeSystemPanel } from '@/platform/settings/system-panels';
import type { Notifications, UserActionNotification } from '@/ports/notifications';

import type { HomeModule, UserActionContent } from '../../../modules/attune-device/src/home-module';
import { createStatusPresenter, type NotificationLibrary } from './status-notification';

type Dependencies = {
  homeModule: Pick<HomeModule, 'showUserActions' | 'cancelUserActions' | 'showAlert' | 'playSound'>;
  library: NotificationLibrary;
  apiLevel: number;
  showToast: (text: string) => void;
  addForegroundListener: (listener: () => Promise<void>) => void;
};

/** Android shows no more action buttons than this. */
const MAX_BUTTON_COUNT = 3;

/** Ends a ringtone that loops. */
const MAX_SOUND_DURATION_MS = 10_000;

function toUserActionContent(
  { title, body, actions }: UserActionNotification,
  apiLevel: number,
): UserActionContent {
  const buttons = actions.slice(0, MAX_BUTTON_COUNT).map(({ key, value, label }) => ({
    label,
    panelJson: JSON.stringify(describeSystemPanel(key, value, apiLevel)),
  }));
  const onlyButton = buttons.length === 1 ? buttons[0] : undefined;
  return { title, body, buttons, tapPanelJson: onlyButton?.panelJson ?? null };
}

export function createAndroidNotifications(dependencies: Dependencies): Notifications {
  const { homeModule, library, apiLevel } = dependencies;
  const { setStatus, restoreStatus } = createStatusPresenter(library);
  dependencies.addForegroundListener(restoreStatus);

  return {
    setStatus,
    setUserActions: (notification) =>
      notification === null
        ? homeModule.cancelUserActions()
        : homeModule.showUserActions(toUserActionContent(notification, apiLevel)),
    showAlert: (title, body) => homeModule.showAlert(title, body),
    showToast: (text) => Promise.resolve(dependencies.showToast(text)),
    playSound: (uri) => homeModule.playSound(uri, MAX_SOUND_DURATION_MS),
  };
}
