import type { Page } from '@playwright/test';

import type { EventSeed, Seed, TriggerSeed } from '../dev/fakes/seed-data';
import { SAMPLE_PROFILES } from '../dev/sample-data';
import {
  chooseRowAction,
  closePanel,
  confirmDeletion,
  dragRow,
  getActivator,
  getRow,
  getRowNames,
  openActivator,
  openPanel,
  openRow,
  showList,
} from './support/editor-actions';
import { expect, test } from './support/fixtures';
import { importFile } from './support/import-export-actions';
import { chooseMode, chooseOption, fillName, pressSave } from './support/form-actions';
import { chooseRadio, openSimulator, pressButton, showLauncher } from './support/simulator-page';

const THIS_MORNING: TriggerSeed = {
  type: 'time',
  params: { days: [1], start: '09:00', end: '12:00' },
};

function createEvent(name: string, fields: Partial<EventSeed>): EventSeed {
  return { id: name, triggers: [THIS_MORNING], ...fields };
}

/** Opens on the event list. */
function createEventSeed(...events: EventSeed[]): Seed {
  return { profiles: SAMPLE_PROFILES, events, appSettings: { editorView: 'events' } };
}

async function expectActiveProfile(page: Page, name: string): Promise<void> {
  await showList(page, 'Profiles');
  await expect(getRow(page, name).getByText('Active', { exact: true })).toBeVisible();
}

async function openImportExport(page: Page): Promise<void> {
  const panel = await openPanel(page);
  await panel.getByRole('link', { name: 'Import / Export' }).click();
}

test('acceptance 1: a fresh install shows no profiles and no events', async ({ page, app }) => {
  await app.open({ origin: 'home' });
  await expect(page.getByText('No profiles yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create profile' })).toBeVisible();

  await showList(page, 'Events');
  await expect(page.getByText('No events yet')).toBeVisible();
});

test('acceptance 2: a new profile appears in the list and in the Activator', async ({
  page,
  app,
}) => {
  await app.open();
  await pressButton(page, 'Create profile');
  await fillName(page, 'Work');
  await chooseMode(page, 'Ringer mode', 'Vibrate');
  await pressSave(page);

  await expect(getRow(page, 'Work')).toContainText('Vibrate');
  const activator = await openActivator(page);
  await expect(activator.getByRole('button', { name: 'Work', exact: true })).toBeVisible();
});

test('acceptance 3: a dragged order persists after a restart', async ({ page, app }) => {
  await app.open({ seed: { profiles: [{ id: 'Work' }, { id: 'Home' }] } });
  await dragRow(page, 'Home', 'Work');
  await expect(getRowNames(page)).toHaveText(['Home', 'Work']);

  await app.restart();
  await expect(getRowNames(page)).toHaveText(['Home', 'Work']);
});

test('acceptance 4: a source loop shows its error and blocks the save', async ({ page, app }) => {
  await app.open({ seed: { profiles: [{ id: 'A', sourceProfileId: 'B' }, { id: 'B' }] } });
  await openRow(page, 'B');
  await chooseOption(page, 'Source profile', 'A');
  await pressSave(page);

  await expect(page.getByText('Source profile would create a loop').first()).toBeVisible();
  await expect(page).toHaveURL('/profile/B');
  expect((await app.getData()).profiles[1]).toMatchObject({ id: 'B', sourceProfileId: null });
});

test('acceptance 5: an enabled event delays for 60 s and then runs', async ({ page, app }) => {
  const event = createEvent('Office', { startProfileId: 'work', delaySec: 60, state: 'stopped' });
  await app.open({ seed: createEventSeed(event) });
  await page.getByRole('switch', { name: 'Enable Office' }).click();
  await expect(getRow(page, 'Office')).toContainText('Delaying 1:00');

  await app.advanceClockBy(59_000);
  await expect(getRow(page, 'Office')).toContainText('Delaying 0:01');

  await app.advanceClockBy(1000);
  await expect(getRow(page, 'Office')).toContainText('Running');
  await expectActiveProfile(page, 'Work');
});

test('acceptance 6: the running event with the higher priority wins', async ({ page, app }) => {
  // The lower priority starts later, so that recency cannot explain the result.
  const startsLater: TriggerSeed = {
    type: 'time',
    params: { days: [1], start: '10:30', end: '12:00' },
  };
  await app.open({
    seed: createEventSeed(
      createEvent('Low', { priority: 2, startProfileId: 'work', triggers: [startsLater] }),
      createEvent('High', { priority: 4, startProfileId: 'meeting' }),
    ),
  });
  await app.advanceClockTo('2027-01-11T10:30');

  await expect(getRow(page, 'Low')).toContainText('Running');
  await expect(getRow(page, 'High')).toContainText('Running');
  await expectActiveProfile(page, 'Meeting');
});

