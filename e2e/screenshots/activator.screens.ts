import { SAMPLE_SEED } from '../../dev/sample-data';
import { getActivator, openActivator } from '../support/editor-actions';
import { createLargeSeed, OVERRIDING_SEED } from '../support/editor-seeds';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'activator-standalone',
    seed: SAMPLE_SEED,
    origin: 'tile',
    viewports: ['phone', 'smallPhone', 'tablet'],
  },
  { name: 'activator-in-app', seed: SAMPLE_SEED, runSteps: ({ page }) => openActivator(page) },
  { name: 'activator-empty', origin: 'tile' },
  { name: 'activator-many-profiles', seed: createLargeSeed(1000), origin: 'tile' },
  {
    name: 'activator-until-and-resume',
    seed: SAMPLE_SEED,
    origin: 'tile',
    async runSteps({ page, app }) {
      await app.activateProfile('home');
      await app.queueAnswer('pickTime', '07:00');
      await getActivator(page).getByRole('radio', { name: 'Until…' }).click();
    },
  },
  {
    name: 'activator-overridden',
    seed: OVERRIDING_SEED,
    origin: 'tile',
    runSteps: ({ page }) => getActivator(page).getByRole('button', { name: 'Home' }).click(),
  },
];
