import { listUsages } from '@/domain/setup-usage';
import { createAccessLookup } from '@/engine/access';
import { readCapabilities } from '@/engine/capabilities';
import { listAttentionItems } from '@/pages/import-export/business/attention-items';

import { createFakePhone } from '../../../dev/fakes/fake-phone';
import type { PhoneState } from '../../../dev/fakes/phone-state';
import {
  createSeedData,
  type ProfileSeed,
  type Seed,
  type TriggerSeed,
} from '../../../dev/fakes/seed-data';
import { SAMPLE_CATALOGS } from '../../../dev/sample-catalogs';
import { SAMPLE_SEED } from '../../../dev/sample-data';

const withSettings = (settings: ProfileSeed['settings']): Seed => ({
  profiles: [{ id: 'Car', settings }],
});
const withTrigger = (trigger: TriggerSeed): Seed => ({
  events: [{ id: 'Driving', triggers: [trigger] }],
});

const UNPAIRED_DEVICE_SEED = withTrigger({ type: 'bluetooth', params: { addresses: ['AA:BB'] } });
const UNKNOWN_CALENDAR_SEED = withTrigger({
  type: 'calendar',
  params: {
    calendarIds: ['99'],
    titleContains: '',
    includesAllDay: false,
    isBusyOnly: false,
    leadSec: 0,
  },
});

async function listProblems(seed: Seed, state?: Partial<PhoneState>) {
  const { services } = createFakePhone({ state: { catalogs: SAMPLE_CATALOGS, ...state } });
  const access = createAccessLookup(await readCapabilities(services), services.permissions);
  const items = await listAttentionItems(listUsages(createSeedData(seed)), access, services);
  return items.flatMap(({ problems }) => problems);
}

test.each<[string, Seed]>([
  ['An app is not installed', withSettings({ launchAppId: 'com.example.removed' })],
  [
    'An app is not installed',
    withTrigger({ type: 'application', params: { appIds: ['com.example.removed'] } }),
  ],
  ['A sound is not on this phone', withSettings({ ringtoneUri: 'content://media/9' })],
  ['A sound is not on this phone', { events: [{ id: 'Driving', soundUri: 'content://media/9' }] }],
  ['The picture is not on this phone', withSettings({ wallpaperUri: 'file:///removed.jpg' })],
  ['A calendar is not on this phone', UNKNOWN_CALENDAR_SEED],
  ['A Bluetooth device is not paired', UNPAIRED_DEVICE_SEED],
])('reports "%s" (case %#)', async (expectedProblem, seed) => {
  expect(await listProblems(seed)).toEqual([expectedProblem]);
});

test('names the unsupported settings', async () => {
  const problems = await listProblems(withSettings({ nfc: true, gps: true }), {
    unsupportedSettings: ['nfc'],
  });

  expect(problems).toEqual(['Not supported on this device: NFC']);
});

test('reports nothing for a setup that this phone has everything for', async () => {
  expect(await listProblems(SAMPLE_SEED)).toEqual([]);
});

test('the silent sound is not a missing sound', async () => {
  expect(await listProblems(withSettings({ ringtoneUri: '' }))).toEqual([]);
});

test('a calendar is not reported missing while calendar access is denied', async () => {
  expect(await listProblems(UNKNOWN_CALENDAR_SEED, { deniedPermissions: ['calendar'] })).toEqual(
    [],
  );
});

test('a device is not reported unpaired while Bluetooth is off', async () => {
  expect(await listProblems(UNPAIRED_DEVICE_SEED, { deviceValues: { bluetooth: false } })).toEqual(
    [],
  );
});
