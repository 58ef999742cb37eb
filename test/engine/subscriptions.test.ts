import {
  createWifiTrigger,
  createWindow,
  getActiveProfileId,
  getTimeMs,
  startPhone,
} from '../support/phone';

const place = { lat: 52.52, lon: 13.405 };
const atOffice = {
  id: 'atOffice',
  startProfileId: 'work',
  undoPrevious: true,
  triggers: [
    createWindow('09:00', '17:00'),
    { type: 'location' as const, params: { ...place, radiusM: 200 } },
  ],
};
const state = { readings: { location: { ...place, accuracyM: 10 } } };

test('a stopped event subscribes to nothing', async () => {
  const phone = await startPhone({
    events: [{ id: 'atDesk', state: 'stopped', triggers: [createWifiTrigger('Office')] }],
  });
  expect(phone.subscribedTypes).toEqual([]);
});

test('the global switch ends every subscription', async () => {
  const phone = await startPhone({
    events: [{ id: 'atDesk', triggers: [createWifiTrigger('Office')] }],
  });
  expect(phone.subscribedTypes).toEqual(['wifi']);
  await phone.engine.setEventsEnabled(false);
  expect(phone.subscribedTypes).toEqual([]);
});

test.each([
  ['08:59', []],
  ['09:00', ['location']],
  ['17:00', []],
])('location is sampled only while it can decide: at %s %j', async (time, expectedTypes) => {
  const phone = await startPhone({ events: [atOffice], state });
  await phone.advanceClock(getTimeMs(time));
  expect(phone.subscribedTypes).toEqual(expectedTypes);
});

test('a source that starts being sampled counts in the same evaluation', async () => {
  const early = {
    ...atOffice,
    id: 'early',
    startProfileId: 'meeting',
    triggers: [createWindow('08:00', '09:00')],
  };
  const phone = await startPhone({ events: [early, atOffice], state });
  await phone.advanceClock(getTimeMs('09:00'));
  expect([getActiveProfileId(phone), phone.writes.length]).toEqual(['work', 1]);
});
