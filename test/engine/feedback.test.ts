import { chooseProfile, createWindow, getData, getTimeMs, startPhone } from '../support/phone';

const office = {
  id: 'Office hours',
  startProfileId: 'work',
  undoPrevious: true,
  triggers: [createWindow('09:00', '17:00')],
};

test('the log names the cause of each activation', async () => {
  const phone = await startPhone({ events: [office] });
  await phone.advanceClock(getTimeMs('17:00'));
  await phone.engine.activateProfile('night', { source: 'widget' });
  expect(getData(phone).log).toMatchObject([
    { profileId: 'work', source: 'event', cause: 'eventStarted', eventId: office.id },
    { profileId: 'home', source: 'undo', cause: 'eventEnded', eventId: office.id },
    { profileId: 'night', source: 'widget', cause: 'chosen', eventId: null },
  ]);
});

test('the log keeps its latest 1,000 entries', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night');
  for (let count = 0; count < 1000; count += 1) await chooseProfile(phone, 'work');
  expect(getData(phone).log.map(({ profileId }) => profileId)).toEqual(Array(1000).fill('work'));
});

test('the status notification names the profile and the running event', async () => {
  const phone = await startPhone({ events: [office], time: '10:00' });
  expect(phone.getState().statusNotification).toMatchObject({
    title: 'work',
    body: 'Running: Office hours',
  });
});

test('the status notification offers to resume a paused event', async () => {
  const phone = await startPhone({ events: [office], time: '10:00' });
  await chooseProfile(phone, 'loud');
  expect(phone.getState().statusNotification?.canResumeEvents).toBe(true);
});

test('the monochrome style gives the notification no colour', async () => {
  const phone = await startPhone({ appSettings: { iconStyle: 'monochrome' } });
  expect(phone.getState().statusNotification?.color).toBeNull();
});

test('switching the status notification off removes it', async () => {
  const phone = await startPhone();
  await phone.engine.updatePreferences({ statusBarNotif: false });
  await phone.engine.waitUntilIdle();
  expect(phone.getState().statusNotification).toBeNull();
});

test.each([
  [true, ['night is on']],
  [false, []],
])('with the toast set to %s an activation shows %j', async (toast, expectedToasts) => {
  const phone = await startPhone({ appSettings: { toast } });
  await chooseProfile(phone, 'night');
  expect(phone.getState().toasts).toEqual(expectedToasts);
});

test('the toast names the event that overrides a choice', async () => {
  const phone = await startPhone({ events: [{ ...office, ignoreManual: true }], time: '10:00' });
  await chooseProfile(phone, 'loud');
  expect(phone.getState().toasts.at(-1)).toBe('Office hours keeps work on');
});

test('the start sound plays once per start', async () => {
  const phone = await startPhone({
    events: [{ ...office, soundUri: 'content://sound/1' }],
    time: '10:00',
  });
  await chooseProfile(phone, 'loud');
  await phone.engine.resumeEvents();
  await phone.restartProcess();
  expect(phone.getState().playedSoundUris).toEqual(['content://sound/1']);
});

test('the service runs only while an event can start', async () => {
  const phone = await startPhone({ events: [office] });
  expect(phone.getState().isBackgroundRequired).toBe(true);
  await phone.engine.setEventEnabled(office.id, false);
  expect(phone.getState().isBackgroundRequired).toBe(false);
});

test('the service runs during a timed activation', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night', getTimeMs('09:00'));
  expect(phone.getState().isBackgroundRequired).toBe(true);
});
