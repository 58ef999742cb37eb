import { expect, type Locator, type Page } from '@playwright/test';

import type { TriggerType } from '@/domain/triggers/trigger';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';

import { getButton, getFormRow, pressSave } from './form-actions';

export function getTriggerForm(page: Page, type: TriggerType): Locator {
  return page.getByRole('dialog', { name: `${TRIGGER_TYPE_TEXTS[type].label} trigger` });
}

export function getTriggerRow(page: Page, title: string): Locator {
  return page.getByTestId('trigger-row').filter({ hasText: title });
}

/** Chooses `type` in the "Add trigger" sheet. A permission prompt may open before the form. */
export async function chooseTriggerType(page: Page, type: TriggerType): Promise<Locator> {
  await getButton(page, 'Add trigger').click();
  const sheet = page.getByRole('dialog', { name: 'Add trigger' });
  await sheet.getByLabel('Trigger type', { exact: true }).first().selectOption(type);
  await getButton(sheet, 'Continue').click();
  await expect(sheet).toBeHidden();
  return getTriggerForm(page, type);
}

export async function openTrigger(page: Page, title: string): Promise<void> {
  await getTriggerRow(page, title)
    .getByRole('button')
    .first()
    .click({ position: { x: 8, y: 8 } });
}

export async function confirmTrigger(form: Locator): Promise<void> {
  await getButton(form, 'Done').click();
  await expect(form).toBeHidden();
}

export async function chooseCatalogItem(
  page: Page,
  label: string,
  itemName: string,
): Promise<void> {
  await getFormRow(page, label).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.getByRole('checkbox', { name: itemName, exact: true }).click();
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}

/** Saves the event form, and waits until it has closed. */
export async function saveEvent(page: Page): Promise<void> {
  await pressSave(page);
  await expect(getButton(page, 'Add trigger')).toBeHidden();
}
