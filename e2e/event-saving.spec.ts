import { SAMPLE_SEED } from '../dev/sample-data';
import { saveEvent } from './support/event-actions';
import { fillName, getButton } from './support/form-actions';
import { expect, test } from './support/fixtures';

const NEW_EVENT = { route: '/new-event' };
const LOW_BATTERY = {
  seed: { ...SAMPLE_SEED, appSettings: { editorView: 'events' as const } },
  route: '/event/low-battery',
};

test('a double tap on Save creates one event, enabled and with undo on', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  await fillName(page, 'Gym');
  await getButton(page, 'Save').dblclick();

  await expect(getButton(page, 'Open navigation panel')).toBeVisible();
  expect((await app.getData()).events).toMatchObject([
    { name: 'Gym', state: 'waiting', undoPrevious: true },
  ]);
});

test('a blank name blocks saving and gets the focus', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  await fillName(page, '  ');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a name')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  expect((await app.getData()).events).toEqual([]);
});

test('a failed write keeps the edit, and saving again stores one event', async ({ page, app }) => {
  await app.open(NEW_EVENT);
  await app.changeState({ storageFailure: 'write' });
  await fillName(page, 'Gym');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Could not save' })).toBeVisible();

  await app.changeState({ storageFailure: null });
  await saveEvent(page);
  await app.restart({ route: '/' });

  expect((await app.getData()).events).toMatchObject([{ name: 'Gym' }]);
});

test('the first event asks for background access, and is saved when that is declined', async ({
  page,
  app,
}) => {
  await app.open({
    ...NEW_EVENT,
    state: { deniedPermissions: ['batteryExemption', 'exactAlarms'] },
  });
  await fillName(page, 'Gym');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Keeps Android from pausing your events')).toBeVisible();
  await getButton(page, 'Not now').click();

  await expect(getButton(page, 'Add trigger')).toBeHidden();
  expect((await app.getData()).events).toHaveLength(1);
});

test('a later event does not ask for background access again', async ({ page, app }) => {
  await app.open({
    ...NEW_EVENT,
    seed: SAMPLE_SEED,
    state: { deniedPermissions: ['exactAlarms'] },
  });
  await fillName(page, 'Gym');
  await saveEvent(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('saving keeps an event stopped that the list stopped meanwhile', async ({ page, app }) => {
  await app.open({ ...LOW_BATTERY, viewport: 'tablet' });
  await fillName(page, 'Nearly empty');
  await page.getByRole('switch', { name: 'Enable Low battery' }).click();
  await expect(page.getByRole('switch', { name: 'Event enabled' })).not.toBeChecked();
  await saveEvent(page);

  expect((await app.getData()).events).toContainEqual(
    expect.objectContaining({ name: 'Nearly empty', state: 'stopped' }),
  );
});

test('the switch of the form stops the event on Save', async ({ page, app }) => {
  await app.open(LOW_BATTERY);
  await page.getByRole('switch', { name: 'Event enabled' }).click();
  await saveEvent(page);

  await expect(page.getByRole('switch', { name: 'Enable Low battery' })).not.toBeChecked();
});

test('leaving after a change to a trigger asks first', async ({ page, app }) => {
  await app.open(LOW_BATTERY);
  await page.getByRole('switch', { name: 'Enable Battery up to 20%' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('switch', { name: 'Enable Battery up to 20%' })).not.toBeChecked();
});

test('leaving an unchanged form does not ask', async ({ page, app }) => {
  await app.open(LOW_BATTERY);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Open navigation panel')).toBeVisible();
});

test('the menu deletes a changed event without asking about the changes', async ({ page, app }) => {
  await app.open(LOW_BATTERY);
  await fillName(page, 'Nearly empty');
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete “Low battery”?' }), 'Delete').click();

  await expect(getButton(page, 'Open navigation panel')).toBeVisible();
  await expect(page.getByText('Low battery')).toHaveCount(0);
});

test('a route to a deleted event shows the not-found state', async ({ page, app }) => {
  await app.open({ route: '/event/deleted' });
  await expect(page.getByText('Event not found')).toBeVisible();
});
