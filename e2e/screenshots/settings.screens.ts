import { SAMPLE_SEED } from '../../dev/sample-data';
import type { Scene } from '../support/scenes';

const settings = { seed: SAMPLE_SEED, route: '/settings' };

function scrollToSection(name: string): Scene['runSteps'] {
  return ({ page }) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: 'settings', ...settings, viewports: ['phone', 'smallPhone', 'tablet'] },
  {
    name: 'settings-warnings',
    ...settings,
    seed: { appSettings: { eventsEnabled: false } },
    state: { deniedPermissions: ['notifications'] },
  },
  {
    name: 'settings-permissions-needed',
    ...settings,
    state: { deniedPermissions: ['doNotDisturb', 'calendar'], shizuku: 'notRunning' },
    runSteps: scrollToSection('Permissions needed now'),
  },
  {
    name: 'settings-permissions-granted',
    ...settings,
    runSteps: scrollToSection('Switch radios without a tap'),
  },
  {
    name: 'settings-permissions-unused',
    ...settings,
    state: { deniedPermissions: ['phone', 'callLog', 'sms', 'usageAccess', 'deviceAdmin'] },
    runSteps: scrollToSection('Permissions not needed yet'),
  },
];
