import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** A row or a group header, whose accessible name is its label followed by its value. */
export function getFormRow(page: Page, label: string): Locator {
  return getButton(page, new RegExp(`^${label}, `));
}

export async function expandGroup(page: Page, title: string): Promise<void> {
  const header = getFormRow(page, title);
  if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
}

/** Opens the sheet of the row named `label` and picks one of its options or presets. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await getFormRow(page, label).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.getByRole('radio', { name: option, exact: true }).click();
  await sheet.waitFor({ state: 'detached' });
}

export async function chooseMode(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('combobox', { name: label }).selectOption({ label: option });
}

export function fillName(page: Page, name: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
}

export function pressSave(page: Page): Promise<void> {
  return getButton(page, 'Save').click();
}
