import type { TriggerSeed } from '../dev/fakes/seed-data';
import { SAMPLE_SEED } from '../dev/sample-data';
import {
  chooseCatalogItem,
  chooseTriggerType,
  confirmTrigger,
  getTriggerForm,
  getTriggerRow,
  openTrigger,
} from './support/event-actions';
import { getButton } from './support/form-actions';
import { expect, test } from './support/fixtures';

const NEW_EVENT = { route: '/new-event' };
const OFFICE_HOURS = { seed: SAMPLE_SEED, route: '/event/office-hours' };

function createTriggerOptions(trigger: TriggerSeed) {
  return { seed: { events: [{ id: 'gym', triggers: [trigger] }] }, route: '/event/gym' };
}

const INVALID_NUMBERS = [
  { type: 'location', label: 'Radius (metres)', text: '49', error: 'from 50 to 10000' },
  { type: 'location', label: 'Radius (metres)', text: '10001', error: 'from 50 to 10000' },
  { type: 'battery', label: 'Minimum (%)', text: '21', error: 'cannot be above the maximum' },
] as const;

for (const { type, label, text, error } of INVALID_NUMBERS) {
  test(`${label} of ${text} is named as invalid and kept`, async ({ page, app }) => {
    await app.open(NEW_EVENT);
    const form = await chooseTriggerType(page, type);
    await form.getByLabel(label).fill(text);
    await getButton(form, 'Done').click();

    await expect(form.getByText(error)).toBeVisible();
    await expect(form.getByLabel(label)).toHaveValue(text);
  });
}

test('only the coordinate that is out of range gets an error', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  const form = await chooseTriggerType(page, 'location');
  await form.getByLabel('Latitude').fill('91');
  await form.getByLabel('Longitude').fill('91');
  await getButton(form, 'Done').click();

  await expect(form.getByText('Enter a latitude from −90 to 90')).toBeVisible();
  await expect(form.getByText('Enter a longitude')).toBeHidden();
});

test('a time trigger needs a day', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  const form = await chooseTriggerType(page, 'time');
  await form.getByRole('radio', { name: 'Weekend' }).click();
  await form.getByRole('checkbox', { name: 'Saturday' }).click();
  await form.getByRole('checkbox', { name: 'Sunday' }).click();
  await getButton(form, 'Done').click();

  await expect(form.getByText('Choose at least one day')).toBeVisible();
});

test('the days start on the first weekday of the locale', async ({ page, app }) => {
  const locale = { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 };
  await app.open({ ...NEW_EVENT, state: { locale } });
  const form = await chooseTriggerType(page, 'time');

  await expect(form.getByRole('checkbox').first()).toHaveAccessibleName('Sunday');
});

test('a decimal comma in a coordinate is read as a point', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  const form = await chooseTriggerType(page, 'location');
  await form.getByLabel('Latitude').fill('52,52');
  await form.getByLabel('Longitude').fill('13,405');

  await expect(form.getByText('Matches now: 0 m away')).toBeVisible();
});

test('"Use my location" waits for a fix and fills in the coordinates', async ({ page, app }) => {
  await app.open({ ...NEW_EVENT, state: { readings: { location: null } } });
  const form = await chooseTriggerType(page, 'location');
  await getButton(form, 'Use my location').click();
  await expect(form.getByText('Finding your location…')).toBeVisible();

  await app.setReading('location', { lat: 48.1371234, lon: -11.575, accuracyM: 10 });

  await expect(form.getByLabel('Latitude')).toHaveValue('48.13712');
  await expect(form.getByLabel('Longitude')).toHaveValue('-11.575');
});

test('a network name that was typed but not added is kept on Done', async ({ page, app }) => {
  await app.open(OFFICE_HOURS);
  await openTrigger(page, 'Connected to Office');
  const form = getTriggerForm(page, 'wifi');
  await form.getByLabel('Network name').fill('Guest ');
  await confirmTrigger(form);

  await expect(getTriggerRow(page, 'Connected to Office or Guest')).toBeVisible();
});

