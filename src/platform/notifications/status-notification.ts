import type * as ExpoNotifications from 'expo-notifications';
import isEqual from 'lodash/isEqual';

import type { StatusNotification } from '@/ports/notifications';

export type NotificationLibrary = Pick<
  typeof ExpoNotifications,
  | 'AndroidImportance'
  | 'dismissNotificationAsync'
  | 'getPresentedNotificationsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationCategoryAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

const NOTIFICATION_ID = 'status';
const CHANNEL_ID = 'status';
const RESUMABLE_CATEGORY_ID = 'resumable';

/** StatusNotificationReceiver.kt handles this action, so that it works with the app closed. */
const RESUME_ACTION_ID = 'resumeEvents';

type StatusPresenter = {
  setStatus: (status: StatusNotification | null) => Promise<void>;
  /** Posts the latest status again if it was swiped away or notifications were blocked. */
  restoreStatus: () => Promise<void>;
};

export function createStatusPresenter(library: NotificationLibrary): StatusPresenter {
  let latestStatus: StatusNotification | null | undefined;
  let previousUpdate: Promise<unknown> = Promise.resolve();

  /** Updates run one at a time, so that an older status never replaces a newer one. */
  function enqueueUpdate(status: StatusNotification | null): Promise<void> {
    // The library posts asynchronously, so just after another status the shade may be out of date.
    const canTrustShade = latestStatus === undefined || isEqual(latestStatus, status);
    latestStatus = status;
    const update = previousUpdate.then(async () => {
      if (status === null) {
        await library.dismissNotificationAsync(NOTIFICATION_ID);
      } else if (!canTrustShade || !(await isStatusPresented(library, status))) {
        await registerChannelAndCategory(library);
        await postStatus(library, status);
      }
    });
    previousUpdate = Promise.allSettled([update]);
    return update;
  }

  allowForegroundNotifications(library);
  return {
    setStatus: enqueueUpdate,
    async restoreStatus() {
      if (latestStatus !== undefined) await enqueueUpdate(latestStatus);
    },
  };
}

/** Without a handler, expo-notifications drops what is posted while the app is in the foreground. */
function allowForegroundNotifications(library: NotificationLibrary): void {
  library.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowList: true,
        shouldShowBanner: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
}

async function isStatusPresented(
  library: NotificationLibrary,
  status: StatusNotification,
): Promise<boolean> {
  const notifications = await library.getPresentedNotificationsAsync();
  const presented = notifications.find(({ request }) => request.identifier === NOTIFICATION_ID);
  return presented?.request.content.data?.statusJson === JSON.stringify(status);
}

async function registerChannelAndCategory(library: NotificationLibrary): Promise<void> {
  await library.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Active profile',
    // With LOW, Android can hide the status bar icon as that of a silent notification.
    importance: library.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await library.setNotificationCategoryAsync(RESUMABLE_CATEGORY_ID, [
    {
      identifier: RESUME_ACTION_ID,
      buttonTitle: 'Resume events',
      options: { opensAppToForeground: false },
    },
  ]);
}

async function postStatus(library: NotificationLibrary, status: StatusNotification): Promise<void> {
  await library.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: status.title,
      body: status.body,
      data: { statusJson: JSON.stringify(status) },
      sound: false,
      sticky: true,
      autoDismiss: false,
      ...(status.color !== null && { color: status.color }),
      ...(status.canResumeEvents && { categoryIdentifier: RESUMABLE_CATEGORY_ID }),
    },
    trigger: { channelId: CHANNEL_ID },
  });
}
