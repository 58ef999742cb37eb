import { TRIGGER_TYPES, type TriggerType } from '@/domain/triggers/trigger';

import type { Seed } from '../../dev/fakes/seed-data';
import { SAMPLE_EVENTS, SAMPLE_PROFILES, SAMPLE_SEED } from '../../dev/sample-data';
import { chooseTriggerType, openTrigger } from '../support/event-actions';
import { chooseOption, fillName, getButton } from '../support/form-actions';
import type { Scene } from '../support/scenes';

const SEED: Seed = {
  profiles: SAMPLE_PROFILES,
  appSettings: { editorView: 'events' },
  events: [
    ...SAMPLE_EVENTS,
    {
      id: 'studio',
      name: 'Late evenings at the recording studio by the river',
      matchMode: 'any',
      startProfileId: 'meeting',
      endDelaySec: 150,
      soundUri: 'content://media/internal/audio/media/1',
      triggers: [
        { type: 'location', params: { lat: 52.5, lon: 13.4, radiusM: 200, label: 'the studio' } },
        { type: 'nfc', params: { tagIds: ['04A2'], durationSec: null } },
        { type: 'orientation', params: { positions: ['faceDown'] } },
        { type: 'screen', params: { screenState: 'off' }, enabled: false },
      ],
    },
  ],
};

const NEW_EVENT = { seed: SEED, route: '/new-event' };
const OFFICE_HOURS = { ...NEW_EVENT, route: '/event/office-hours' };

function createFormScene(type: TriggerType): Scene {
  return {
    ...NEW_EVENT,
    name: `trigger-${type}`,
    runSteps: ({ page }) => chooseTriggerType(page, type),
  };
}

export const scenes: Scene[] = [
  { ...NEW_EVENT, name: 'event-new' },
  {
    ...OFFICE_HOURS,
    name: 'event-edit',
    hasTwoPanes: true,
    state: { readings: { wifi: { connectedSsid: 'Cafe', nearbySsids: [] } } },
  },
  {
    ...OFFICE_HOURS,
    name: 'event-options',
    runSteps: ({ page }) => page.getByText('Ignore manual activation').scrollIntoViewIfNeeded(),
  },
  {
    ...NEW_EVENT,
    name: 'event-problems',
    route: '/event/studio',
    state: {
      deniedPermissions: ['location'],
      unsupportedSources: ['nfc'],
      readings: { orientation: null },
    },
    viewports: ['phone', 'smallPhone', 'tablet'],
  },
  {
    ...OFFICE_HOURS,
    name: 'event-finding',
    seed: SAMPLE_SEED,
    runSteps: ({ page }) => chooseOption(page, 'End profile', 'No end profile'),
  },
  { ...NEW_EVENT, name: 'event-invalid', runSteps: ({ page }) => getButton(page, 'Save').click() },
  {
    ...NEW_EVENT,
    name: 'event-save-failed',
    async runSteps({ page, app }) {
      await app.changeState({ storageFailure: 'write' });
      await fillName(page, 'Gym');
      await getButton(page, 'Save').click();
    },
  },
  { ...NEW_EVENT, name: 'event-not-found', route: '/event/deleted' },
  {
    ...NEW_EVENT,
    name: 'event-add-trigger',
    runSteps: ({ page }) => getButton(page, 'Add trigger').click(),
  },
  ...TRIGGER_TYPES.map(createFormScene),
  {
    ...NEW_EVENT,
    name: 'trigger-nfc-scan',
    runSteps: async ({ page }) =>
      getButton(await chooseTriggerType(page, 'nfc'), 'Scan a tag').click(),
  },
  {
    ...NEW_EVENT,
    name: 'trigger-cell-collecting',
    runSteps: async ({ page }) =>
      getButton(await chooseTriggerType(page, 'cell'), 'Add the cells here').click(),
  },
  {
    ...NEW_EVENT,
    name: 'event-permission-prompt',
    state: { deniedPermissions: ['location', 'backgroundLocation'] },
    runSteps: ({ page }) => chooseTriggerType(page, 'location'),
  },
  {
    ...OFFICE_HOURS,
    name: 'trigger-edit',
    runSteps: ({ page }) => openTrigger(page, 'Connected to Office'),
  },
  {
    ...NEW_EVENT,
    name: 'trigger-invalid',
    viewports: ['phone', 'smallPhone'],
    async runSteps({ page }) {
      const form = await chooseTriggerType(page, 'location');
      await form.getByLabel('Latitude').fill('95');
      await form.getByLabel('Radius (metres)').fill('20');
      await getButton(form, 'Done').click();
    },
  },
  {
    ...NEW_EVENT,
    name: 'trigger-denied',
    route: '/event/meetings',
    state: { deniedPermissions: ['calendar'] },
    runSteps: ({ page }) => openTrigger(page, 'During a busy entry'),
  },
  {
    ...NEW_EVENT,
    name: 'trigger-app-list',
    async runSteps({ page }) {
      await getButton(await chooseTriggerType(page, 'application'), /^Apps,/).click();
      await page.getByRole('checkbox', { name: 'Maps' }).click();
    },
  },
];
