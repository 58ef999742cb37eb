import type { Frame, Page } from '@playwright/test';

import type { Seed, TriggerSeed } from '../dev/fakes/seed-data';
import { SAMPLE_PROFILES, SAMPLE_SEED } from '../dev/sample-data';
import { SIMULATOR_PATH } from '../dev/simulator/simulator-path';
import { expect, test } from './support/fixtures';
import {
  chooseRadio,
  getSettingSelect,
  getSettingValue,
  getSource,
  openSimulator,
  pressButton,
} from './support/simulator-page';

async function createProfile(frame: Frame, name: string, ringerMode: string): Promise<void> {
  await pressButton(frame, 'Add profile');
  await frame.getByRole('button', { name: 'Blank profile' }).click();
  await frame.getByRole('textbox', { name: 'Name' }).fill(name);
  await frame.getByRole('combobox', { name: 'Ringer mode' }).selectOption({ label: ringerMode });
  await pressButton(frame, 'Save');
}

async function createLowBatteryEvent(frame: Frame, profileName: string): Promise<void> {
  await pressButton(frame, 'Open navigation panel');
  await chooseRadio(frame, 'Events');
  await pressButton(frame, 'Back to the list');
  await pressButton(frame, 'Create event');
  await frame.getByRole('textbox', { name: 'Name' }).fill('Low battery');
  await frame.getByRole('button', { name: /^Start profile/ }).click();
  await chooseRadio(frame, profileName);
  await pressButton(frame, 'Add trigger');
  await pressButton(frame, 'Battery');
  await pressButton(frame, 'Done');
  await pressButton(frame, 'Save');
  await frame.getByTestId('event-row').waitFor();
}

/** The phone vibrates while `trigger` matches. */
function createTriggerSeed(trigger: TriggerSeed): Seed {
  return {
    profiles: SAMPLE_PROFILES,
    events: [{ id: 'event', startProfileId: 'work', undoPrevious: true, triggers: [trigger] }],
  };
}

const getRingerMode = (page: Page) => getSettingValue(page, 'Ringer mode');

test('from an empty phone, a profile and an event switch it and switch it back', async ({
  page,
  app,
}) => {
  await app.setViewport('desktop');
  await page.goto(SIMULATOR_PATH);
  await app.waitUntilIdle();
  const frame = app.getFrame();
  await expect(frame.getByText('No profiles yet')).toBeVisible();

  await createProfile(frame, 'Work', 'Vibrate');
  await createProfile(frame, 'Quiet', 'Silent');
  await pressButton(frame, 'Switch');
  await pressButton(frame.getByRole('dialog', { name: 'Switch profile' }), 'Work');
  await expect(getRingerMode(page)).toHaveText('Vibrate');

  await createLowBatteryEvent(frame, 'Quiet');
  await page.getByLabel('Battery level').fill('15');
  await expect(getRingerMode(page)).toHaveText('Silent');

  await page.getByLabel('Battery level').fill('60');
  await expect(getRingerMode(page)).toHaveText('Vibrate');
});

test('jumping to the next wake-up starts the event that is due', async ({ page, app }) => {
  await openSimulator(app, { seed: SAMPLE_SEED });
  await pressButton(page, 'Jump to wake-up at 14:00');
  await expect(page.getByRole('timer')).toContainText('14:00:00');
  await expect(getRingerMode(page)).toHaveText('Silent');
});

test('a running clock fires the alarm by itself', async ({ page, app }) => {
  await openSimulator(app, { seed: SAMPLE_SEED, time: '2027-01-11T08:59:58' });
  await expect(getRingerMode(page)).toHaveText('Ring');
  await pressButton(page, 'Run clock');
  await expect(getRingerMode(page)).toHaveText('Vibrate');
});

test('setting the time evaluates the events at that time', async ({ page, app }) => {
  await openSimulator(app, { seed: SAMPLE_SEED, time: '2027-01-11T08:00' });
  await pressButton(page, 'Set time');
  await page.getByRole('textbox', { name: 'Date and time' }).fill('2027-01-12T14:30');
  await pressButton(page, 'Set');
  await expect(getRingerMode(page)).toHaveText('Silent');
});

test('Wi-Fi drops its network while it is off and rejoins it afterwards', async ({ page, app }) => {
  await openSimulator(app);
  const network = getSource(page, 'Wi-Fi').getByRole('radio', { checked: true });
  await getSettingSelect(page, 'Wi-Fi').selectOption({ label: 'Off' });
  await expect(network).toHaveAccessibleName('Not connected');
  await getSettingSelect(page, 'Wi-Fi').selectOption({ label: 'On' });
  await expect(network).toHaveAccessibleName('Office');
});

test('a radio that the app switches starts an event that reads it', async ({ page, app }) => {
  const seed = createTriggerSeed({ type: 'radio', params: { radioStates: { bluetooth: true } } });
  await openSimulator(app, { seed, state: { deviceValues: { bluetooth: false } } });
  await app.activateProfile('car');
  await expect(getRingerMode(page)).toHaveText('Vibrate');
});

test('a source that gives no answer stops matching', async ({ page, app }) => {
  await openSimulator(app, {
    seed: createTriggerSeed({ type: 'wifi', params: { ssids: [], mode: 'connected' } }),
  });
  await expect(getRingerMode(page)).toHaveText('Vibrate');
  await page.getByLabel('Wi-Fi status').selectOption({ label: 'No answer' });
  await pressButton(page, '+1 min');
  await expect(getRingerMode(page)).toHaveText('Ring');
});

test('a revoked permission ends the event that needs it', async ({ page, app }) => {
  await openSimulator(app, {
    seed: createTriggerSeed({ type: 'wifi', params: { ssids: [], mode: 'connected' } }),
  });
  await expect(getRingerMode(page)).toHaveText('Vibrate');
  await chooseRadio(page, 'Access');
  await page.getByRole('switch', { name: 'Location', exact: true }).click();
  await expect(getRingerMode(page)).toHaveText('Ring');
});

test('the tablet size shows both panes', async ({ page, app }) => {
  await openSimulator(app, { seed: SAMPLE_SEED });
  await chooseRadio(page, 'Tablet');
  await expect(app.getFrame().getByText('Pick a profile')).toBeVisible();
});

test('rotation swaps the width and the height', async ({ page, app }) => {
  await openSimulator(app);
  await chooseRadio(page, 'Tablet');
  await pressButton(page, 'Rotate');
  await expect.poll(() => app.getFrame().evaluate(() => innerWidth)).toBe(800);
});

test('sample data joins the existing profiles', async ({ page, app }) => {
  await openSimulator(app, { seed: { profiles: [{ id: 'Gym' }] } });
  const rows = app.getFrame().getByTestId('profile-row');
  await pressButton(page, 'Add sample data');
  await expect(rows).toHaveCount(7);
});

test('a restart keeps the profiles', async ({ page, app }) => {
  await openSimulator(app);
  const rows = app.getFrame().getByTestId('profile-row');
  await pressButton(page, 'Add sample data');
  await rows.first().waitFor();
  await Promise.all([page.waitForEvent('framenavigated'), pressButton(page, 'Restart app')]);
  await expect(rows).toHaveCount(SAMPLE_PROFILES.length);
});

test('a reset empties the app and restores the phone', async ({ page, app }) => {
  await openSimulator(app, { seed: SAMPLE_SEED });
  await pressButton(page, 'Reset');
  await pressButton(page, 'Erase');
  await expect(app.getFrame().getByText('No profiles yet')).toBeVisible();
  await expect(getRingerMode(page)).toHaveText('Ring');
});
