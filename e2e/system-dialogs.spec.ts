import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createExportText, getImportPreview } from './support/import-export-actions';
import { pressButton } from './support/simulator-page';

const EXPORT_TEXT = createExportText({ profiles: [{ id: 'Work' }, { id: 'Home' }] });

async function openTimeDialog(page: Page): Promise<void> {
  await pressButton(page, 'Add trigger');
  await pressButton(page, 'Time');
  await page.getByRole('button', { name: /^From/ }).click();
}

test('the time dialog returns the entered time', async ({ page, app }) => {
  await app.open({ route: '/new-event' });
  await openTimeDialog(page);
  await page.getByRole('textbox', { name: 'Time', exact: true }).fill('07:45');
  await pressButton(page, 'OK');
  await expect(page.getByRole('button', { name: /^From/ })).toContainText('07:45');
});

test('the file dialog opens a file from Downloads', async ({ page, app }) => {
  await app.open({ route: '/import-export', state: { documents: { 'setup.json': EXPORT_TEXT } } });
  await pressButton(page, 'Import from a file');
  await pressButton(page, 'setup.json');
  await expect(getImportPreview(page)).toContainText('2 profiles');
});

test('the file dialog opens a file from the computer', async ({ page, app }) => {
  await app.open({ route: '/import-export' });
  await pressButton(page, 'Import from a file');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'From this computer'),
  ]);
  await fileChooser.setFiles({
    name: 'setup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(EXPORT_TEXT),
  });
  await expect(getImportPreview(page)).toContainText('2 profiles');
});
