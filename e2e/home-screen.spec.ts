import type { Frame, Locator, Page } from '@playwright/test';

import { SAMPLE_PROFILES, SAMPLE_SEED } from '../dev/sample-data';
import type { AppDriver, OpenOptions } from './support/app-driver';
import { expect, test } from './support/fixtures';
import {
  chooseRadio,
  getSettingValue,
  openSimulator,
  pressButton,
  showLauncher,
} from './support/simulator-page';

const PROFILE_SEED = { profiles: SAMPLE_PROFILES };

async function openHomeScreenTab(page: Page, app: AppDriver, options: OpenOptions): Promise<void> {
  await openSimulator(app, options);
  await chooseRadio(page, 'Home screen');
}

async function chooseNightAction(frame: Frame, action: string): Promise<void> {
  await frame.getByTestId('row-name').getByText('Night').click({ delay: 800 });
  await pressButton(frame.getByRole('dialog', { name: 'Night' }), action);
}

const getActivator = (app: AppDriver): Locator =>
  app.getFrame().getByRole('dialog', { name: 'Switch profile' });
const getButton = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
const getGroup = (page: Page, name: string): Locator => page.getByRole('group', { name });
const getLatestLogEntry = async (app: AppDriver) => (await app.getData()).log.at(-1);

test('the widgets, the tile and the notification name the active profile', async ({
  page,
  app,
}) => {
  await openHomeScreenTab(page, app, { seed: SAMPLE_SEED });
  await expect(getButton(page, 'Icon widget')).toContainText('Work');
  await expect(getButton(page, 'One-row widget')).toContainText(/Work.*Office hours/);
  await expect(getGroup(page, 'List widget')).toContainText('Work is active');
  await expect(getButton(page, 'Quick Settings tile')).toContainText('Work');
  await expect(getGroup(page, 'Status notification')).toContainText(/Work.*Office hours/);
});

test('the icon widget has a short label while no profile is active', async ({ page, app }) => {
  await openHomeScreenTab(page, app, { seed: PROFILE_SEED });
  await expect(getButton(page, 'Icon widget')).toContainText('No profile');
});

test('the list widget activates a profile with the app at the back', async ({ page, app }) => {
  await openSimulator(app, { seed: PROFILE_SEED });
  await pressButton(await showLauncher(page), 'Work');

  await expect(getSettingValue(page, 'Ringer mode')).toHaveText('Vibrate');
  expect(await getLatestLogEntry(app)).toMatchObject({ profileId: 'work', source: 'widget' });
  expect(await app.getState()).toMatchObject({ isWindowInFront: false });
});

test('the list widget omits profiles that are not in the Activator', async ({ page, app }) => {
  await openHomeScreenTab(page, app, {
    seed: { profiles: [{ id: 'Shown' }, { id: 'Hidden', showInActivator: false }] },
  });
  await expect(getGroup(page, 'List widget')).toContainText('Shown');
  await expect(getGroup(page, 'List widget')).not.toContainText('Hidden');
});

for (const name of ['Icon widget', 'One-row widget', 'Quick Settings tile']) {
  test(`"${name}" opens the Activator`, async ({ page, app }) => {
    await openHomeScreenTab(page, app, { seed: PROFILE_SEED });
    await pressButton(page, name);
    await expect(getActivator(app)).toBeVisible();
  });
}

test('the status notification opens the Activator', async ({ page, app }) => {
  await openHomeScreenTab(page, app, { seed: SAMPLE_SEED });
  await getGroup(page, 'Status notification').getByText('Office hours').click();
  await expect(getActivator(app)).toBeVisible();
});

test('a choice in the Activator over the launcher returns to the launcher', async ({
  page,
  app,
}) => {
  await openSimulator(app, { seed: PROFILE_SEED });
  const launcher = await showLauncher(page);
  await pressButton(launcher, 'Icon widget');
  await pressButton(getActivator(app), 'Night');
  await expect(launcher.getByRole('button', { name: 'Icon widget' })).toContainText('Night');
});

test('the app icon opens the Editor', async ({ page, app }) => {
  await openSimulator(app, { seed: PROFILE_SEED });
  const heading = app.getFrame().getByRole('heading', { name: 'Profiles' });
  const launcher = await showLauncher(page);
  await expect(heading).toBeHidden();
  await pressButton(launcher, 'Attune app icon');
  await expect(heading).toBeVisible();
});

test('a pinned shortcut activates its profile', async ({ page, app }) => {
  await openHomeScreenTab(page, app, { seed: PROFILE_SEED });
  await chooseNightAction(app.getFrame(), 'Add to home screen');
  await pressButton(page, 'Night shortcut');

  await expect(getSettingValue(page, 'Ringer mode')).toHaveText('Do not disturb');
  expect(await getLatestLogEntry(app)).toMatchObject({ profileId: 'night', source: 'shortcut' });
});

test('a pinned shortcut follows a rename', async ({ page, app }) => {
  await openHomeScreenTab(page, app, { seed: PROFILE_SEED });
  const frame = app.getFrame();
  await chooseNightAction(frame, 'Add to home screen');
  await frame.getByTestId('row-name').getByText('Night').click();
  await frame.getByRole('textbox', { name: 'Name' }).fill('Sleep');
  await pressButton(frame, 'Save');
  await expect(getButton(page, 'Sleep shortcut')).toBeEnabled();
});

test('a pinned shortcut is disabled when its profile is deleted', async ({ page, app }) => {
  await openHomeScreenTab(page, app, { seed: PROFILE_SEED });
  const frame = app.getFrame();
  await chooseNightAction(frame, 'Add to home screen');
  await chooseNightAction(frame, 'Delete');
  await pressButton(frame.getByRole('dialog', { name: 'Delete “Night”?' }), 'Delete');
  await expect(getButton(page, 'Night shortcut')).toBeDisabled();
});

test('"Resume events" in the notification returns to the paused event', async ({ page, app }) => {
  await openHomeScreenTab(page, app, { seed: SAMPLE_SEED });
  await app.activateProfile('night');
  const notification = getGroup(page, 'Status notification');
  await pressButton(notification, 'Resume events');
  await expect(notification).toContainText(/Work.*Running: Office hours/);
});

test('without Shizuku, the one-tap notification switches the radio and goes', async ({
  page,
  app,
}) => {
  await openHomeScreenTab(page, app, {
    seed: PROFILE_SEED,
    state: { shizuku: 'notInstalled', deviceValues: { bluetooth: false } },
  });
  await app.activateProfile('car');
  const notification = getGroup(page, 'One-tap notification');
  await pressButton(notification, 'Turn Bluetooth on');
  await expect(getSettingValue(page, 'Bluetooth')).toHaveText('On');
  await expect(notification).toBeHidden();
});

test('an alert about unreadable data opens the app', async ({ page, app }) => {
  await openHomeScreenTab(page, app, { seed: PROFILE_SEED, storage: { 'attune.profiles': '{' } });
  const launcher = await showLauncher(page);
  await getGroup(page, 'Alert').getByText('Attune could not read your profiles').click();
  await expect(launcher).toBeHidden();
});
