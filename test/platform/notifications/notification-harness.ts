import type { NotificationContentInput, NotificationRequestInput } from 'expo-notifications';

import { createAndroidNotifications } from '@/platform/notifications/android-notifications';
import type { NotificationLibrary } from '@/platform/notifications/status-notification';

import type { UserActionContent } from '../../../modules/attune-device/src/home-module';

export const API_LEVEL = 36;

/** Builds the adapter on a stand-in for expo-notifications; `shade` holds what it has posted. */
export function createNotificationHarness() {
  const shade = new Map<string | undefined, NotificationContentInput>();
  const library = {
    AndroidImportance: { DEFAULT: 5 },
    setNotificationHandler: jest.fn<
      void,
      Parameters<NotificationLibrary['setNotificationHandler']>
    >(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(({ identifier, content }: NotificationRequestInput) =>
      Promise.resolve(void shade.set(identifier, content)),
    ),
    dismissNotificationAsync: (identifier: string) => Promise.resolve(shade.delete(identifier)),
    getPresentedNotificationsAsync: () =>
      Promise.resolve(
        [...shade].map(([identifier, content]) => ({ request: { identifier, content } })),
      ),
  };
  const homeModule = {
    showUserActions: jest.fn<Promise<void>, [UserActionContent]>(),
    cancelUserActions: jest.fn(),
    showAlert: jest.fn(),
    playSound: jest.fn(),
  };
  const showToast = jest.fn();
  const addForegroundListener = jest.fn<void, [() => Promise<void>]>();
  const notifications = createAndroidNotifications({
    homeModule,
    library: library as unknown as NotificationLibrary,
    apiLevel: API_LEVEL,
    showToast,
    addForegroundListener,
  });
  const enterForeground = addForegroundListener.mock.calls[0]![0];
  return { notifications, shade, library, homeModule, showToast, enterForeground };
}