test('acceptance 7: a choice in the Activator pauses the running event', async ({ page, app }) => {
  await app.open({ seed: createEventSeed(createEvent('Office', { startProfileId: 'work' })) });
  await expect(getRow(page, 'Office')).toContainText('Running');

  await showList(page, 'Profiles');
  await pressButton(await openActivator(page), 'Home');
  await expect(getActivator(page)).toBeHidden();

  await showList(page, 'Events');
  await expect(getRow(page, 'Office')).toContainText('Paused');
});

test('acceptance 8: an event with undo restores the earlier profile', async ({ page, app }) => {
  const event = createEvent('Office', { startProfileId: 'work', undoPrevious: true });
  await app.open({
    seed: { profiles: SAMPLE_PROFILES, events: [event] },
    time: '2027-01-11T08:50',
  });
  await chooseRowAction(page, 'Home', 'Activate');
  await expect(getRow(page, 'Home')).toContainText('Active');
  await app.advanceClockTo('2027-01-11T09:00');
  await expect(getRow(page, 'Work')).toContainText('Active');

  await app.advanceClockTo('2027-01-11T12:00');
  await expect(getRow(page, 'Home')).toContainText('Active');
});

test('acceptance 9: the global switch makes all events wait and changes no profile', async ({
  page,
  app,
}) => {
  await app.open({
    seed: createEventSeed(
      createEvent('Office', { priority: 2, startProfileId: 'work', endProfileId: 'home' }),
      createEvent('Review', { priority: 4, startProfileId: 'meeting', undoPrevious: true }),
    ),
  });
  await expect(getRow(page, 'Office')).toContainText('Running');
  await expect(getRow(page, 'Review')).toContainText('Running');
  const earlierWrites = await app.getWrites();

  const panel = await openPanel(page);
  await panel.getByRole('switch', { name: 'Events enabled' }).click();
  await closePanel(page);

  await expect(getRow(page, 'Office')).toContainText('Waiting');
  await expect(getRow(page, 'Review')).toContainText('Waiting');
  await expectActiveProfile(page, 'Meeting');
  expect(await app.getWrites()).toEqual(earlierWrites);
});

test('acceptance 10: an export restores deleted profiles with their settings', async ({
  page,
  app,
}) => {
  await app.open({ seed: { profiles: SAMPLE_PROFILES.slice(0, 3) } });
  const { profiles } = await app.getData();
  await openImportExport(page);
  await pressButton(page, 'Export to a file');
  await pressButton(page.getByRole('dialog', { name: 'Save to Downloads' }), 'Save');
  await expect(page.getByText('Export saved')).toBeVisible();
  const [exportText] = Object.values((await app.getState()).documents);

  await pressButton(page, 'Back');
  for (const { name } of profiles) {
    await chooseRowAction(page, name, 'Delete');
    await confirmDeletion(page, name);
  }
  await expect(page.getByText('No profiles yet')).toBeVisible();

  await openImportExport(page);
  await importFile(page, app, exportText!);
  await pressButton(page, 'Done');
  await expect(getRowNames(page)).toHaveText(['Work', 'Home', 'Car']);
  expect((await app.getData()).profiles).toEqual(profiles);
});

test('acceptance 11: a location trigger without permission is badged and never starts', async ({
  page,
  app,
}) => {
  const position = { lat: 51.5, lon: -0.12, accuracyM: 10 };
  await app.open({
    seed: createEventSeed(createEvent('Office', { startProfileId: 'work', triggers: [] })),
    state: {
      deniedPermissions: ['location', 'backgroundLocation'],
      readings: { location: position },
    },
  });
  await openRow(page, 'Office');
  await pressButton(page, 'Add trigger');
  await pressButton(page.getByRole('dialog', { name: 'Add trigger' }), 'Location');
  await pressButton(page, 'Not now');
  await page.getByLabel('Latitude').fill(String(position.lat));
  await page.getByLabel('Longitude').fill(String(position.lon));
  await pressButton(page, 'Done');
  const warningBadge = page.getByRole('img', { name: /Needs location access/ });
  await expect(page.getByTestId('trigger-row').locator(warningBadge)).toBeVisible();
  await pressSave(page);
  await expect(getRow(page, 'Office').locator(warningBadge)).toBeVisible();

  await app.advanceClockTo('2027-01-11T12:00');
  await expect(getRow(page, 'Office')).toContainText('Waiting');
  expect(await app.getWrites()).toEqual([]);
});

test('acceptance 12: the icon widget opens the Editor when that is its target', async ({
  page,
  app,
}) => {
  await openSimulator(app, { seed: { profiles: SAMPLE_PROFILES } });
  const frame = app.getFrame();
  await pressButton(frame, 'Open navigation panel');
  await frame.getByRole('link', { name: 'Settings' }).click();
  await chooseRadio(frame.getByRole('radiogroup', { name: 'Widgets' }), 'Editor');

  await pressButton(await showLauncher(page), 'Icon widget');
  await expect(frame.getByRole('heading', { name: 'Profiles' })).toBeVisible();
  await expect(frame.getByRole('dialog', { name: 'Switch profile' })).toBeHidden();
});
