import { FLAWED_SEED, FULL_WEEK_SEED, LOOPING_SEED } from './support/explain-seeds';
import { expect, test } from './support/fixtures';

const route = '/week-ahead';

test('without events the week is empty', async ({ page, app }) => {
  await app.open({ route });
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
});

test('a span is named with its time, cause and condition, and opens', async ({ page, app }) => {
  await app.open({ route, seed: FULL_WEEK_SEED });
  const name = 'Work, Tomorrow, 09:00 to 14:00, Office hours starts, If connected to Office';

  await page.getByRole('button', { name }).click();

  await expect(page.getByRole('dialog', { name: 'Work' })).toContainText(
    'Tomorrow, 09:00 to 14:00',
  );
});

test('choosing a day lists its changes', async ({ page, app }) => {
  await app.open({ route, seed: FULL_WEEK_SEED });
  await page.getByRole('radio', { name: 'Saturday' }).click();

  await expect(page.getByRole('button', { name: /^\d\d:\d\d/ })).toHaveText([
    /00:00.*NightFrom the day before/,
    /07:00.*HomeBedtime ends/,
    /22:30.*NightBedtime starts/,
  ]);
});

test('an event that waits for another network is listed with its condition', async ({
  page,
  app,
}) => {
  await app.open({ route, seed: FULL_WEEK_SEED });
  await app.setReading('wifi', { connectedSsid: 'Cafe', nearbySsids: [] });

  await expect(
    page.getByRole('button', { name: 'Office hours If connected to Office' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Work, Tomorrow/ })).toHaveCount(0);
});

test('times hold on the day on which daylight saving starts', async ({ page, app }) => {
  await app.open({ route, seed: FULL_WEEK_SEED, time: '2027-03-25T12:00' });
  await expect(page.getByRole('button', { name: /^Home, Sunday, 07:00 to 22:30/ })).toBeVisible();
});

test('turning events on fills the week', async ({ page, app }) => {
  await app.open({ route, seed: { ...FULL_WEEK_SEED, appSettings: { eventsEnabled: false } } });
  await page.getByRole('button', { name: 'Turn on events' }).click();

  await expect(page.getByRole('button', { name: /^Night, Saturday, from 22:30/ })).toBeVisible();
  await expect(page.getByText('Events are off')).toBeHidden();
});

test.describe('setup check', () => {
  test('an ordinary setup has no findings', async ({ page, app }) => {
    await app.open({ route, seed: FULL_WEEK_SEED });
    await expect(page.getByText('No problems found')).toBeVisible();
  });

  test('a finding is gone once it is fixed in the event form', async ({ page, app }) => {
    await app.open({ route, seed: FLAWED_SEED });
    const finding = page
      .getByText('Saver stays on after Low battery ends')
      .filter({ visible: true });
    await page.getByRole('button', { name: 'Fix Low battery' }).click();
    await expect(page.getByRole('heading', { name: 'Edit event' })).toBeVisible();
    await expect(finding).toBeVisible();

    await page.getByRole('button', { name: 'Switch on undo' }).click();
    await expect(finding).toBeHidden();
    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Week ahead' })).toBeVisible();
    await expect(finding).toBeHidden();
  });

  test('the profile form fixes ringing at volume 0 in one tap', async ({ page, app }) => {
    await app.open({ route: '/profile/outdoors', seed: FLAWED_SEED });
    await expect(page.getByText('Outdoors rings at volume 0')).toBeVisible();

    await page.getByRole('button', { name: 'Use Vibrate' }).click();

    await expect(page.getByRole('combobox', { name: 'Ringer mode' })).toHaveValue('vibrate');
  });

  test('the profile form removes a setting that blocks a trigger in one tap', async ({
    page,
    app,
  }) => {
    await app.open({
      route: '/profile/offline',
      seed: LOOPING_SEED,
      state: { deviceValues: { wifi: false } },
    });
    await page.getByRole('button', { name: 'Leave Wi-Fi alone' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await expect.poll(async () => (await app.getData()).profiles[0]?.settings).toEqual({});
  });

  test('Grant clears a missing permission', async ({ page, app }) => {
    await app.open({ route, seed: FULL_WEEK_SEED, state: { deniedPermissions: ['exactAlarms'] } });
    await page.getByRole('button', { name: 'Grant permission to set alarms' }).click();
    await expect(page.getByText('No problems found')).toBeVisible();
  });
});
