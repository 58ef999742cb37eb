import type { Seed } from '../../dev/fakes/seed-data';
import { SAMPLE_PROFILES, SAMPLE_SEED } from '../../dev/sample-data';
import { createExportText, importFile, pickImportFile } from '../support/import-export-actions';
import type { Scene } from '../support/scenes';

const route = '/import-export';
const SAMPLE_TEXT = createExportText(SAMPLE_SEED);

const OTHER_PHONE_SEED: Seed = {
  profiles: [
    ...SAMPLE_PROFILES.slice(0, 2),
    {
      id: 'car',
      name: 'Car',
      icon: 'car',
      color: '#D9620F',
      settings: { launchAppId: 'com.example.navigation', nfc: true },
    },
    {
      id: 'gym',
      name: 'Gym',
      icon: 'barbell',
      color: '#CF3B33',
      settings: { ringtoneUri: 'content://media/external/audio/9' },
    },
  ],
  events: [
    {
      id: 'workout',
      name: 'Workout',
      startProfileId: 'gym',
      triggers: [{ type: 'bluetooth', params: { addresses: ['00:1A:7D:DA:71:99'] } }],
    },
  ],
};
const OTHER_PHONE_TEXT = createExportText(OTHER_PHONE_SEED);

const backupFiles = {
  [`${Date.parse('2027-01-11T07:12Z')}-daily.json`]: SAMPLE_TEXT,
  [`${Date.parse('2027-01-10T18:40Z')}-beforeImport.json`]: OTHER_PHONE_TEXT,
  [`${Date.parse('2027-01-02T10:05Z')}-daily.json`]: OTHER_PHONE_TEXT,
};

const withBackups = { route, seed: SAMPLE_SEED, state: { backupFiles } };

export const scenes: Scene[] = [
  { name: 'import-export', ...withBackups, viewports: ['phone', 'smallPhone', 'tablet'] },
  { name: 'import-export-empty', route },
  {
    name: 'import-export-share',
    ...withBackups,
    runSteps: ({ page }) => page.getByRole('button', { name: 'Share' }).click(),
  },
  {
    name: 'import-export-invalid',
    ...withBackups,
    runSteps: ({ page, app }) => pickImportFile(page, app, '{"schemaVersion":2}'),
  },
  {
    name: 'import-export-preview',
    ...withBackups,
    runSteps: ({ page, app }) => pickImportFile(page, app, OTHER_PHONE_TEXT),
  },
  {
    name: 'import-export-restore',
    ...withBackups,
    runSteps: ({ page }) => page.getByRole('button', { name: /^Restore Yesterday/ }).click(),
  },
  {
    name: 'import-export-complete',
    route,
    runSteps: ({ page, app }) => importFile(page, app, SAMPLE_TEXT),
  },
  {
    name: 'import-export-attention',
    route,
    state: {
      deniedPermissions: ['doNotDisturb'],
      shizuku: 'notInstalled',
      unsupportedSettings: ['nfc'],
    },
    runSteps: ({ page, app }) => importFile(page, app, OTHER_PHONE_TEXT),
  },
];
