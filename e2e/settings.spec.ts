import type { Page } from '@playwright/test';

import { SAMPLE_SEED } from '../dev/sample-data';
import { expect, test } from './support/fixtures';

const route = '/settings';

function chooseSegment(page: Page, label: string, option: string) {
  return page
    .getByRole('radiogroup', { name: label, exact: true })
    .getByRole('radio', { name: option })
    .click();
}

function getPermission(page: Page, label: string) {
  return page.getByRole('group', { name: label, exact: true });
}

test('the dark theme applies at once', async ({ page, app }) => {
  await app.open({ route });

  await chooseSegment(page, 'Theme', 'Dark');

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(245, 248, 251)',
  );
});

test('notification options survive a restart', async ({ page, app }) => {
  await app.open({ route });

  await page.getByRole('switch', { name: 'Status bar notification' }).click();
  await page.getByRole('switch', { name: 'Toast message' }).click();
  await chooseSegment(page, 'Icon style', 'Monochrome');
  await app.restart();

  expect((await app.getData()).appSettings).toMatchObject({
    statusBarNotif: false,
    toast: false,
    iconStyle: 'monochrome',
  });
});

test('each launch target is set separately', async ({ page, app }) => {
  await app.open({ route });

  await chooseSegment(page, 'Home icon', 'Activator');
  await chooseSegment(page, 'Widgets', 'Editor');

  expect((await app.getData()).appSettings.launchTargets).toEqual({
    home: 'activator',
    widget: 'editor',
    notif: 'activator',
  });
});

test('the global switch moves a running event to waiting', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, route });

  await page.getByRole('switch', { name: 'Events enabled' }).click();

  const { events } = await app.getData();
  expect(events.find(({ id }) => id === 'office-hours')?.state).toBe('waiting');
});

test('a failed write shows "Could not save"', async ({ page, app }) => {
  await app.open({ route });
  await app.changeState({ storageFailure: 'write' });

  await chooseSegment(page, 'Theme', 'Dark');

  await expect(page.getByText('Could not save', { exact: true }).last()).toBeVisible();
});

test('turning the status bar notification on requests its permission', async ({ page, app }) => {
  const seed = { appSettings: { statusBarNotif: false } };
  await app.open({ seed, route, state: { deniedPermissions: ['notifications'] } });

  await page.getByRole('switch', { name: 'Status bar notification' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(getPermission(page, 'Notifications')).toContainText('Allowed');
});

test('a permission that is needed now comes first and names its users', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, route, state: { deniedPermissions: ['sms', 'calendar'] } });

  await expect(page.getByRole('group').first()).toHaveAccessibleName('Calendar');
  await expect(getPermission(page, 'Calendar')).toContainText('Needed by Meetings');
});

test('Grant requests the permission', async ({ page, app }) => {
  await app.open({ route, state: { deniedPermissions: ['calendar'] } });

  await page.getByRole('button', { name: 'Grant Calendar' }).click();

  await expect(getPermission(page, 'Calendar')).toContainText('Allowed');
});

for (const [shizuku, label, actionLabel] of [
  ['notInstalled', 'Not installed', 'Get Shizuku'],
  ['notRunning', 'Not running', 'Open Shizuku'],
  ['denied', 'Not allowed', 'Allow Attune'],
] as const) {
  test(`Shizuku in state ${shizuku} offers "${actionLabel}"`, async ({ page, app }) => {
    await app.open({ route, state: { shizuku } });
    await expect(page.getByText(label, { exact: true })).toBeVisible();

    await page.getByRole('button', { name: actionLabel }).click();

    await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  });
}
