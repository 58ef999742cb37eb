import { describeSystemPanel } from '@/platform/settings/system-panels';
import type { UserAction } from '@/ports/notifications';

import { API_LEVEL, createNotificationHarness } from './notification-harness';

const BLUETOOTH: UserAction = { key: 'bluetooth', value: true, label: 'Turn on Bluetooth' };
const WIFI: UserAction = { key: 'wifi', value: false, label: 'Turn off Wi-Fi' };
const NFC: UserAction = { key: 'nfc', value: true, label: 'Turn on NFC' };
const HOTSPOT: UserAction = { key: 'hotspot', value: true, label: 'Turn on hotspot' };

function getPanelJson({ key, value }: UserAction) {
  return JSON.stringify(describeSystemPanel(key, value, API_LEVEL));
}

async function showUserActions(actions: UserAction[]) {
  const { notifications, homeModule } = createNotificationHarness();
  await notifications.setUserActions({ title: 'Car', body: 'Needs a tap', actions });
  return homeModule.showUserActions.mock.calls[0]![0];
}

test('with one setting, a tap on the notification opens its system panel', async () => {
  expect((await showUserActions([BLUETOOTH])).tapPanelJson).toBe(getPanelJson(BLUETOOTH));
});

test('with several settings, a tap on the notification opens the app', async () => {
  expect((await showUserActions([BLUETOOTH, WIFI])).tapPanelJson).toBeNull();
});

test('each setting gets a button that opens its system panel', async () => {
  expect((await showUserActions([BLUETOOTH, WIFI])).buttons).toEqual([
    { label: 'Turn on Bluetooth', panelJson: getPanelJson(BLUETOOTH) },
    { label: 'Turn off Wi-Fi', panelJson: getPanelJson(WIFI) },
  ]);
});

test('there are at most three buttons', async () => {
  expect((await showUserActions([BLUETOOTH, WIFI, NFC, HOTSPOT])).buttons).toHaveLength(3);
});

test('null removes the notification for settings', async () => {
  const { notifications, homeModule } = createNotificationHarness();
  await notifications.setUserActions(null);
  expect(homeModule.cancelUserActions).toHaveBeenCalledTimes(1);
});

test('an alert shows its title and body', async () => {
  const { notifications, homeModule } = createNotificationHarness();
  await notifications.showAlert('Driving was stopped', 'It kept restarting.');
  expect(homeModule.showAlert).toHaveBeenCalledWith('Driving was stopped', 'It kept restarting.');
});

test('a toast shows its text', async () => {
  const { notifications, showToast } = createNotificationHarness();
  await notifications.showToast('Work is active');
  expect(showToast).toHaveBeenCalledWith('Work is active');
});

test('a start sound plays for at most ten seconds', async () => {
  const { notifications, homeModule } = createNotificationHarness();
  await notifications.playSound('content://media/internal/audio/media/7');
  expect(homeModule.playSound).toHaveBeenCalledWith(
    'content://media/internal/audio/media/7',
    10_000,
  );
});
