import type { Page } from '@playwright/test';

import { serializeBackup } from '@/domain/backup/backup';

import { createSeedData } from '../dev/fakes/seed-data';
import { chooseRowAction, getRowNames } from './support/editor-actions';
import { expect, test } from './support/fixtures';

const SEED = { profiles: [{ id: 'Work' }] };
const CORRUPT_PROFILES = { 'attune.profiles': '{oops' };

const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).click();
const clickDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

test('Retry loads the profiles after a failed read', async ({ page, app }) => {
  await app.open({ seed: SEED, state: { storageFailure: 'read' } });
  await expect(page.getByRole('alert')).toContainText('Nothing was lost');
  await app.changeState({ storageFailure: null });
  await clickButton(page, 'Retry');
  await expect(getRowNames(page)).toHaveText(['Work']);
});

test('a Retry that fails says so', async ({ page, app }) => {
  await app.open({ seed: SEED, state: { storageFailure: 'read' } });
  await clickButton(page, 'Retry');
  await expect(page.getByText('That did not work yet')).toBeVisible();
});

test('Retry stores an edit after a failed write', async ({ page, app }) => {
  await app.open({ seed: SEED });
  await app.changeState({ storageFailure: 'write' });
  await chooseRowAction(page, 'Work', 'Duplicate');
  await expect(page.getByText('Nothing is lost yet')).toBeVisible();
  await app.changeState({ storageFailure: null });
  await clickButton(page, 'Retry');
  await app.restart();
  await expect(getRowNames(page)).toHaveText(['Work', 'Work (copy)']);
});

test('corrupt profiles are restored from the latest valid backup', async ({ page, app }) => {
  const backupFiles = {
    [`${Date.parse('2027-01-09T12:00')}-daily.json`]: serializeBackup(createSeedData(SEED)),
    [`${Date.parse('2027-01-10T12:00')}-daily.json`]: '{cut off',
  };
  await app.open({ storage: CORRUPT_PROFILES, state: { backupFiles } });
  await clickButton(page, 'Restore backup');
  await clickDialogButton(page, 'Restore');
  await app.restart();
  await expect(getRowNames(page)).toHaveText(['Work']);
  await expect(page.getByText('Your saved profiles are damaged')).toBeHidden();
});

test('"Start again" ends the warning about corrupt profiles', async ({ page, app }) => {
  await app.open({ storage: CORRUPT_PROFILES });
  await clickButton(page, 'Start again');
  await clickDialogButton(page, 'Start again');
  await app.restart();
  await expect(page.getByText('No profiles yet')).toBeVisible();
  await expect(page.getByText('Your saved profiles are damaged')).toBeHidden();
});

test('dismissing the warning about a corrupt log keeps the profiles', async ({ page, app }) => {
  await app.open({ seed: SEED, storage: { 'attune.log': '{oops' } });
  await clickButton(page, 'Dismiss');
  await app.restart();
  await expect(getRowNames(page)).toHaveText(['Work']);
  await expect(page.getByText('Some saved data was damaged')).toBeHidden();
});

test('data from a newer version asks for an update', async ({ page, app }) => {
  await app.open({ seed: SEED, storage: { 'attune.schemaVersion': '99' } });
  await expect(page.getByRole('alert')).toContainText('Update Attune to see your profiles');
});
