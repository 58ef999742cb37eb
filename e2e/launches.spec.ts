import type { Page } from '@playwright/test';

import type { LaunchTarget } from '@/domain/app-settings';

import type { Seed } from '../dev/fakes/seed-data';
import { SAMPLE_PROFILES } from '../dev/sample-data';
import type { AppDriver } from './support/app-driver';
import { chooseRowAction, getActivator, openActivator } from './support/editor-actions';
import { expect, test } from './support/fixtures';

function createSeed(target: LaunchTarget): Seed {
  const launchTargets = { home: target, widget: target, notif: target };
  return { profiles: SAMPLE_PROFILES, appSettings: { launchTargets } };
}

const getAppLayer = (page: Page) => page.getByTestId('app-layer');
const getEditorTitle = (page: Page) => page.getByRole('heading', { name: 'Profiles' });

async function launchOverAnotherApp(app: AppDriver) {
  await app.changeState({ isWindowInFront: false });
  await app.launchFrom('widget');
}

async function pickNight(page: Page) {
  await getActivator(page).getByRole('button', { name: 'Night' }).click();
  await expect(getActivator(page)).toHaveCount(0);
}

for (const origin of ['home', 'widget', 'notif'] as const) {
  test(`a cold start from ${origin} follows its own launch target`, async ({ page, app }) => {
    const launchTargets = { home: 'editor', widget: 'editor', notif: 'editor' } as const;
    const appSettings = { launchTargets: { ...launchTargets, [origin]: 'activator' } };
    await app.open({ seed: { appSettings }, origin });
    await expect(getActivator(page)).toBeVisible();
    await expect(getAppLayer(page)).toHaveCount(0);
  });
}

test('a cold start with the Editor as its target opens the Editor', async ({ page, app }) => {
  await app.open({ seed: createSeed('editor'), origin: 'widget' });
  await expect(getEditorTitle(page)).toBeVisible();
  await expect(getActivator(page)).toHaveCount(0);
});

test('the tile opens the Activator whatever the targets are', async ({ page, app }) => {
  await app.open({ seed: createSeed('editor'), origin: 'tile' });
  await expect(getActivator(page)).toBeVisible();
});

test('a warm launch draws nothing behind the Activator', async ({ page, app }) => {
  await app.open({ seed: createSeed('activator') });
  await expect(getEditorTitle(page)).toBeVisible();
  await launchOverAnotherApp(app);
  await expect(getActivator(page)).toBeVisible();
  await expect(getAppLayer(page)).toHaveCSS('opacity', '0');
});

test('a dialog that was open in the app is not drawn behind the Activator', async ({
  page,
  app,
}) => {
  await app.open({ seed: createSeed('activator') });
  await chooseRowAction(page, 'Work', 'Delete');
  await launchOverAnotherApp(app);
  const dialogContent = page.getByText('Delete “Work”?');
  await expect
    .poll(() => dialogContent.evaluate((node) => node.checkVisibility({ opacityProperty: true })))
    .toBe(false);
});

test('a warm launch for the Editor closes the screen above it', async ({ page, app }) => {
  await app.open({ seed: createSeed('editor'), route: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await app.launchFrom('widget');
  await expect(getEditorTitle(page)).toBeVisible();
});

test('closing the standalone Activator moves the app to the back', async ({ page, app }) => {
  await app.open({ seed: createSeed('activator'), origin: 'widget' });
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await expect.poll(async () => (await app.getState()).isWindowInFront).toBe(false);
});

test('closing the Activator inside the app stays in the app', async ({ page, app }) => {
  await app.open({ seed: createSeed('activator') });
  await openActivator(page);
  await pickNight(page);
  await expect(page).toHaveURL('/');
  expect((await app.getState()).isWindowInFront).toBe(true);
});

test('closing an Activator that the tile opened over Attune stays in the app', async ({
  page,
  app,
}) => {
  await app.open({ seed: createSeed('editor'), route: '/profile/home' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Cottage');
  await app.launchFrom('tile');
  await pickNight(page);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cottage');
  expect((await app.getState()).isWindowInFront).toBe(true);
});

test('the tile over a standalone Activator leaves it standalone', async ({ page, app }) => {
  await app.open({ seed: createSeed('activator'), origin: 'widget' });
  await expect(getActivator(page)).toBeVisible();
  await app.launchFrom('tile');
  await pickNight(page);
  await expect.poll(async () => (await app.getState()).isWindowInFront).toBe(false);
});

test('an open form keeps its edits through the standalone Activator', async ({ page, app }) => {
  await app.open({ seed: createSeed('activator'), route: '/profile/home' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Cottage');
  await launchOverAnotherApp(app);
  await pickNight(page);
  await expect.poll(async () => (await app.getState()).isWindowInFront).toBe(false);
  await app.launchFrom(null);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cottage');
});

test('the home icon keeps the edits of an open form', async ({ page, app }) => {
  await app.open({ seed: createSeed('editor'), route: '/profile/home' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Cottage');
  await app.launchFrom('home');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cottage');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a link with a profile in its query activates nothing', async ({ page, app }) => {
  await app.open({ seed: createSeed('editor'), route: '/activator?profileId=night' });
  await expect(getActivator(page)).toBeVisible();
  expect(await app.getWrites()).toEqual([]);
});

for (const [theme, systemScheme, canvasColor] of [
  ['system', 'dark', 'rgb(14, 21, 36)'],
  ['dark', 'light', 'rgb(14, 21, 36)'],
  ['light', 'dark', 'rgb(244, 246, 242)'],
] as const) {
  test(`the app opens in theme "${theme}" on a ${systemScheme} phone`, async ({ page, app }) => {
    await page.emulateMedia({ colorScheme: systemScheme });
    await app.open({ seed: { appSettings: { theme } } });
    await expect(getAppLayer(page)).toHaveCSS('background-color', canvasColor);
  });
}

test("Android's dialogs get the stored theme", async ({ app }) => {
  await app.open({ seed: { appSettings: { theme: 'dark' } } });
  await expect.poll(async () => (await app.getState()).windowTheme).toBe('dark');
});

test("Android's dialogs follow a change of the theme", async ({ page, app }) => {
  await app.open({ seed: { appSettings: { theme: 'dark' } }, route: '/settings' });
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect.poll(async () => (await app.getState()).windowTheme).toBe('light');
});
