import type { Page } from '@playwright/test';

import type { ProfileSeed } from '../../dev/fakes/seed-data';
import { SAMPLE_SEED } from '../../dev/sample-data';
import {
  chooseMode,
  chooseOption,
  expandGroup,
  fillName,
  getFormRow,
  pressSave,
} from '../support/form-actions';
import type { Scene } from '../support/scenes';

const seed = SAMPLE_SEED;

function openProfile(profile: Omit<ProfileSeed, 'id'>): Pick<Scene, 'seed' | 'route'> {
  return {
    seed: { profiles: [{ id: 'travel', name: 'Travel', icon: 'train', ...profile }] },
    route: '/profile/travel',
  };
}

function openSheet(group: string, label: string): Omit<Scene, 'name'> {
  return {
    seed,
    route: '/profile/meeting',
    async runSteps({ page }) {
      await expandGroup(page, group);
      await getFormRow(page, label).click();
    },
  };
}

function scrollToGroup(page: Page, title: string) {
  return getFormRow(page, title).evaluate((header) => header.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: 'profile-new', seed, route: '/new-profile' },
  {
    name: 'profile-edit',
    seed,
    route: '/profile/meeting',
    hasTwoPanes: true,
    runSteps: ({ page }) => getFormRow(page, 'Ring volume').click(),
  },
  {
    name: 'profile-groups-collapsed',
    seed,
    route: '/profile/meeting',
    runSteps: ({ page }) => getFormRow(page, 'Sound').click(),
  },
  {
    name: 'profile-display-and-apps',
    ...openProfile({
      settings: {
        brightness: 30,
        screenTimeoutSec: 120,
        lockDevice: true,
        launchAppId: 'com.example.removed',
        wallpaperUri: 'file:///wallpapers/coast.jpg',
      },
    }),
    runSteps: ({ page }) => scrollToGroup(page, 'Display'),
  },
  {
    name: 'profile-access-problems',
    ...openProfile({ settings: { wifi: false, bluetooth: true, nfc: true } }),
    state: {
      shizuku: 'notInstalled',
      deniedPermissions: ['bluetooth'],
      unsupportedSettings: ['nfc', 'hotspot'],
    },
    viewports: ['phone', 'smallPhone', 'tablet'],
    runSteps: ({ page }) => scrollToGroup(page, 'Radios'),
  },
  {
    name: 'profile-permission-prompt',
    route: '/new-profile',
    state: { deniedPermissions: ['doNotDisturb'] },
    runSteps: ({ page }) => chooseMode(page, 'Ringer mode', 'Vibrate'),
  },
  {
    name: 'profile-shizuku',
    seed,
    route: '/profile/car',
    state: { shizuku: 'notInstalled' },
    runSteps: ({ page }) => page.getByRole('button', { name: /^Set up Shizuku/ }).click(),
  },
  {
    name: 'profile-errors',
    seed,
    route: '/profile/work',
    viewports: ['phone', 'smallPhone', 'tablet'],
    async runSteps({ page }) {
      await fillName(page, '');
      await chooseOption(page, 'Source profile', 'Meeting');
      await pressSave(page);
    },
  },
  {
    name: 'profile-save-failed',
    seed,
    route: '/profile/work',
    async runSteps({ page, app }) {
      await app.changeState({ storageFailure: 'write' });
      await fillName(page, 'Office');
      await pressSave(page);
    },
  },
  {
    name: 'profile-finding',
    ...openProfile({ settings: { ringerMode: 'ring', volumes: { ring: 0 } } }),
  },
  {
    name: 'profile-appearance',
    seed,
    route: '/profile/meeting',
    runSteps: ({ page }) => page.getByRole('button', { name: 'Icon & colour' }).click(),
  },
  { name: 'profile-source', ...openSheet('Sound', 'Source profile') },
  { name: 'profile-switch', ...openSheet('Radios', 'Wi-Fi') },
  { name: 'profile-network', ...openSheet('Radios', 'Connect to Wi-Fi') },
  {
    name: 'profile-network-denied',
    ...openSheet('Radios', 'Connect to Wi-Fi'),
    state: { deniedPermissions: ['location'] },
  },
  { name: 'profile-timeout', ...openSheet('Display', 'Screen timeout') },
  { name: 'profile-app', ...openSheet('Apps & wallpaper', 'Open an app') },
  { name: 'profile-not-found', seed, route: '/profile/deleted' },
];
