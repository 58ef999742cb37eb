import { SAMPLE_SEED } from '../../dev/sample-data';
import {
  FLAWED_SEED,
  FULL_WEEK_SEED,
  LOOPING_SEED,
  startRepeatedly,
} from '../support/explain-seeds';
import type { Scene } from '../support/scenes';

/** Starts on Sunday evening, so that Monday has a history by `time`. */
function createMondayScene(name: string, route: string, time: string): Scene {
  return {
    name,
    route,
    seed: FULL_WEEK_SEED,
    time: '2027-01-10T21:00',
    runSteps: ({ app }) => app.advanceClockTo(`2027-01-11T${time}`),
  };
}

const RESTRICTED_PHONE: Scene['state'] = {
  deniedPermissions: ['doNotDisturb'],
  shizuku: 'notInstalled',
  deviceValues: { wifi: false },
};

const cardScenes: Scene[] = [
  createMondayScene('card-event', '/', '10:24'),
  { name: 'card-no-profile', seed: { profiles: SAMPLE_SEED.profiles } },
  { name: 'card-skipped', seed: SAMPLE_SEED, state: RESTRICTED_PHONE },
  {
    name: 'card-long-name',
    seed: { profiles: [{ id: 'long', name: 'Grandparents’ house on alternating weekends away' }] },
    viewports: ['phone', 'smallPhone'],
    runSteps: ({ app }) => app.activateProfile('long'),
  },
  {
    name: 'card-paused',
    seed: FULL_WEEK_SEED,
    viewports: ['phone', 'smallPhone'],
    runSteps: ({ app }) => app.activateProfile('saver', 'widget'),
  },
];

const whyScenes: Scene[] = [
  createMondayScene('why-layers', '/why', '14:20'),
  { name: 'why-skipped', route: '/why', seed: SAMPLE_SEED, state: RESTRICTED_PHONE },
  { name: 'why-empty', route: '/why' },
];

const historyScenes: Scene[] = [
  createMondayScene('history-days', '/history', '18:00'),
  {
    name: 'history-problems',
    route: '/history',
    seed: SAMPLE_SEED,
    state: RESTRICTED_PHONE,
    runSteps: ({ app }) => app.restart({ route: '/history', time: '2027-01-11T14:40' }),
  },
  {
    name: 'history-loop',
    route: '/history',
    seed: LOOPING_SEED,
    runSteps: ({ app }) => startRepeatedly(app),
  },
  { name: 'history-empty', route: '/history' },
];

const weekScenes: Scene[] = [
  {
    ...createMondayScene('week-ahead', '/week-ahead', '10:24'),
    viewports: ['phone', 'smallPhone', 'tablet'],
  },
  {
    name: 'week-ahead-span',
    route: '/week-ahead',
    seed: FULL_WEEK_SEED,
    runSteps: ({ page }) => page.getByRole('button', { name: /^Work, Tomorrow, 09:00/ }).click(),
  },
  {
    name: 'week-ahead-setup-check',
    route: '/week-ahead',
    seed: FLAWED_SEED,
    state: { deniedPermissions: ['batteryExemption'] },
    runSteps: ({ page }) =>
      page.getByRole('button', { name: 'Fix Outdoors' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'week-ahead-no-findings',
    route: '/week-ahead',
    seed: FULL_WEEK_SEED,
    runSteps: ({ page }) => page.getByText('No problems found').scrollIntoViewIfNeeded(),
  },
  {
    name: 'week-ahead-events-off',
    route: '/week-ahead',
    seed: { ...SAMPLE_SEED, appSettings: { eventsEnabled: false, activeProfileId: 'home' } },
  },
  { name: 'week-ahead-empty', route: '/week-ahead' },
  { name: 'setup-check-event-form', route: '/event/lunch', seed: FLAWED_SEED },
  { name: 'setup-check-profile-form', route: '/profile/outdoors', seed: FLAWED_SEED },
];

const templateScenes: Scene[] = [
  ...['work', 'car', 'night', 'meetings', 'battery'].map((id) => ({
    name: `template-${id}`,
    route: `/template/${id}`,
  })),
  {
    name: 'template-permission',
    route: '/template/night',
    state: { deniedPermissions: ['doNotDisturb', 'writeSettings'] },
    runSteps: ({ page }) => page.getByRole('button', { name: 'Turn on' }).click(),
  },
  { name: 'template-not-found', route: '/template/unknown' },
];

export const scenes: Scene[] = [
  ...cardScenes,
  ...whyScenes,
  ...historyScenes,
  ...weekScenes,
  ...templateScenes,
];
