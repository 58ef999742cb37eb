import type { Page } from '@playwright/test';

import { SAMPLE_SEED } from '../dev/sample-data';
import type { AppDriver } from './support/app-driver';
import {
  chooseTriggerType,
  confirmTrigger,
  getTriggerForm,
  getTriggerRow,
  openTrigger,
  saveEvent,
} from './support/event-actions';
import { chooseOption, getButton } from './support/form-actions';
import { expect, test } from './support/fixtures';

const NEW_EVENT = { route: '/new-event' };
const OFFICE_HOURS = { seed: SAMPLE_SEED, route: '/event/office-hours' };
const CAFE = { connectedSsid: 'Cafe', nearbySsids: [] };
const OFFICE_HOURS_AT_CAFE = { ...OFFICE_HOURS, state: { readings: { wifi: CAFE } } };

async function getOfficeHours(app: AppDriver) {
  return (await app.getData()).events.find(({ id }) => id === 'office-hours');
}

function getWifiRow(page: Page) {
  return getTriggerRow(page, 'Connected to Office');
}

test.describe('live lines', () => {
  test('a row and the count follow the reading', async ({ page, app }) => {
    await app.open(OFFICE_HOURS);
    await expect(getWifiRow(page)).toContainText('Matches now');

    await app.setReading('wifi', CAFE);

    await expect(getWifiRow(page)).toContainText('No match: connected to Cafe');
    await expect(page.getByText('1 of 2 triggers matches now')).toBeVisible();
  });

  test('an unsaved trigger waits 30 s for an answer', async ({ page, app }) => {
    await app.open({ ...NEW_EVENT, state: { readings: { battery: null } } });
    await confirmTrigger(await chooseTriggerType(page, 'battery'));
    await expect(getTriggerRow(page, 'Battery')).toContainText('Waiting for an answer');

    await app.advanceClockBy(30_000);

    await expect(getTriggerRow(page, 'Battery')).toContainText('No match: no answer');
  });

  test('"Grant" clears the warning of a denied trigger', async ({ page, app }) => {
    await app.open({ ...OFFICE_HOURS, state: { deniedPermissions: ['location'] } });
    await expect(
      getWifiRow(page).getByRole('img', { name: 'Needs location access' }),
    ).toBeVisible();

    await getButton(page, 'Needs location access · Grant').click();
    await getButton(page, 'Continue').click();

    await expect(getWifiRow(page)).toContainText('Matches now');
  });

  test('an unsupported trigger says so', async ({ page, app }) => {
    await app.open({ ...OFFICE_HOURS, state: { unsupportedSources: ['wifi'] } });
    await expect(getWifiRow(page)).toContainText('Not supported on this device');
  });
});

test.describe('options', () => {
  test('with "any", one matching trigger starts the event', async ({ page, app }) => {
    await app.open(OFFICE_HOURS_AT_CAFE);
    await page.getByRole('radio', { name: 'Any trigger' }).click();
    await saveEvent(page);

    expect(await getOfficeHours(app)).toMatchObject({ matchMode: 'any', state: 'running' });
  });

  test('the choice of all or any appears with the second trigger', async ({ page, app }) => {
    const choice = page.getByRole('radiogroup', { name: 'Triggers that must match' });
    await app.open({ seed: SAMPLE_SEED, route: '/event/low-battery' });
    await expect(getTriggerRow(page, 'Battery')).toBeVisible();
    await expect(choice).toBeHidden();

    await confirmTrigger(await chooseTriggerType(page, 'screen'));

    await expect(choice).toBeVisible();
  });

  test('with "not", the opposite reading starts the event', async ({ page, app }) => {
    await app.open(OFFICE_HOURS_AT_CAFE);
    await openTrigger(page, 'Connected to Office');
    await page.getByRole('switch', { name: 'Not', exact: true }).click();
    await confirmTrigger(getTriggerForm(page, 'wifi'));
    await expect(getTriggerRow(page, 'Not connected to Office')).toContainText('Matches now');
    await saveEvent(page);

    expect(await getOfficeHours(app)).toMatchObject({ state: 'running' });
  });

  test('a trigger that is switched off does not hold the event back', async ({ page, app }) => {
    await app.open(OFFICE_HOURS_AT_CAFE);
    await getWifiRow(page).getByRole('switch').click();
    await saveEvent(page);

    expect(await getOfficeHours(app)).toMatchObject({ state: 'running' });
  });

  test('a removed trigger is deleted on Save', async ({ page, app }) => {
    await app.open(OFFICE_HOURS);
    await openTrigger(page, 'Connected to Office');
    await getButton(page, 'Remove trigger').click();
    await saveEvent(page);

    expect((await app.getData()).triggers.map(({ type }) => type)).not.toContain('wifi');
  });

  test('the end delay keeps the event running for that long', async ({ page, app }) => {
    await app.open(OFFICE_HOURS);
    await chooseOption(page, 'End delay', '5 min');
    await saveEvent(page);
    await app.setReading('wifi', CAFE);

    await app.advanceClockBy(299_000);
    expect(await getOfficeHours(app)).toMatchObject({ state: 'running' });
    await app.advanceClockBy(1000);
    expect(await getOfficeHours(app)).toMatchObject({ state: 'waiting' });
  });

  test('every option is saved', async ({ page, app }) => {
    const soundUri = 'content://media/internal/audio/media/1';
    await app.open(OFFICE_HOURS);
    await chooseOption(page, 'Start profile', 'No start profile');
    await chooseOption(page, 'End profile', 'Night');
    await chooseOption(page, 'Start delay', '1 min');
    await page.getByRole('switch', { name: 'Undo when it ends' }).click();
    await page.getByRole('switch', { name: 'Ignore manual activation' }).click();
    await getButton(page, 'Increase Priority').click();
    await app.queueAnswer('pickSound', soundUri);
    await getButton(page, /^Start sound,/).click();
    await expect(page.getByText('Chime')).toBeVisible();
    await saveEvent(page);

    expect(await getOfficeHours(app)).toMatchObject({
      startProfileId: null,
      endProfileId: 'night',
      delaySec: 60,
      undoPrevious: true,
      ignoreManual: true,
      priority: 3,
      soundUri,
    });
  });

  test('the setup check follows the draft', async ({ page, app }) => {
    await app.open(OFFICE_HOURS);
    await chooseOption(page, 'End profile', 'No end profile');

    await expect(page.getByText('Work stays on after Office hours ends')).toBeVisible();
  });
});
