import {
  changeByHand,
  chooseProfile,
  createWindow,
  getData,
  getDeviceValues,
  getTimeMs,
  OFFICE_EVENT,
  PROFILES,
  startPhone,
} from '../support/phone';

test('settings are written radios first and actions last', async () => {
  const settings = {
    lockDevice: true,
    brightness: 5,
    ringerMode: 'ring',
    volumes: { ring: 5 },
    launchAppId: 'maps',
    wifi: true,
    airplane: false,
  } as const;
  const phone = await startPhone({ profiles: [{ id: 'home', settings }] });
  await chooseProfile(phone, 'home');
  expect(phone.writes.map(({ key }) => key)).toEqual([
    'airplane',
    'wifi',
    'volumes.ring',
    'ringerMode',
    'brightness',
    'launchAppId',
    'lockDevice',
  ]);
});

test('an end and a start at the same time write the final value once', async () => {
  const early = {
    ...OFFICE_EVENT,
    id: 'early',
    startProfileId: 'meeting',
    triggers: [createWindow('08:00', '09:00')],
  };
  const phone = await startPhone({ events: [early, OFFICE_EVENT] });
  await phone.advanceClock(getTimeMs('09:00'));
  expect(phone.writes).toEqual([{ key: 'ringerMode', value: 'vibrate' }]);
});

test('a ring volume leaves a silent phone silent', async () => {
  const phone = await startPhone({
    profiles: [{ id: 'home', settings: { volumes: { ring: 90 } } }],
  });
  await changeByHand(phone, { ringerMode: 'silent' });
  await chooseProfile(phone, 'home');
  expect(getDeviceValues(phone)).toMatchObject({ 'volumes.ring': 90, ringerMode: 'silent' });
});

test('a check that changes nothing writes nothing to the device or to storage', async () => {
  const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
  await changeByHand(phone, { ringerMode: 'ring' });
  const multiSet = jest.spyOn(phone.services.storage, 'multiSet');
  await phone.engine.runCheck();
  await phone.restartProcess();
  expect([phone.writes, multiSet.mock.calls]).toEqual([[], []]);
});

test('an app is not launched again when its profile regains the top', async () => {
  const driving = {
    ...OFFICE_EVENT,
    id: 'driving',
    startProfileId: 'car',
    triggers: [createWindow('08:30', '18:00')],
  };
  const phone = await startPhone({ events: [driving, OFFICE_EVENT] });
  await phone.advanceClock(getTimeMs('17:30'));
  expect(phone.writes.filter(({ key }) => key === 'launchAppId')).toHaveLength(1);
});

test('an app is not launched for a profile that starts beneath a higher one', async () => {
  const driving = { ...OFFICE_EVENT, id: 'driving', startProfileId: 'car', priority: -1 };
  const phone = await startPhone({ events: [driving, OFFICE_EVENT] });
  await phone.advanceClock(getTimeMs('10:00'));
  expect(phone.writes.map(({ key }) => key)).toEqual(['bluetooth', 'ringerMode']);
});

test('an app is not launched again when the global switch comes back on', async () => {
  const phone = await startPhone({
    events: [{ ...OFFICE_EVENT, startProfileId: 'car' }],
    time: '10:00',
  });
  await phone.engine.setEventsEnabled(false);
  await phone.engine.setEventsEnabled(true);
  expect(phone.writes.map(({ key }) => key)).not.toContain('launchAppId');
});

test('an app is launched on each start of an event that left its profile on', async () => {
  const phone = await startPhone({
    events: [{ ...OFFICE_EVENT, startProfileId: 'car', undoPrevious: false }],
  });
  await phone.advanceClock(getTimeMs('10:00', 1));
  expect(phone.writes.filter(({ key }) => key === 'launchAppId')).toHaveLength(2);
});

test('volumes are inherited per stream', async () => {
  const profiles = [
    { id: 'home', settings: { volumes: { media: 20, alarm: 80 } } },
    { id: 'nap', sourceProfileId: 'home', settings: { volumes: { media: 0 } } },
  ];
  const phone = await startPhone({ profiles });
  await chooseProfile(phone, 'nap');
  expect(getDeviceValues(phone)).toMatchObject({ 'volumes.media': 0, 'volumes.alarm': 80 });
});

describe('a denied setting', () => {
  const state = { deniedPermissions: ['doNotDisturb' as const] };

  test('is logged and skipped, and the rest are written', async () => {
    const phone = await startPhone({ state });
    await chooseProfile(phone, 'night');
    expect(phone.writes).toEqual([{ key: 'brightness', value: 10 }]);
    expect(getData(phone).log.at(-1)?.skippedSettings).toEqual([
      { key: 'ringerMode', value: 'dnd', reason: 'denied' },
    ]);
  });

  test('is written once its permission is granted', async () => {
    const phone = await startPhone({ state });
    await chooseProfile(phone, 'night');
    await phone.changeState({ deniedPermissions: [] });
    expect(getDeviceValues(phone).ringerMode).toBe('dnd');
  });

  test('is not written later when another profile has become active', async () => {
    const phone = await startPhone({ state });
    await chooseProfile(phone, 'night');
    await chooseProfile(phone, 'saver');
    await phone.changeState({ deniedPermissions: [] });
    expect(getDeviceValues(phone).ringerMode).toBe('ring');
  });
});

describe('a radio that only the owner can switch', () => {
  const options = { profiles: PROFILES, state: { shizuku: 'notInstalled' as const } };

  test('gets a one-tap notification', async () => {
    const phone = await startPhone(options);
    await chooseProfile(phone, 'car');
    expect(phone.getState().userActionNotification?.title).toBe('Turn Bluetooth on');
  });

  test('loses the notification once the owner has switched it', async () => {
    const phone = await startPhone(options);
    await chooseProfile(phone, 'car');
    await changeByHand(phone, { bluetooth: true });
    await phone.engine.runCheck();
    await phone.engine.waitUntilIdle();
    expect(phone.getState().userActionNotification).toBeNull();
  });
});
