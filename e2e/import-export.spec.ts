import type { Seed } from '../dev/fakes/seed-data';
import { SAMPLE_SEED } from '../dev/sample-data';
import type { AppDriver } from './support/app-driver';
import { openPanel } from './support/editor-actions';
import { expect, test } from './support/fixtures';
import {
  confirmImport,
  createExportText,
  getImportPreview,
  importFile,
  pickImportFile,
} from './support/import-export-actions';
import { pressSave } from './support/form-actions';

const route = '/import-export';
const seed: Seed = { profiles: [{ id: 'Work' }, { id: 'Home' }] };
const FILE_TEXT = createExportText({
  profiles: [{ id: 'Work', settings: { wifi: true } }, { id: 'Car' }],
});

async function listProfileNames(app: AppDriver) {
  return (await app.getData()).profiles.map(({ name }) => name);
}

test('export writes the setup to a file whose name has no colon', async ({ page, app }) => {
  await app.open({ seed, route });
  await app.queueAnswer('saveFile', true);

  await page.getByRole('button', { name: 'Export to a file' }).click();

  await expect(page.getByText('Export saved')).toBeVisible();
  expect((await app.getState()).documents).toEqual({
    'attune-2027-01-11-1024.json': createExportText(seed),
  });
});

test('sharing first says what the file holds', async ({ page, app }) => {
  await app.open({ seed, route });
  await app.queueAnswer('shareFile', true);

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('dialog')).toContainText('places, network names and phone numbers');
  expect((await app.getState()).sharedFiles).toEqual([]);
  await page.getByRole('button', { name: 'Share file' }).click();

  await expect.poll(async () => (await app.getState()).sharedFiles).toHaveLength(1);
});

test('the preview counts additions, updates and removals', async ({ page, app }) => {
  await app.open({ seed, route });
  await pickImportFile(page, app, FILE_TEXT);

  await getImportPreview(page).getByRole('radio', { name: 'Replace' }).click();

  await expect(getImportPreview(page).getByRole('group', { name: 'Profiles' })).toHaveText(
    /1 added.*1 updated.*1 removed/,
  );
});

test('closing the preview changes nothing', async ({ page, app }) => {
  await app.open({ seed, route });
  await pickImportFile(page, app, FILE_TEXT);
  await expect(getImportPreview(page)).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getImportPreview(page)).toBeHidden();
  expect(await listProfileNames(app)).toEqual(['Work', 'Home']);
});

for (const [mode, expectedNames] of [
  ['Merge', ['Work', 'Home', 'Car']],
  ['Replace', ['Work', 'Car']],
] as const) {
  test(`${mode} leaves ${expectedNames.join(', ')}`, async ({ page, app }) => {
    await app.open({ seed, route });

    await importFile(page, app, FILE_TEXT, mode);

    expect(await listProfileNames(app)).toEqual(expectedNames);
  });
}

test('an invalid file is rejected with its cause and changes nothing', async ({ page, app }) => {
  await app.open({ seed, route });

  await pickImportFile(page, app, FILE_TEXT.slice(0, -20));

  await expect(page.getByText('File is not a valid profile export')).toBeVisible();
  await expect(page.getByText('The file is cut off')).toBeVisible();
  expect(await listProfileNames(app)).toEqual(['Work', 'Home']);
});

test('a failed write is shown in the preview', async ({ page, app }) => {
  await app.open({ seed, route });
  await app.changeState({ storageFailure: 'write' });

  await pickImportFile(page, app, FILE_TEXT);
  await confirmImport(page, 'Merge');

  await expect(getImportPreview(page).getByRole('alert')).toContainText('Could not save');
});

test('the backup made before an import restores the earlier setup', async ({ page, app }) => {
  await app.open({ seed, route });
  await importFile(page, app, FILE_TEXT, 'Replace');
  await app.restart({ route });

  await page.getByRole('button', { name: 'Restore Today, 10:24, Before an import' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();

  await expect.poll(() => listProfileNames(app)).toEqual(['Work', 'Home']);
});

test('a permission that the import needs can be granted at once', async ({ page, app }) => {
  await app.open({ route, state: { deniedPermissions: ['calendar'] } });
  await importFile(page, app, createExportText(SAMPLE_SEED));
  await expect(page.getByText('Needed by Meetings')).toBeVisible();

  await page.getByRole('button', { name: 'Grant Calendar' }).click();

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('a missing app leads to its profile, and leaves the list once fixed', async ({
  page,
  app,
}) => {
  const profiles = [{ id: 'Car', settings: { launchAppId: 'com.example.removed' } }];
  await app.open();
  const panel = await openPanel(page);
  await panel.getByRole('link', { name: /Import/ }).click();
  await importFile(page, app, createExportText({ profiles }));

  await page.getByRole('button', { name: 'Car profile, An app is not installed' }).click();
  await page.getByRole('button', { name: 'Clear Open an app' }).click();
  await pressSave(page);

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});
