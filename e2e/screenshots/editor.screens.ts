import type { Page } from '@playwright/test';

import { serializeBackup } from '@/domain/backup/backup';

import { createSeedData, type Seed } from '../../dev/fakes/seed-data';
import { SAMPLE_EVENTS, SAMPLE_PROFILES, SAMPLE_SEED } from '../../dev/sample-data';
import { chooseRowAction, openPanel, openRow, openRowMenu } from '../support/editor-actions';
import { createEventListSeed } from '../support/editor-seeds';
import type { Scene } from '../support/scenes';

const LONG_NAME = 'Wednesday evenings at the community swimming pool';

const LONG_NAME_SEED: Seed = {
  profiles: [{ ...SAMPLE_PROFILES[0]!, name: LONG_NAME }, ...SAMPLE_PROFILES.slice(1)],
  events: [
    { ...SAMPLE_EVENTS[2]!, name: LONG_NAME },
    { id: 'Anything', priority: 1, triggers: SAMPLE_EVENTS.flatMap((event) => event.triggers!) },
    { id: 'Unfinished', startProfileId: 'home' },
  ],
};

const BACKUP_FILES = {
  [`${Date.parse('2027-01-10T19:30')}-daily.json`]: serializeBackup(createSeedData(SAMPLE_SEED)),
};
const CORRUPT_SETUP = {
  storage: { 'attune.profiles': '{oops' },
  state: { backupFiles: BACKUP_FILES },
};

const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

const DIALOG_SCENES: Scene[] = [
  {
    name: 'editor-add',
    seed: SAMPLE_SEED,
    runSteps: ({ page }) => clickButton(page, 'Add profile'),
  },
  { name: 'editor-menu', seed: SAMPLE_SEED, runSteps: ({ page }) => openRowMenu(page, 'Work') },
  {
    name: 'editor-delete-profile',
    seed: SAMPLE_SEED,
    runSteps: ({ page }) => chooseRowAction(page, 'Work', 'Delete'),
  },
  {
    name: 'editor-delete-event',
    seed: createEventListSeed(),
    runSteps: ({ page }) => chooseRowAction(page, 'Office hours', 'Delete'),
  },
  {
    name: 'editor-storage-restore',
    ...CORRUPT_SETUP,
    runSteps: ({ page }) => clickButton(page, 'Restore backup'),
  },
];

export const scenes: Scene[] = [
  { name: 'editor-no-profiles' },
  { name: 'editor-first-profile', seed: { profiles: SAMPLE_PROFILES.slice(0, 1) } },
  { name: 'editor-no-events', seed: { appSettings: { editorView: 'events' } } },
  {
    name: 'editor-profiles',
    seed: SAMPLE_SEED,
    state: { unsupportedSettings: ['bluetooth'] },
    time: '2027-01-11T08:59',
    hasTwoPanes: true,
    runSteps: ({ app }) => app.advanceClockTo('2027-01-11T10:24'),
  },
  {
    name: 'editor-events',
    seed: createEventListSeed(),
    state: { readings: { battery: { levelPct: 15, isCharging: false } } },
    hasTwoPanes: true,
    async runSteps({ app }) {
      await app.setReading('wifi', { connectedSsid: 'Cafe', nearbySsids: [] });
      await app.activateProfile('home');
      await app.setReading('wifi', { connectedSsid: 'Office', nearbySsids: [] });
      await app.setReading('accessory', { accessories: ['carDock'] });
      await app.advanceClockBy(18_000);
    },
  },
  { name: 'editor-events-off', seed: createEventListSeed({ eventsEnabled: false }) },
  { name: 'editor-events-filtered-empty', seed: createEventListSeed({ eventFilter: 'paused' }) },
  {
    name: 'editor-profiles-filtered-empty',
    seed: {
      profiles: [{ ...SAMPLE_PROFILES[0]!, showInActivator: false }],
      appSettings: { profileFilter: 'activator' },
    },
  },
  {
    name: 'editor-profiles-long-names',
    seed: LONG_NAME_SEED,
    state: { unsupportedSettings: ['wifi'] },
    viewports: ['smallPhone'],
  },
  {
    name: 'editor-events-warnings',
    seed: { ...LONG_NAME_SEED, appSettings: { editorView: 'events', eventSort: 'manual' } },
    state: { deniedPermissions: ['calendar'] },
    viewports: ['smallPhone', 'phone'],
  },
  {
    name: 'editor-selected-row',
    seed: SAMPLE_SEED,
    viewports: ['tablet', 'tabletPortrait'],
    runSteps: ({ page }) => openRow(page, 'Meeting'),
  },
  { name: 'editor-panel-profiles', seed: SAMPLE_SEED, runSteps: ({ page }) => openPanel(page) },
  {
    name: 'editor-panel-events',
    seed: createEventListSeed(),
    runSteps: ({ page }) => openPanel(page),
  },
  { name: 'editor-storage-corrupt-setup', ...CORRUPT_SETUP },
  { name: 'editor-storage-corrupt-state', seed: SAMPLE_SEED, storage: { 'attune.log': '{oops' } },
  { name: 'editor-storage-read-failed', state: { storageFailure: 'read' } },
  { name: 'editor-storage-newer-version', storage: { 'attune.schemaVersion': '99' } },
  { name: 'editor-storage-write-failed', seed: SAMPLE_SEED, state: { storageFailure: 'write' } },
  // Crossing the breakpoint closes a list's dialogs, so each layout opens them itself.
  ...DIALOG_SCENES.flatMap((scene): Scene[] => [
    { ...scene, viewports: ['phone'] },
    { ...scene, name: `${scene.name}-wide`, viewports: ['tablet'] },
  ]),
  { name: 'editor-not-found', route: '/nowhere' },
];
