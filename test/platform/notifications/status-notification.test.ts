import type { Notification } from 'expo-notifications';

import type { StatusNotification } from '@/ports/notifications';

import { listFiles, readModuleFiles } from '../../android/module-files';
import { createNotificationHarness } from './notification-harness';

function createStatus(overrides: Partial<StatusNotification> = {}): StatusNotification {
  return {
    title: 'Work',
    body: 'Office hours',
    color: '#3B6FE0',
    canResumeEvents: false,
    ...overrides,
  };
}

async function postStatus(overrides: Partial<StatusNotification> = {}) {
  const harness = createNotificationHarness();
  await harness.notifications.setStatus(createStatus(overrides));
  return { ...harness, content: [...harness.shade.values()][0] };
}

test('the status shows its text in the colour of the profile', async () => {
  const { content } = await postStatus();
  expect(content).toMatchObject({ title: 'Work', body: 'Office hours', color: '#3B6FE0' });
});

test('the status is ongoing and stays after a tap', async () => {
  expect((await postStatus()).content).toMatchObject({ sticky: true, autoDismiss: false });
});

test('the status is posted to a channel without sound or vibration', async () => {
  const { library } = await postStatus();
  const { channelId } = library.scheduleNotificationAsync.mock.calls[0]![0].trigger as {
    channelId: string;
  };
  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
    channelId,
    expect.objectContaining({ sound: null, enableVibrate: false }),
  );
});

test('the monochrome style sets no colour', async () => {
  expect((await postStatus({ color: null })).content).not.toHaveProperty('color');
});

test('there is no action while nothing can be resumed', async () => {
  expect((await postStatus()).content).not.toHaveProperty('categoryIdentifier');
});

test('"Resume events" goes to the Kotlin receiver without opening the app', async () => {
  const [, receiverSource] = listFiles(readModuleFiles(), '/StatusNotificationReceiver.kt')[0]!;
  const identifier = /RESUME_ACTION_ID = "(\w+)"/.exec(receiverSource)![1];
  const { content, library } = await postStatus({ canResumeEvents: true });
  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(content?.categoryIdentifier, [
    { identifier, buttonTitle: 'Resume events', options: { opensAppToForeground: false } },
  ]);
});

test('a new status replaces the previous one', async () => {
  const { notifications, shade } = await postStatus();
  await notifications.setStatus(createStatus({ title: 'Home' }));
  expect([...shade.values()].map(({ title }) => title)).toEqual(['Home']);
});

test('an unchanged status is not posted again', async () => {
  const { notifications, library } = await postStatus();
  await notifications.setStatus(createStatus());
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a return to the status on display is posted, since another may still be on its way', async () => {
  const { notifications, library } = await postStatus({ title: 'Work' });
  library.scheduleNotificationAsync.mockResolvedValueOnce(undefined);
  await notifications.setStatus(createStatus({ title: 'Home' }));
  await notifications.setStatus(createStatus({ title: 'Work' }));
  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].content.title).toBe('Work');
});

test('null removes the status', async () => {
  const { notifications, shade } = await postStatus();
  await notifications.setStatus(null);
  expect(shade.size).toBe(0);
});

test('a removal wins over a post that is still in progress', async () => {
  const { notifications, shade } = createNotificationHarness();
  const post = notifications.setStatus(createStatus());
  await Promise.all([post, notifications.setStatus(null)]);
  expect(shade.size).toBe(0);
});

test('a failed post does not block the next one', async () => {
  const { notifications, library, shade } = createNotificationHarness();
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await expect(notifications.setStatus(createStatus())).rejects.toThrow('Failed to schedule');
  await notifications.setStatus(createStatus());
  expect(shade.size).toBe(1);
});

test('a status that was swiped away returns when the app is opened', async () => {
  const { shade, enterForeground } = await postStatus();
  shade.clear();
  await enterForeground();
  expect(shade.size).toBe(1);
});

test('opening the app keeps the status of the previous process until there is a new one', async () => {
  const { shade, enterForeground } = createNotificationHarness();
  shade.set('status', { title: 'Work' });
  await enterForeground();
  expect(shade.size).toBe(1);
});

test('in the foreground the status is listed without a banner or sound', async () => {
  const handler = createNotificationHarness().library.setNotificationHandler.mock.calls[0]![0];
  expect(await handler?.handleNotification({} as Notification)).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});
