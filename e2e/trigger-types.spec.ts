import type { Locator, Page } from '@playwright/test';

import { TRIGGER_TYPES, type TriggerType } from '@/domain/triggers/trigger';

import { SAMPLE_PROFILES } from '../dev/sample-data';
import type { AppDriver } from './support/app-driver';
import {
  chooseCatalogItem,
  chooseTriggerType,
  confirmTrigger,
  getTriggerRow,
  saveEvent,
} from './support/event-actions';
import { chooseOption, fillName, getButton } from './support/form-actions';
import { expect, test } from './support/fixtures';

type TriggerCase = {
  fillForm: (context: { page: Page; app: AppDriver; form: Locator }) => Promise<unknown>;
  title: string;
  makeMatch: (app: AppDriver) => Promise<unknown>;
};

const NOW = '2027-01-11T10:24:00+01:00';
const SCHOOL = { name: 'School', phoneNumber: '+44 7700 900103' };

const CASES: Record<TriggerType, TriggerCase> = {
  time: {
    async fillForm({ app, form }) {
      await form.getByRole('checkbox', { name: 'Friday' }).click();
      await app.queueAnswer('pickTime', '11:00');
      await getButton(form, /^From,/).click();
    },
    title: 'Mon–Thu, 11:00–17:00',
    makeMatch: (app) => app.advanceClockTo('2027-01-11T11:00'),
  },
  calendar: {
    async fillForm({ page, form }) {
      await chooseCatalogItem(page, 'Calendars', 'Work');
      await form.getByLabel('Title contains').fill('team');
      await chooseOption(page, 'Start early', '5 min');
    },
    title: 'During a busy entry with “team” in Work, from 5 min before',
    makeMatch: (app) => app.advanceClockTo('2027-01-11T13:55'),
  },
  battery: {
    async fillForm({ form }) {
      await form.getByLabel('Minimum (%)').fill('90');
      await form.getByLabel('Maximum (%)').fill('100');
      await form.getByRole('radio', { name: 'Charging', exact: true }).click();
    },
    title: 'Battery at least 90%, charging',
    makeMatch: (app) => app.setReading('battery', { levelPct: 90, isCharging: true }),
  },
  call: {
    async fillForm({ app, form }) {
      await app.queueAnswer('pickContact', SCHOOL);
      await getButton(form, 'Choose a contact').click();
    },
    title: 'A call from +44 7700 900103 is ringing',
    makeMatch: (app) =>
      app.setReading('call', { callState: 'ringing', phoneNumber: '07700900103', missedCalls: [] }),
  },
  accessory: {
    fillForm: ({ form }) => form.getByRole('checkbox', { name: 'Car dock' }).click(),
    title: 'Wired headset or car dock connected',
    makeMatch: (app) => app.setReading('accessory', { accessories: ['carDock'] }),
  },
  wifi: {
    fillForm: ({ form }) => getButton(form, 'Add Cafe').click(),
    title: 'Connected to Cafe',
    makeMatch: (app) => app.setReading('wifi', { connectedSsid: 'Cafe', nearbySsids: [] }),
  },
  screen: {
    fillForm: ({ form }) => form.getByRole('radio', { name: 'Off' }).click(),
    title: 'Screen off',
    makeMatch: (app) => app.setReading('screen', { isOn: false, isLocked: true }),
  },
  bluetooth: {
    fillForm: ({ page }) => chooseCatalogItem(page, 'Devices', 'Car stereo'),
    title: 'Connected to Car stereo',
    makeMatch: (app) => app.setReading('bluetooth', { connectedAddresses: ['00:1A:7D:DA:71:01'] }),
  },
  sms: {
    async fillForm({ form }) {
      await form.getByLabel('Number or sender name').fill('Bank');
      await form.getByLabel('Text contains').fill('code');
    },
    title: 'Within 5 min of a message from Bank with “code”',
    makeMatch: (app) =>
      app.setReading('sms', { messages: [{ phoneNumber: 'BANK', text: 'Your code', at: NOW }] }),
  },
  notification: {
    fillForm: ({ page }) => chooseCatalogItem(page, 'Apps', 'Maps'),
    title: 'A notification from Maps is showing',
    makeMatch: (app) =>
      app.setReading('notification', {
        notifications: [{ appId: 'com.android.maps', title: 'Route', text: 'Turn left' }],
      }),
  },
  application: {
    fillForm: ({ page }) => chooseCatalogItem(page, 'Apps', 'Reader'),
    title: 'Using Reader',
    makeMatch: (app) => app.setReading('application', { foregroundAppId: 'com.android.reader' }),
  },
  location: {
    async fillForm({ form }) {
      await form.getByLabel('Latitude').fill('48.137');
      await form.getByLabel('Longitude').fill('11.575');
      await form.getByRole('radio', { name: '500 m' }).click();
      await form.getByLabel('Place name').fill('the office');
    },
    title: 'Within 500 m of the office',
    makeMatch: (app) => app.setReading('location', { lat: 48.14, lon: 11.575, accuracyM: 10 }),
  },
  orientation: {
    fillForm: ({ form }) => form.getByRole('checkbox', { name: 'On its side' }).click(),
    title: 'Phone face down or on its side',
    makeMatch: (app) => app.setReading('orientation', { position: 'landscape' }),
  },
  cell: {
    async fillForm({ app, form }) {
      await getButton(form, 'Add the cells here').click();
      await expect(getButton(form, 'Remove Cell 1 (here now)')).toBeVisible();
      await app.setReading('cell', { cellId: '4G-1-2' });
      await getButton(form, 'Stop adding cells').click();
      await app.setReading('cell', { cellId: '4G-1-3' });
    },
    title: 'In one of 2 saved cells',
    makeMatch: (app) => app.setReading('cell', { cellId: '4G-1-2' }),
  },
  nfc: {
    async fillForm({ app, form }) {
      await app.queueAnswer('scanNfcTag', '04A2');
      await getButton(form, 'Scan a tag').click();
      await expect(getButton(form, 'Remove Tag 1 (just scanned)')).toBeVisible();
    },
    title: 'Switched on with the tag',
    makeMatch: (app) => app.setReading('nfc', { scans: [{ tagId: '04A2', at: NOW }] }),
  },
  radio: {
    fillForm: ({ form }) => form.getByRole('checkbox', { name: 'Airplane mode on' }).click(),
    title: 'Airplane mode on',
    makeMatch: (app) => app.setReading('radio', { airplane: true }),
  },
  alarm: {
    fillForm: ({ page }) => chooseOption(page, 'Before the alarm', '15 min'),
    title: 'Within 15 min before or 10 min after an alarm',
    makeMatch: (app) => app.setReading('alarm', { nextAlarmAt: '2027-01-11T10:30:00+01:00' }),
  },
};

for (const type of TRIGGER_TYPES) {
  test(`an event built with the ${type} form starts when its trigger matches`, async ({
    page,
    app,
  }) => {
    const { fillForm, title, makeMatch } = CASES[type];
    await app.open({ seed: { profiles: SAMPLE_PROFILES }, route: '/new-event' });
    await fillName(page, 'Quiet');
    const form = await chooseTriggerType(page, type);
    await fillForm({ page, app, form });
    await confirmTrigger(form);
    await expect(getTriggerRow(page, title)).toContainText('No match: ');
    await chooseOption(page, 'Start profile', 'Work');
    await saveEvent(page);
    expect((await app.getData()).events).toMatchObject([{ state: 'waiting' }]);

    await makeMatch(app);

    await expect.poll(() => app.getDeviceValues()).toMatchObject({ ringerMode: 'vibrate' });
    expect((await app.getData()).events).toMatchObject([{ state: 'running' }]);
  });
}
