import type { Page } from '@playwright/test';

import { SAMPLE_SEED } from '../dev/sample-data';
import { chooseRowAction, confirmDeletion, getRow, openRow } from './support/editor-actions';
import { expect, test } from './support/fixtures';

const getNameField = (page: Page) => page.getByRole('textbox', { name: 'Name' });

for (const viewport of ['tablet', 'tabletPortrait'] as const) {
  test(`${viewport}: a profile opens beside its marked row`, async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED, viewport });
    await expect(page.getByText('Pick a profile')).toBeVisible();
    await openRow(page, 'Home');
    await expect(getNameField(page)).toHaveValue('Home');
    await expect(getRow(page, 'Home').getByTestId('selection-outline')).toBeInViewport();
  });
}

test('picking another row replaces an unchanged form', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, viewport: 'tablet', route: '/profile/home' });
  await openRow(page, 'Car');
  await expect(getNameField(page)).toHaveValue('Car');
});

test.describe('picking another row beside a changed form', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open({ seed: SAMPLE_SEED, viewport: 'tablet', route: '/profile/home' });
    await getNameField(page).fill('Cottage');
    await openRow(page, 'Car');
  });

  test('"Keep editing" keeps the edits', async ({ page }) => {
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(getNameField(page)).toHaveValue('Cottage');
  });

  test('"Discard" opens the other row', async ({ page }) => {
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(getNameField(page)).toHaveValue('Car');
  });
});

test('crossing the breakpoint keeps the edits of an open form', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, route: '/profile/home' });
  await getNameField(page).fill('Cottage');
  await app.setViewport('tablet');
  await expect(getRow(page, 'Home')).toBeVisible();
  await app.setViewport('phone');
  await expect(getRow(page, 'Home')).toBeHidden();
  await expect(getNameField(page)).toHaveValue('Cottage');
});

test('deleting the selected row empties the detail pane', async ({ page, app }) => {
  await app.open({ seed: SAMPLE_SEED, viewport: 'tablet', route: '/profile/home' });
  await chooseRowAction(page, 'Home', 'Delete');
  await confirmDeletion(page, 'Home');
  await expect(page.getByText('Pick a profile')).toBeVisible();
});

test('an unknown link leads back to the Editor', async ({ page, app }) => {
  await app.open({ route: '/nowhere' });
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByText('No profiles yet')).toBeVisible();
});