test('a network name that is too long is named as invalid and kept', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  const form = await chooseTriggerType(page, 'wifi');
  await form.getByLabel('Network name').fill('n'.repeat(33));
  await getButton(form, 'Done').click();

  await expect(form.getByText('A network name has 32 characters or fewer')).toBeVisible();
  await expect(form.getByLabel('Network name')).toHaveValue('n'.repeat(33));
});

test('going back from a changed trigger asks first, and discarding keeps the old one', async ({
  page,
  app,
}) => {
  await app.open(OFFICE_HOURS);
  await openTrigger(page, 'Connected to Office');
  const form = getTriggerForm(page, 'wifi');
  await getButton(form, 'Remove Office').click();
  await getButton(form, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(form).toBeHidden();
  await expect(getTriggerRow(page, 'Connected to Office')).toBeVisible();
});

test('going back from a new trigger adds nothing', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  const form = await chooseTriggerType(page, 'screen');
  await getButton(form, 'Back').click();

  await expect(form).toBeHidden();
  await expect(page.getByTestId('trigger-row')).toHaveCount(0);
});

test('the calendar form prompts for access, and lists the calendars once it is granted', async ({
  page,
  app,
}) => {
  await app.open({ ...NEW_EVENT, state: { deniedPermissions: ['calendar'] } });
  const form = await chooseTriggerType(page, 'calendar');
  await getButton(page, 'Not now').click();
  await expect(form.getByText('Needs calendar access')).toBeVisible();

  await getButton(form, 'Grant').click();
  await getButton(form, /^Calendars,/).click();

  await expect(page.getByRole('checkbox', { name: 'Personal' })).toBeVisible();
});

test('a chosen app that was uninstalled can be deselected', async ({ page, app }) => {
  const appIds = ['com.android.maps', 'com.example.removed'];
  await app.open(createTriggerOptions({ type: 'application', params: { appIds } }));
  await openTrigger(page, 'Using Maps or 1 other app');
  await chooseCatalogItem(page, 'Apps', 'Unknown app');

  await expect(
    getTriggerForm(page, 'application').getByText('Using Maps', { exact: true }),
  ).toBeVisible();
});

test('a double tap on Done leaves the event unsaved', async ({ page, app }) => {
  await app.open(OFFICE_HOURS);
  await openTrigger(page, 'Connected to Office');
  const form = getTriggerForm(page, 'wifi');

  await getButton(form, 'Done').dblclick({ delay: 50 });

  await expect(form).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Edit event' })).toBeVisible();
});

test('a double tap on Continue leaves the new trigger unconfirmed', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  await getButton(page, 'Add trigger').click();

  await getButton(page, 'Continue').dblclick({ delay: 50 });

  await getButton(getTriggerForm(page, 'time'), 'Back').click();
  await expect(page.getByTestId('trigger-row')).toHaveCount(0);
});

test('a picked contact is shown by name', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  const form = await chooseTriggerType(page, 'call');
  await app.queueAnswer('pickContact', { name: 'School', phoneNumber: '+44 7700 900103' });

  await getButton(form, 'Choose a contact').click();

  await expect(form.getByText('School (+44 7700 900103)')).toBeVisible();
});

test('scanning a saved tag shows which one it is', async ({ page, app }) => {
  await app.open(
    createTriggerOptions({ type: 'nfc', params: { tagIds: ['04A2', '04D9'], durationSec: null } }),
  );
  await openTrigger(page, 'one of 2 tags');
  await app.queueAnswer('scanNfcTag', '04D9');

  await getButton(page, 'Scan a tag').click();

  await expect(page.getByText('Tag 2 (just scanned)')).toBeVisible();
});

test('the saved cell that the phone is in is marked', async ({ page, app }) => {
  await app.open(createTriggerOptions({ type: 'cell', params: { cellIds: ['4G-1-1', '4G-1-2'] } }));
  await openTrigger(page, 'one of 2 saved cells');

  await app.setReading('cell', { cellId: '4G-1-2' });

  await expect(page.getByText('Cell 2 (here now)')).toBeVisible();
});
