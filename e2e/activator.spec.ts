import type { Page } from '@playwright/test';

import { SAMPLE_PROFILES, SAMPLE_SEED } from '../dev/sample-data';
import type { AppDriver } from './support/app-driver';
import { getActivator } from './support/editor-actions';
import { createLargeSeed, OVERRIDING_SEED } from './support/editor-seeds';
import { expect, test } from './support/fixtures';

const route = '/activator';
const AT_HOME_SEED = { profiles: SAMPLE_PROFILES, appSettings: { activeProfileId: 'home' } };

const getButton = (page: Page, name: string) =>
  getActivator(page).getByRole('button', { name, exact: true });
const chooseLimit = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const getActiveId = async (app: AppDriver) => (await app.getData()).appSettings.activeProfileId;

async function expectNightUntil(app: AppDriver, endTime: string) {
  await app.advanceClockTo(new Date(Date.parse(endTime) - 1000).toISOString());
  expect(await getActiveId(app)).toBe('night');
  await app.advanceClockTo(endTime);
  expect(await getActiveId(app)).toBe('home');
}

test('shows only the profiles that are marked for it', async ({ page, app }) => {
  const profiles = [{ id: 'Base', showInActivator: false }, { id: 'Work' }];
  await app.open({ seed: { profiles }, route });
  await expect(getButton(page, 'Work')).toBeVisible();
  await expect(getButton(page, 'Base')).toHaveCount(0);
});

test('marks the active profile and says why it is on', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, route });
  await expect(getButton(page, 'Work, active')).toBeVisible();
  await expect(getActivator(page)).toContainText('Work is on because of Office hours');
});

test('one tap applies a profile and closes the sheet', async ({ page, app }) => {
  await app.open({ seed: AT_HOME_SEED, route });
  await getButton(page, 'Night').click();
  await expect(getActivator(page)).toBeHidden();
  expect(await app.getDeviceValues()).toMatchObject({ ringerMode: 'dnd', brightness: 10 });
});

test('one tap sets no limit', async ({ page, app }) => {
  await app.open({ seed: AT_HOME_SEED, route });
  await getButton(page, 'Night').click();
  await app.advanceClockTo('2027-01-13T12:00');
  expect(await getActiveId(app)).toBe('night');
});

for (const [limit, endTime] of [
  ['30 min', '2027-01-11T10:54'],
  ['1 hour', '2027-01-11T11:24'],
] as const) {
  test(`"${limit}" goes back when the time is up`, async ({ page, app }) => {
    await app.open({ seed: AT_HOME_SEED, route });
    await chooseLimit(page, limit);
    await getButton(page, 'Night').click();
    await expectNightUntil(app, endTime);
  });
}

for (const time of ['2027-01-11T23:10', '2027-01-12T00:22']) {
  test(`"Until 07:00" chosen at ${time} ends at the next 07:00`, async ({ page, app }) => {
    await app.open({ seed: AT_HOME_SEED, route, time });
    await app.queueAnswer('pickTime', '07:00');
    await chooseLimit(page, 'Until…');
    await expect(page.getByRole('radio', { name: 'Until 07:00' })).toBeChecked();
    await getButton(page, 'Night').click();
    await expectNightUntil(app, '2027-01-12T07:00');
  });
}

test('cancelling the time picker keeps the earlier limit', async ({ page, app }) => {
  await app.open({ seed: AT_HOME_SEED, route });
  await chooseLimit(page, '1 hour');
  await app.queueAnswer('pickTime', null);
  await chooseLimit(page, 'Until…');
  await expect(page.getByRole('radio', { name: '1 hour' })).toBeChecked();
});

test('"Resume events" returns to the paused event', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, route });
  await app.activateProfile('night');
  await getButton(page, 'Resume events').click();
  expect(await getActiveId(app)).toBe('work');
});

test.describe('when an event ignores manual activation', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open({ seed: OVERRIDING_SEED, route });
    await getButton(page, 'Night').click();
  });

  test('stopping it activates the choice, not its end profile', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Stop Office hours' }).click();
    await expect(page).toHaveURL('/');
    expect(await getActiveId(app)).toBe('night');
  });

  test('keeping it leaves its profile on', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Keep it running' }).click();
    await expect(page).toHaveURL('/');
    expect(await getActiveId(app)).toBe('work');
  });
});

test('mounts only a part of 1,000 profiles', async ({ page, app }) => {
  await app.open({ seed: createLargeSeed(1000), origin: 'tile' });
  await expect(page.getByRole('radio', { name: 'No limit' })).toBeInViewport();
  expect(await getActivator(page).getByRole('button').count()).toBeLessThan(120);
});

test('the empty state links to the Editor', async ({ page, app }) => {
  await app.open({ origin: 'tile' });
  await getButton(page, 'Open Editor').click();
  await expect(page.getByRole('button', { name: 'Create profile' })).toBeVisible();
});
