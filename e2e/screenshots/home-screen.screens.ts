import type { Page } from '@playwright/test';

import { SAMPLE_SEED } from '../../dev/sample-data';
import { SIMULATOR_PATH } from '../../dev/simulator/simulator-path';
import type { Scene } from '../support/scenes';
import { chooseRadio, pressButton, showLauncher } from '../support/simulator-page';

const SIMULATOR: Omit<Scene, 'name'> = { route: SIMULATOR_PATH, viewports: ['desktop'] };

async function showHomeScreen(page: Page): Promise<void> {
  await showLauncher(page);
  await chooseRadio(page, 'Home screen');
}

export const scenes: Scene[] = [
  { ...SIMULATOR, name: 'simulator-sources', seed: SAMPLE_SEED },
  { ...SIMULATOR, name: 'simulator-access', runSteps: ({ page }) => chooseRadio(page, 'Access') },
  {
    ...SIMULATOR,
    name: 'simulator-tablet',
    seed: SAMPLE_SEED,
    runSteps: ({ page }) => chooseRadio(page, 'Tablet'),
  },
  { ...SIMULATOR, name: 'home-screen-empty', runSteps: ({ page }) => showHomeScreen(page) },
  {
    ...SIMULATOR,
    name: 'home-screen-widgets',
    seed: SAMPLE_SEED,
    state: {
      shizuku: 'notInstalled',
      deviceValues: { bluetooth: false },
      pinnedShortcuts: [
        { id: 'night', name: 'Night', icon: 'moon', color: '#7457E0' },
        { id: 'deleted', name: 'Gym', icon: 'barbell', color: '#CF3B33' },
      ],
    },
    async runSteps({ page, app }) {
      await app.activateProfile('car');
      await showHomeScreen(page);
    },
  },
  {
    ...SIMULATOR,
    name: 'home-screen-activator',
    seed: SAMPLE_SEED,
    async runSteps({ page }) {
      await showHomeScreen(page);
      await pressButton(page, 'Quick Settings tile');
    },
  },
];
