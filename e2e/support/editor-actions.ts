import type { Locator, Page } from '@playwright/test';

export function getRows(page: Page): Locator {
  return page.getByTestId(/^(profile|event)-row$/);
}

export function getRow(page: Page, name: string): Locator {
  const title = page.getByTestId('row-name').and(page.getByText(name, { exact: true }));
  return getRows(page).filter({ has: title });
}

export function getRowNames(page: Page): Locator {
  return page.getByTestId('row-name');
}

export function openRow(page: Page, name: string): Promise<void> {
  return getRow(page, name).getByTestId('row-name').click();
}

export function openRowMenu(page: Page, name: string): Promise<void> {
  return getRow(page, name).getByTestId('row-name').click({ delay: 800 });
}

export async function chooseRowAction(page: Page, name: string, action: string): Promise<void> {
  await openRowMenu(page, name);
  await page.getByRole('dialog', { name }).getByRole('button', { name: action }).click();
}

/** Drags the row `name` by its handle to the position of the row `targetName`. */
export async function dragRow(page: Page, name: string, targetName: string): Promise<void> {
  await getRow(page, name).getByTestId('drag-handle').hover();
  const target = (await getRow(page, targetName).getByTestId('drag-handle').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

export async function openPanel(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Open navigation panel' }).click();
  return page.getByRole('navigation', { name: 'Navigation panel' });
}

export function closePanel(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Back to the list' }).click();
}

export async function showList(page: Page, name: 'Profiles' | 'Events'): Promise<void> {
  const panel = await openPanel(page);
  await panel.getByRole('radio', { name }).click();
  await closePanel(page);
}

/** Chooses a filter or an order, which closes the panel. */
export async function chooseListOption(page: Page, name: string): Promise<void> {
  const panel = await openPanel(page);
  await panel.getByRole('radio', { name }).click();
}

export function getActivator(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Switch profile' });
}

/** Opens the Activator from the card on the profile list. */
export async function openActivator(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Switch', exact: true }).click();
  return getActivator(page);
}

export function confirmDeletion(page: Page, name: string): Promise<void> {
  const dialog = page.getByRole('dialog', { name: `Delete “${name}”?` });
  return dialog.getByRole('button', { name: 'Delete' }).click();
}
