import type { Frame, Locator, Page } from '@playwright/test';

import { SIMULATOR_PATH } from '../../dev/simulator/simulator-path';
import type { AppDriver, OpenOptions } from './app-driver';

export function openSimulator(app: AppDriver, options: OpenOptions = {}): Promise<void> {
  return app.open({ ...options, route: SIMULATOR_PATH, viewport: 'desktop' });
}

export function pressButton(scope: Page | Frame | Locator, name: string): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function chooseRadio(scope: Page | Frame | Locator, name: string): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function getSource(page: Page, label: string): Locator {
  return page.getByRole('group', { name: `${label} source` });
}

export function getSettingSelect(page: Page, label: string): Locator {
  return page.getByRole('group', { name: 'Phone settings' }).getByLabel(label, { exact: true });
}

export function getSettingValue(page: Page, label: string): Locator {
  return getSettingSelect(page, label).locator('option:checked');
}

/** Moves the app to the back and returns the launcher that then shows on the phone. */
export async function showLauncher(page: Page): Promise<Locator> {
  await pressButton(page, 'Go to home screen');
  return page.getByRole('region', { name: 'Launcher' });
}
