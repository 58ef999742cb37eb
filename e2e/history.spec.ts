import { SAMPLE_SEED } from '../dev/sample-data';
import { FULL_WEEK_SEED, LOOPING_SEED, startRepeatedly } from './support/explain-seeds';
import { expect, test } from './support/fixtures';

const route = '/history';

test('a fresh install has an empty history', async ({ page, app }) => {
  await app.open({ route });
  await expect(page.getByText('Nothing has happened yet')).toBeVisible();
});

test('activations are listed by day with their causes', async ({ page, app }) => {
  await app.open({ route, seed: FULL_WEEK_SEED, time: '2027-01-10T22:00' });
  await app.advanceClockTo('2027-01-11T07:30');
  await app.activateProfile('saver', 'shortcut');

  await expect(page.getByRole('heading')).toHaveText(['History', 'Today', 'Yesterday']);
  await expect(page.getByTestId('history-row')).toHaveText([
    /07:30.*SaverYou chose it from a shortcut/,
    /07:00.*HomeBedtime ended/,
    /22:30.*NightBedtime started/,
  ]);
});

test('a skipped setting is listed with its reason', async ({ page, app }) => {
  await app.open({ route, seed: SAMPLE_SEED, state: { unsupportedSettings: ['wifi'] } });
  await expect(page.getByTestId('history-row')).toContainText(
    'Wi-Fi on: Not supported on this device',
  );
});

test('a late change says when, and leads to the battery setting', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, state: { deniedPermissions: ['batteryExemption'] } });
  await app.restart({ route, time: '2027-01-11T14:40' });
  await expect(page.getByText('A change due at 14:00 was late')).toBeVisible();

  await page.getByRole('button', { name: 'Battery setting' }).click();

  await expect.poll(async () => (await app.getState()).deniedPermissions).toEqual([]);
});

test('with the exemption granted, a late change opens Android’s battery screen', async ({
  page,
  app,
}) => {
  await app.open({ seed: SAMPLE_SEED });
  await app.restart({ route, time: '2027-01-11T14:40' });

  await page.getByRole('button', { name: 'Battery setting' }).click();

  await expect.poll(async () => (await app.getState()).openedPanels).toEqual(['battery']);
});

test('an event that was stopped for looping leads to its form', async ({ page, app }) => {
  await app.open({ route, seed: LOOPING_SEED });
  await startRepeatedly(app);
  await expect(page.getByText('Save power was stopped at 10:24')).toBeVisible();

  await page.getByRole('button', { name: 'Open event' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Save power');
});
