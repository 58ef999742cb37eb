import { SAMPLE_PROFILES } from '../dev/sample-data';
import { expect, test } from './support/fixtures';
import { chooseMode, expandGroup, getFormRow } from './support/form-actions';

const seed = { profiles: SAMPLE_PROFILES };

test('an unsupported setting is disabled and says so', async ({ page, app }) => {
  await app.open({ route: '/new-profile', state: { unsupportedSettings: ['speakerphone'] } });

  await expect(page.getByText('Not supported on this device')).toBeVisible();
  await expect(getFormRow(page, 'Speakerphone')).toHaveCount(0);
});

test('an imported value of an unsupported setting can be cleared', async ({ page, app }) => {
  await app.open({ seed, route: '/profile/car', state: { unsupportedSettings: ['bluetooth'] } });

  await page.getByRole('button', { name: 'Clear Bluetooth' }).click();

  await expect(getFormRow(page, 'Radios')).toHaveAccessibleName('Radios, No change');
});

test('a permission is requested with its reason when first needed', async ({ page, app }) => {
  await app.open({ route: '/new-profile', state: { deniedPermissions: ['doNotDisturb'] } });

  await chooseMode(page, 'Ringer mode', 'Vibrate');
  await expect(page.getByRole('dialog')).toContainText('Changes the ringer mode');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect.poll(async () => (await app.getState()).deniedPermissions).toEqual([]);
});

test('a declined permission is not requested again by the next setting', async ({ page, app }) => {
  await app.open({ route: '/new-profile', state: { deniedPermissions: ['doNotDisturb'] } });
  await chooseMode(page, 'Ringer mode', 'Vibrate');
  await page.getByRole('button', { name: 'Not now' }).click();

  await getFormRow(page, 'Ring volume').click();

  await expect(page.getByText('Needs Do not disturb access')).toHaveCount(2);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Grant removes the warning of a denied setting', async ({ page, app }) => {
  await app.open({
    seed,
    route: '/profile/night',
    state: { deniedPermissions: ['writeSettings'] },
  });
  await expect(getFormRow(page, 'Display')).toHaveAccessibleName(/Needs attention/);

  await page.getByRole('button', { name: 'Grant access for Brightness' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(getFormRow(page, 'Display')).toHaveAccessibleName('Display, 1 change');
});

test('a radio needs one tap until Shizuku is set up', async ({ page, app }) => {
  await app.open({ seed, route: '/profile/car', state: { shizuku: 'denied' } });
  const note = page.getByText('Android needs one tap, unless Shizuku is set up');
  await expect(note).toBeVisible();

  await page.getByRole('button', { name: 'Set up Shizuku for Bluetooth' }).click();
  await page.getByRole('button', { name: 'Allow Attune' }).click();

  await expect(note).toBeHidden();
});

test('an app that is not installed is marked', async ({ page, app }) => {
  const profiles = [{ id: 'Car', settings: { launchAppId: 'com.example.removed' } }];
  await app.open({ seed: { profiles }, route: '/profile/Car' });

  await expect(getFormRow(page, 'Open an app')).toContainText('Not on this phone');
});

test('networks are listed once location access is granted', async ({ page, app }) => {
  await app.open({ route: '/new-profile', state: { deniedPermissions: ['location'] } });
  await expandGroup(page, 'Radios');
  await getFormRow(page, 'Connect to Wi-Fi').click();

  await page.getByRole('dialog').getByRole('button', { name: 'Grant' }).click();

  await expect(page.getByRole('radio', { name: 'Office' })).toContainText('Connected now');
});
