import type { Locator, Page } from '@playwright/test';

import { serializeBackup } from '@/domain/backup/backup';

import { createSeedData, type Seed } from '../../dev/fakes/seed-data';
import type { AppDriver } from './app-driver';

export function createExportText(seed: Seed): string {
  return serializeBackup(createSeedData(seed));
}

export async function pickImportFile(page: Page, app: AppDriver, text: string): Promise<void> {
  await app.queueAnswer('pickFile', { name: 'attune-2027-01-04-1830.json', text });
  await page.getByRole('button', { name: 'Import from a file' }).click();
}

export function getImportPreview(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Import this file?' });
}

export async function confirmImport(page: Page, mode: 'Merge' | 'Replace'): Promise<void> {
  await getImportPreview(page).getByRole('radio', { name: mode }).click();
  await getImportPreview(page).getByRole('button', { name: 'Import', exact: true }).click();
}

export async function importFile(
  page: Page,
  app: AppDriver,
  text: string,
  mode: 'Merge' | 'Replace' = 'Merge',
): Promise<void> {
  await pickImportFile(page, app, text);
  await confirmImport(page, mode);
  await page.getByRole('heading', { name: 'Import complete' }).waitFor();
}
