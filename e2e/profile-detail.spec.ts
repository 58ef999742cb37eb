import { PROFILE_COLORS } from '@/domain/profiles/appearance';

import { SAMPLE_PROFILES } from '../dev/sample-data';
import type { AppDriver } from './support/app-driver';
import { confirmDeletion, openRow } from './support/editor-actions';
import { expect, test } from './support/fixtures';
import {
  chooseMode,
  chooseOption,
  expandGroup,
  fillName,
  getFormRow,
  pressSave,
} from './support/form-actions';

const seed = { profiles: SAMPLE_PROFILES };

async function getProfile(app: AppDriver, name: string) {
  return (await app.getData()).profiles.find((profile) => profile.name === name);
}

test('Save stores the name, the appearance and the Activator choice', async ({ page, app }) => {
  await app.open({ route: '/new-profile' });

  await fillName(page, 'Gym');
  await page.getByRole('switch', { name: 'Show in Activator' }).click();
  await page.getByRole('button', { name: 'Icon & colour' }).click();
  await page.getByRole('radio', { name: 'Orange' }).click();
  await page.getByRole('radio', { name: 'Weights' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await pressSave(page);

  await expect(page.getByRole('heading', { name: 'Profiles' })).toBeVisible();
  expect(await getProfile(app, 'Gym')).toMatchObject({
    icon: 'barbell',
    color: '#D9620F',
    showInActivator: false,
    settings: {},
  });
});

test('a new profile gets an unused colour', async ({ page, app }) => {
  await app.open({ seed, route: '/new-profile' });

  await fillName(page, 'Gym');
  await pressSave(page);

  await expect.poll(() => getProfile(app, 'Gym')).toMatchObject({ color: PROFILE_COLORS[6] });
});

test('the icon of a new profile follows its name', async ({ page, app }) => {
  await app.open({ route: '/new-profile' });

  await fillName(page, 'At home');
  await pressSave(page);

  await expect.poll(() => getProfile(app, 'At home')).toMatchObject({ icon: 'home' });
});

test('a picked icon stays when the name changes', async ({ page, app }) => {
  await app.open({ route: '/new-profile' });
  await page.getByRole('button', { name: 'Icon & colour' }).click();
  await page.getByRole('radio', { name: 'Paw' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await fillName(page, 'Home');
  await pressSave(page);

  await expect.poll(() => getProfile(app, 'Home')).toMatchObject({ icon: 'paw' });
});

for (const [name, message] of [
  ['   ', 'Enter a name'],
  ['x'.repeat(51), 'Use 50 characters or fewer'],
] as const) {
  test(`an invalid name shows "${message}" and keeps the edit`, async ({ page, app }) => {
    await app.open({ route: '/new-profile' });
    await chooseMode(page, 'Ringer mode', 'Silent');

    await fillName(page, name);
    await pressSave(page);

    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByRole('combobox', { name: 'Ringer mode' })).toHaveValue('silent');
    expect((await app.getData()).profiles).toEqual([]);
  });
}

test('a source loop is shown at once and blocks Save', async ({ page, app }) => {
  await app.open({ seed, route: '/profile/work' });

  await chooseOption(page, 'Source profile', 'Meeting');
  await expect(page.getByText('Source profile would create a loop')).toBeVisible();
  await pressSave(page);

  await expect(page.getByText('Choose another source profile')).toBeVisible();
  expect(await getProfile(app, 'Work')).toMatchObject({ sourceProfileId: null });
});

test('a sixth ancestor is refused', async ({ page, app }) => {
  const profiles = ['A', 'B', 'C', 'D', 'E', 'F'].map((id, index, ids) => ({
    id,
    sourceProfileId: ids[index - 1] ?? null,
  }));
  await app.open({ seed: { profiles }, route: '/new-profile' });
  await fillName(page, 'G');

  await chooseOption(page, 'Source profile', 'F');

  await expect(page.getByText('“G” would be based on more than 5 profiles in a row')).toBeVisible();
});

test('an inherited value names its source', async ({ page, app }) => {
  await app.open({ seed, route: '/profile/meeting' });

  await expect(getFormRow(page, 'Media volume')).toHaveAccessibleName(
    'Media volume, 20% from Work',
  );
  await expect(getFormRow(page, 'Radios')).toHaveAccessibleName('Radios, 1 from Work');
});

test('each kind of control can be cleared back to "No change"', async ({ page, app }) => {
  const settings = {
    ringerMode: 'silent',
    volumes: { media: 20 },
    wifi: false,
    screenTimeoutSec: 30,
  } as const;
  await app.open({ seed: { profiles: [{ id: 'Work', settings }] }, route: '/profile/Work' });

  await chooseMode(page, 'Ringer mode', 'No change');
  await page.getByRole('button', { name: 'Clear Media volume' }).click();
  await chooseOption(page, 'Wi-Fi', 'No change');
  await page.getByRole('button', { name: 'Clear Screen timeout' }).click();
  await pressSave(page);

  await expect.poll(async () => (await getProfile(app, 'Work'))?.settings).toEqual({});
});

test('brightness can be automatic', async ({ page, app }) => {
  await app.open({ seed, route: '/profile/night' });

  await page.getByRole('switch', { name: 'Automatic brightness' }).click();
  await pressSave(page);

  await expect
    .poll(() => getProfile(app, 'Night'))
    .toMatchObject({ settings: { brightness: 'auto' } });
});

test('a network that is out of range can be named', async ({ page, app }) => {
  await app.open({ route: '/new-profile' });
  await expandGroup(page, 'Radios');

  await getFormRow(page, 'Connect to Wi-Fi').click();
  await page.getByRole('textbox', { name: 'Another network' }).fill('Library');
  await page.getByRole('button', { name: 'Use this name' }).click();

  await expect(getFormRow(page, 'Connect to Wi-Fi')).toHaveAccessibleName(/Library/);
});

test('the setup check follows the unsaved values', async ({ page, app }) => {
  const profiles = [{ id: 'Home', settings: { volumes: { ring: 0 } } }];
  await app.open({ seed: { profiles }, route: '/profile/Home' });

  await chooseMode(page, 'Ringer mode', 'Ring');

  await expect(page.getByText('Home rings at volume 0')).toBeVisible();
});

test('a double tap on Save creates one profile', async ({ page, app }) => {
  await app.open({ route: '/new-profile' });
  await fillName(page, 'Gym');

  await page.getByRole('button', { name: 'Save' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('heading', { name: 'Profiles' })).toBeVisible();
  expect((await app.getData()).profiles).toHaveLength(1);
});

test('a failed write keeps the edit, and a second Save stores it once', async ({ page, app }) => {
  await app.open({ route: '/new-profile' });
  await fillName(page, 'Gym');
  await app.changeState({ storageFailure: 'write' });

  await pressSave(page);
  await expect(page.getByText('Could not save', { exact: true }).last()).toBeVisible();
  await app.changeState({ storageFailure: null });
  await pressSave(page);
  await expect(page.getByRole('heading', { name: 'Profiles' })).toBeVisible();
  await app.restart();

  expect((await app.getData()).profiles).toMatchObject([{ name: 'Gym' }]);
});

test('leaving a changed form asks first', async ({ page, app }) => {
  await app.open({ seed });
  await openRow(page, 'Night');
  await fillName(page, 'Sleep');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sleep');
});

test('a setting that was set and cleared again counts as no edit', async ({ page, app }) => {
  await app.open({ seed });
  await openRow(page, 'Night');
  await getFormRow(page, 'Media volume').click();
  await page.getByRole('button', { name: 'Clear Media volume' }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Profiles' })).toBeVisible();
});

test('a route to a deleted profile shows the not-found state', async ({ page, app }) => {
  await app.open({ route: '/profile/deleted' });

  await expect(page.getByRole('heading', { name: 'Profile not found' })).toBeVisible();
});

test('deleting from the menu closes a changed form without asking', async ({ page, app }) => {
  await app.open({ seed });
  await openRow(page, 'Night');
  await fillName(page, 'Sleep');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await confirmDeletion(page, 'Night');

  await expect(page.getByRole('heading', { name: 'Profiles' })).toBeVisible();
  await expect.poll(() => getProfile(app, 'Night')).toBeUndefined();
});
