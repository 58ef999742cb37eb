import type { Page } from '@playwright/test';

import { SAMPLE_SEED } from '../dev/sample-data';
import { getRowNames } from './support/editor-actions';
import { expect, test } from './support/fixtures';

const getSaveButton = (page: Page) => page.getByRole('button', { name: 'Turn on', exact: true });

test('a new user silences the phone at work in two taps', async ({ page, app }) => {
  await app.open({});
  await page.getByRole('button', { name: 'Quiet at work' }).click();
  await getSaveButton(page).click();

  await expect(getRowNames(page)).toHaveText(['Work']);
  await expect.poll(() => app.getDeviceValues()).toMatchObject({ ringerMode: 'vibrate' });
});

test('opening a template creates nothing', async ({ page, app }) => {
  await app.open({ route: '/template/work' });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No profiles yet')).toBeVisible();
});

test('a double tap creates one profile and one event', async ({ page, app }) => {
  await app.open({ route: '/template/battery' });
  await getSaveButton(page).dblclick();

  await expect(getRowNames(page)).toHaveText(['Saver']);
  expect((await app.getData()).events).toHaveLength(1);
});

test('the add flow offers the templates', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED });
  await page.getByRole('button', { name: 'Add profile' }).click();
  await page.getByRole('button', { name: 'Dim at night' }).click();
  await getSaveButton(page).click();

  await expect(getRowNames(page).last()).toHaveText('Night 2');
});

test('a template gives the reason for the permission that it needs', async ({ page, app }) => {
  await app.open({
    route: '/template/work',
    state: { deniedPermissions: ['doNotDisturb', 'calendar'] },
  });
  await getSaveButton(page).click();
  const dialog = page.getByRole('dialog', { name: 'Attune needs Do not disturb access' });
  await expect(dialog).toContainText('Changes the ringer mode');

  await dialog.getByRole('button', { name: 'Continue' }).click();

  await expect.poll(() => app.getDeviceValues()).toMatchObject({ ringerMode: 'vibrate' });
});

test('the car template says that Bluetooth needs a tap without Shizuku', async ({ page, app }) => {
  await app.open({
    route: '/template/car',
    state: { shizuku: 'notInstalled', deniedPermissions: ['bluetooth'] },
  });
  await expect(page.getByText('Android will ask you to confirm it with a tap')).toBeVisible();
});

test('the car template does not accept just any Bluetooth device', async ({ page, app }) => {
  await app.open({ route: '/template/car' });
  await page.getByRole('radio', { name: 'Bluetooth' }).click();
  await getSaveButton(page).click();

  await expect(page.getByText('Choose your car’s Bluetooth device')).toBeVisible();
  expect((await app.getData()).events).toEqual([]);
});

test('saving again after a failed save creates one event', async ({ page, app }) => {
  await app.open({ route: '/template/work' });
  await app.changeState({ storageFailure: 'write' });
  await getSaveButton(page).click();
  await expect(page.getByText('Could not save').filter({ visible: true })).toBeVisible();

  await app.changeState({ storageFailure: null });
  await getSaveButton(page).click();

  await expect(getRowNames(page)).toHaveText(['Work']);
  expect((await app.getData()).events).toHaveLength(1);
});

test('the battery template starts at the chosen level', async ({ page, app }) => {
  await app.open({ route: '/template/battery' });
  // The middle of the track is about 40%.
  await page.getByRole('slider', { name: 'Unplugged and down to' }).click();
  await getSaveButton(page).click();
  await expect(getRowNames(page)).toHaveText(['Saver']);

  await app.setReading('battery', { levelPct: 35, isCharging: false });

  expect(await app.getDeviceValues()).toMatchObject({ autoSync: false });
});
