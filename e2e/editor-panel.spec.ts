import { SAMPLE_SEED } from '../dev/sample-data';
import {
  chooseListOption,
  closePanel,
  getRowNames,
  openPanel,
  showList,
} from './support/editor-actions';
import { createEventListSeed } from './support/editor-seeds';
import { expect, test } from './support/fixtures';

test('counts the events of each filter', async ({ page, app }) => {
  await app.open({ seed: createEventListSeed() });
  const panel = await openPanel(page);
  for (const name of ['All, 5', 'Running, 1', 'Paused, 0', 'Stopped, 1']) {
    await expect(panel.getByRole('radio', { name })).toBeVisible();
  }
});

test('filters profiles to those in the Activator', async ({ page, app }) => {
  await app.open({ seed: { profiles: [{ id: 'Base', showInActivator: false }, { id: 'Work' }] } });
  await chooseListOption(page, 'In the Activator');
  await expect(getRowNames(page)).toHaveText(['Work']);
});

test('a filter without matches offers to show all', async ({ page, app }) => {
  await app.open({ seed: createEventListSeed() });
  await chooseListOption(page, 'Paused');
  await expect(page.getByText('No paused events')).toBeVisible();
  await page.getByRole('button', { name: 'Show all' }).click();
  await expect(getRowNames(page)).toHaveCount(5);
});

const EXPECTED_ORDERS = {
  Name: ['Bedtime', 'Driving', 'Low battery', 'Meetings', 'Office hours'],
  'Start profile': ['Driving', 'Meetings', 'Bedtime', 'Low battery', 'Office hours'],
};

for (const [order, expectedNames] of Object.entries(EXPECTED_ORDERS)) {
  test(`orders events by ${order.toLowerCase()}`, async ({ page, app }) => {
    await app.open({ seed: createEventListSeed() });
    await chooseListOption(page, order);
    await expect(getRowNames(page)).toHaveText(expectedNames);
  });
}

test('keeps the list, the filter and the order after a restart', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED });
  await showList(page, 'Events');
  await chooseListOption(page, 'Stopped');
  await chooseListOption(page, 'Manual');
  await app.restart();
  await expect(page.getByText('Stopped · manual order')).toBeVisible();
  await expect(getRowNames(page)).toHaveText(['Bedtime']);
});

test('the global switch turns events off', async ({ page, app }) => {
  await app.open({ seed: createEventListSeed() });
  const panel = await openPanel(page);
  await panel.getByRole('switch', { name: 'Events enabled' }).click();
  await closePanel(page);
  await expect(page.getByText('Events are off')).toBeVisible();
});

const EXPECTED_ROUTES = {
  'Week ahead': '/week-ahead',
  History: '/history',
  'Import / Export': '/import-export',
  Settings: '/settings',
};

for (const [name, expectedRoute] of Object.entries(EXPECTED_ROUTES)) {
  test(`links to ${name}`, async ({ page, app }) => {
    await app.open();
    const panel = await openPanel(page);
    await panel.getByRole('link', { name }).click();
    await expect(page).toHaveURL(expectedRoute);
    await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  });
}
