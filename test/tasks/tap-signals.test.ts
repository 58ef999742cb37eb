import { getState } from '@/engine/store';
import { runSignalTask } from '@/tasks/signal-task';

import { createFakePhone } from '../../dev/fakes/fake-phone';
import { storeSeed } from '../../dev/fakes/seed-data';

const NOW_MS = Date.parse('2027-01-11T09:00:00.000Z');
const TAP_MS = NOW_MS - 1500;
const HOUR_MS = 3_600_000;

/** The real engine, not started, as in a process that a tap has just created. */
async function createDeadProcess() {
  const phone = createFakePhone({ getBaseMs: () => NOW_MS });
  const { clock, storage } = phone.services;
  await storeSeed(storage, {
    profiles: [
      { id: 'drive', settings: { launchAppId: 'com.example.maps' } },
      { id: 'quiet', settings: { ringerMode: 'silent' } },
    ],
    events: [],
  });

  const triggerSource = { handleSourceChange: jest.fn() };
  const deliverSignal = (signal: object) =>
    runSignalTask({ engine: phone.engine, clock, triggerSource }, JSON.stringify(signal));
  return {
    phone,
    deliverSignal,
    deliverTap: (profileId: string, receivedAtMs = TAP_MS) =>
      deliverSignal({ type: 'activateProfile', profileId, source: 'widget', receivedAtMs }),
    listLoggedProfileIds: () =>
      getState(phone.engine.store).data.log.map(({ profileId }) => profileId),
  };
}

test('a widget tap that starts the process activates its profile', async () => {
  const { deliverTap, listLoggedProfileIds } = await createDeadProcess();

  await deliverTap('drive');

  expect(listLoggedProfileIds()).toEqual(['drive']);
});

test('a tap that is delivered again after a restart opens its app once', async () => {
  const { phone, deliverTap } = await createDeadProcess();
  await deliverTap('drive');
  await phone.restartProcess(NOW_MS + 2000);

  await deliverTap('drive');

  expect(phone.writes).toEqual([{ key: 'launchAppId', value: 'com.example.maps' }]);
});

test('of several taps that are delivered again, the last one decides', async () => {
  const { phone, deliverTap, listLoggedProfileIds } = await createDeadProcess();
  await deliverTap('drive');
  await phone.restartProcess(NOW_MS + 2000);

  await Promise.all([deliverTap('drive'), deliverTap('quiet'), deliverTap('drive')]);

  expect(listLoggedProfileIds()).toEqual(['drive', 'quiet', 'drive']);
});

test.each([
  ['later', NOW_MS + HOUR_MS],
  ['after the clock was set back', NOW_MS - HOUR_MS],
])('a new tap on the same profile %s activates it again', async (_description, tapMs) => {
  const { phone, deliverTap, listLoggedProfileIds } = await createDeadProcess();
  await deliverTap('drive');
  await phone.restartProcess(tapMs);

  await deliverTap('drive', tapMs);

  expect(listLoggedProfileIds()).toEqual(['drive', 'drive']);
});

test('"Resume events" does not overtake earlier taps', async () => {
  const { phone, deliverSignal, deliverTap, listLoggedProfileIds } = await createDeadProcess();
  let profileIdsAtResume;
  jest.spyOn(phone.engine, 'resumeEvents').mockImplementation(() => {
    profileIdsAtResume = listLoggedProfileIds();
    return Promise.resolve();
  });

  await Promise.all([
    deliverTap('drive'),
    deliverTap('quiet'),
    deliverSignal({ type: 'resumeEvents' }),
  ]);

  expect(profileIdsAtResume).toEqual(['drive', 'quiet']);
});
