import type { SourceState } from '@/domain/triggers/source-state';

import {
  chooseProfile,
  createPhone,
  createWifiReading,
  createWifiTrigger,
  getActiveProfileId,
  getData,
  getDeviceValues,
  getEventState,
  getTimeMs,
  silenceWarnings,
  startPhone,
} from '../support/phone';

silenceWarnings();
afterEach(() => void jest.useRealTimers());

const neverAnswer = () => new Promise<never>(() => undefined);

test.each([
  ['throws', () => Promise.reject(new Error('SecurityException'))],
  ['never answers', neverAnswer],
])('a device call that %s is logged and skipped, and the rest go on', async (_title, fault) => {
  jest.useFakeTimers();
  const phone = await startPhone();
  jest.spyOn(phone.services.deviceSettings, 'apply').mockImplementationOnce(fault);
  await Promise.all([chooseProfile(phone, 'night'), jest.advanceTimersByTimeAsync(10_000)]);
  expect(phone.writes).toEqual([{ key: 'brightness', value: 10 }]);
  expect(getData(phone).log.at(-1)?.skippedSettings).toEqual([
    { key: 'ringerMode', value: 'dnd', reason: 'failed' },
  ]);
});

test('a value that cannot be read is left as the event set it', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.services.deviceSettings, 'readValue').mockRejectedValue(new Error('Unreadable'));
  await chooseProfile(phone, 'saver', getTimeMs('09:00'));
  await phone.advanceClock(getTimeMs('09:00'));
  expect([getActiveProfileId(phone), getDeviceValues(phone).brightness]).toEqual(['home', 15]);
});

test('a notification that never answers delays no later command', async () => {
  jest.useFakeTimers();
  const phone = await startPhone();
  jest.spyOn(phone.services.notifications, 'setStatus').mockImplementation(neverAnswer);
  await phone.engine.activateProfile('night', { source: 'manual' });
  await phone.engine.activateProfile('work', { source: 'manual' });
  expect(getDeviceValues(phone).ringerMode).toBe('vibrate');
});

test('a slow source starts its event when it answers', async () => {
  jest.useFakeTimers();
  const phone = await createPhone({
    events: [{ id: 'atDesk', startProfileId: 'work', triggers: [createWifiTrigger('Office')] }],
  });
  const answer: SourceState<'wifi'> = { status: 'available', reading: createWifiReading('Office') };
  jest
    .spyOn(phone.services.triggerSource, 'current')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000, answer)));
  await Promise.all([phone.startApp(), jest.advanceTimersByTimeAsync(4000)]);
  expect(getEventState(phone, 'atDesk')).toBe('waiting');
  await jest.advanceTimersByTimeAsync(1000);
  expect(getEventState(phone, 'atDesk')).toBe('running');
});

test('a source that cannot be subscribed to does not stop other commands', async () => {
  const phone = await createPhone({
    events: [{ id: 'atDesk', triggers: [createWifiTrigger('Office')] }],
  });
  jest.spyOn(phone.services.triggerSource, 'subscribe').mockImplementation(() => {
    throw new Error('SecurityException');
  });
  await chooseProfile(phone, 'work');
  expect(getDeviceValues(phone).ringerMode).toBe('vibrate');
});

describe('an event that switches the radio it reads', () => {
  async function startLoop() {
    const phone = await createPhone({
      profiles: [{ id: 'home' }, { id: 'on', settings: { bluetooth: true } }],
      events: [
        {
          id: 'Loop',
          startProfileId: 'on',
          undoPrevious: true,
          triggers: [{ type: 'radio', params: { radioStates: { bluetooth: false } } }],
        },
      ],
      state: { readings: { radio: { bluetooth: false } } },
    });
    phone.subscribe(({ deviceValues: { bluetooth } }, previous) => {
      if (bluetooth !== previous.deviceValues.bluetooth)
        void phone.setReading('radio', { bluetooth });
    });
    await phone.startApp();
    return phone;
  }

  test('is stopped', async () => {
    expect(getEventState(await startLoop(), 'Loop')).toBe('stopped');
  });

  test('tells the owner why', async () => {
    expect((await startLoop()).getState().alerts).toMatchObject([{ title: 'Loop was stopped' }]);
  });

  test('no longer keeps its source subscribed', async () => {
    expect((await startLoop()).subscribedTypes).toEqual([]);
  });

  test('can start again as soon as the owner enables it', async () => {
    const phone = await startLoop();
    jest.spyOn(phone.services.deviceSettings, 'apply').mockResolvedValue('ok');
    await phone.engine.setEventEnabled('Loop', true);
    expect(getEventState(phone, 'Loop')).toBe('running');
  });
});

test('an event that switches no radio may start any number of times', async () => {
  const phone = await startPhone({
    events: [{ id: 'atDesk', startProfileId: 'work', triggers: [createWifiTrigger('Office')] }],
  });
  for (let count = 0; count < 10; count += 1) {
    await phone.setReading('wifi', createWifiReading(null));
    await phone.setReading('wifi', createWifiReading('Office'));
  }
  expect(getEventState(phone, 'atDesk')).toBe('running');
});
