import { SAMPLE_PROFILES, SAMPLE_SEED } from '../dev/sample-data';
import {
  chooseRowAction,
  confirmDeletion,
  dragRow,
  getRow,
  getRowNames,
  getRows,
  showList,
} from './support/editor-actions';
import { createEventListSeed, createLargeSeed } from './support/editor-seeds';
import { expect, test } from './support/fixtures';

test.describe('profile list', () => {
  test('summarises each profile and marks the active one', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await expect(getRow(page, 'Work')).toContainText('Vibrate · Media 20% · Wi-Fi on');
    await expect(getRow(page, 'Car')).toContainText('Bluetooth on · Opens Maps');
    await expect(getRow(page, 'Meeting')).toContainText('Based on Work · Silent');
    await expect(getRows(page).filter({ hasText: 'Active' })).toContainText(['Work']);
  });

  test('warns of an unsupported setting that a profile inherits', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED, state: { unsupportedSettings: ['wifi'] } });
    const badge = { name: 'Not supported on this device' };
    await expect(getRow(page, 'Meeting').getByRole('img', badge)).toBeVisible();
    await expect(getRow(page, 'Home').getByRole('img', badge)).toHaveCount(0);
  });

  test('keeps a dragged order after a restart', async ({ page, app }) => {
    await app.open({ seed: { profiles: SAMPLE_PROFILES.slice(0, 3) } });
    await dragRow(page, 'Car', 'Work');
    await expect(getRowNames(page)).toHaveText(['Car', 'Work', 'Home']);
    await app.restart();
    await expect(getRowNames(page)).toHaveText(['Car', 'Work', 'Home']);
  });

  test('mounts only a part of 1,000 rows', async ({ page, app }) => {
    await app.open({ seed: createLargeSeed(1000) });
    await expect(getRow(page, 'Profile 15')).toBeAttached();
    expect(await getRows(page).count()).toBeLessThan(60);
  });

  test('leads to the event list while there is no event', async ({ page, app }) => {
    await app.open({ seed: { profiles: [{ id: 'Work' }] } });
    await page.getByRole('button', { name: 'Make it automatic' }).click();
    await expect(page.getByText('No events yet')).toBeVisible();
  });

  test('drops the link to the event list once an event exists', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await expect(getRow(page, 'Saver')).toBeVisible();
    await expect(page.getByText('Make it automatic')).toBeHidden();
  });

  test('the add button offers a blank profile', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await page.getByRole('button', { name: 'Add profile' }).click();
    await page.getByRole('button', { name: 'Blank profile' }).click();
    await expect(page).toHaveURL(/\/new-profile$/);
  });

  test('the add button offers the templates', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await page.getByRole('button', { name: 'Add profile' }).click();
    await page.getByRole('button', { name: 'Quiet at work' }).click();
    await expect(page).toHaveURL(/\/template\//);
  });
});

test.describe('event list', () => {
  test('shows the profiles, the state and the triggers of an event', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed() });
    const row = getRow(page, 'Office hours');
    await expect(row).toContainText('Work, then Home · Priority 2');
    await expect(row.getByText('Running')).toBeVisible();
    await expect(row.getByText('Office', { exact: true })).toBeVisible();
  });

  test('the switch stops a running event', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed() });
    await page.getByRole('switch', { name: 'Enable Office hours' }).click();
    await expect(getRow(page, 'Office hours')).toContainText('Stopped');
  });

  test('counts down the start delay', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed() });
    await app.setReading('accessory', { accessories: ['carDock'] });
    await expect(getRow(page, 'Driving')).toContainText('Delaying 1:00');
    await app.advanceClockBy(18_000);
    await expect(getRow(page, 'Driving')).toContainText('Delaying 0:42');
  });

  test('names the permission that a trigger lacks', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed(), state: { deniedPermissions: ['calendar'] } });
    const badge = getRow(page, 'Meetings').getByRole('img', { name: 'Needs calendar access' });
    await expect(badge).toBeVisible();
  });

  test('turns events on again from its banner', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed({ eventsEnabled: false }) });
    await page.getByRole('button', { name: 'Turn on events' }).click();
    await expect(getRow(page, 'Office hours')).toContainText('Running');
    await expect(page.getByText('Events are off')).toBeHidden();
  });

  test('can be dragged in manual order', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed({ eventSort: 'manual' }) });
    await dragRow(page, 'Meetings', 'Driving');
    await expect.poll(async () => (await app.getData()).events[0]?.name).toBe('Driving');
  });

  test('has no drag handles in another order', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed({ eventSort: 'name' }) });
    await expect(getRows(page)).toHaveCount(5);
    await expect(page.getByTestId('drag-handle')).toHaveCount(0);
  });
});

test.describe('long press', () => {
  test('activates a profile', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await chooseRowAction(page, 'Night', 'Activate');
    await expect(getRow(page, 'Night')).toContainText('Active');
  });

  test('duplicates a profile', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await chooseRowAction(page, 'Work', 'Duplicate');
    await expect(getRowNames(page).nth(1)).toHaveText('Work (copy)');
  });

  test('duplicates an event as a stopped one', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed() });
    await chooseRowAction(page, 'Driving', 'Duplicate');
    await expect(getRow(page, 'Driving (copy)')).toContainText('Stopped');
  });

  test('pins a shortcut', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await chooseRowAction(page, 'Car', 'Add to home screen');
    await expect
      .poll(async () => (await app.getState()).pinnedShortcuts)
      .toMatchObject([{ id: 'car' }]);
  });

  test('lists dependants and events before a profile is deleted', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await chooseRowAction(page, 'Work', 'Delete');
    const dialog = page.getByRole('dialog', { name: 'Delete “Work”?' });
    await expect(dialog).toContainText('Meeting will no longer be based on it');
    await expect(dialog).toContainText('Office hours will have no start profile');
  });

  test('a cancelled deletion keeps the profile', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await chooseRowAction(page, 'Work', 'Delete');
    await page.getByRole('button', { name: 'Cancel' }).click();
    expect((await app.getData()).profiles).toHaveLength(SAMPLE_PROFILES.length);
  });

  test('an event whose profile was deleted shows "No start profile"', async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED });
    await chooseRowAction(page, 'Car', 'Delete');
    await confirmDeletion(page, 'Car');
    await showList(page, 'Events');
    await expect(getRow(page, 'Driving')).toContainText('No start profile');
  });

  test('deletes an event', async ({ page, app }) => {
    await app.open({ seed: createEventListSeed() });
    await chooseRowAction(page, 'Driving', 'Delete');
    await confirmDeletion(page, 'Driving');
    await expect(getRow(page, 'Driving')).toHaveCount(0);
  });
});
