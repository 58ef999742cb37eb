import type { Page } from '@playwright/test';

import { SAMPLE_PROFILES, SAMPLE_SEED } from '../dev/sample-data';
import { expect, test } from './support/fixtures';

const getCard = (page: Page) => page.getByRole('region', { name: 'Active profile' });

test.describe('the active-profile card', () => {
  test('names the profile, its cause and the next change', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED, time: '2027-01-11T08:59' });
    await app.advanceClockTo('2027-01-11T10:24');

    await expect(getCard(page)).toContainText('Office hours turned it on at 09:00');
    await expect(getCard(page)).toContainText('Next: Meeting at 14:00');
  });

  test('says when no profile is active', async ({ page, app }) => {
    await app.open({ seed: { profiles: SAMPLE_PROFILES } });
    await expect(getCard(page)).toContainText('No active profile');
  });

  test('names a setting that was not applied', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED, state: { deniedPermissions: ['doNotDisturb'] } });
    await expect(getCard(page)).toContainText('Ringer mode not applied');
  });

  test('names the event that a choice paused', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await app.activateProfile('night');
    await expect(getCard(page)).toContainText('Office hours is paused');
  });

  test('resumes the event that a widget paused', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await app.activateProfile('night', 'widget');
    await expect(getCard(page)).toContainText('You chose it from a widget at 10:24');

    await getCard(page).getByRole('button', { name: 'Resume events' }).click();

    await expect(getCard(page)).toContainText('Office hours took over when you resumed events');
    await expect(getCard(page).getByRole('button', { name: 'Resume events' })).toBeHidden();
  });
});

test.describe('Why', () => {
  test('opens from the card and shows what a setting outranks', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED, time: '2027-01-11T14:20' });
    await page.getByRole('button', { name: 'See why' }).click();

    await expect(page.getByText('Meetings is running · Priority 4')).toBeVisible();
    await expect(page.getByText('Outranks Vibrate from Work (Office hours)')).toBeVisible();
  });

  test('Grant applies a setting that lacked its permission', async ({ page, app }) => {
    await app.open({
      seed: SAMPLE_SEED,
      route: '/why',
      state: { deniedPermissions: ['doNotDisturb'] },
    });
    await page.getByRole('button', { name: 'Grant, Ringer mode' }).click();

    await expect.poll(() => app.getDeviceValues()).toMatchObject({ ringerMode: 'vibrate' });
    await expect(page.getByText('Could not be applied')).toBeHidden();
  });

  test.describe('without Shizuku', () => {
    test.beforeEach(({ app }) =>
      app.open({
        seed: SAMPLE_SEED,
        route: '/why',
        state: { shizuku: 'notInstalled', deviceValues: { wifi: false } },
      }),
    );

    test('a radio opens its system panel', async ({ page, app }) => {
      await page.getByRole('button', { name: 'Change it, Wi-Fi' }).click();
      await expect.poll(async () => (await app.getState()).openedPanels).toEqual(['wifi']);
    });

    test('a radio leads to the Shizuku instructions', async ({ page }) => {
      await page.getByRole('button', { name: 'Set up Shizuku, Wi-Fi' }).click();
      await expect(page.getByRole('dialog')).toContainText('Shizuku');
    });
  });
});
