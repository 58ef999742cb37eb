import {
  changeByHand,
  chooseProfile,
  createWindow,
  DEVICE_VALUES,
  getActiveProfileId,
  getDeviceValues,
  getEventState,
  getTimeMs,
  startPhone,
} from '../support/phone';

function createEvent(startProfileId: string, start: string, end: string, fields = {}) {
  const triggers = [createWindow(start, end)];
  return { id: `${startProfileId}Event`, startProfileId, undoPrevious: true, triggers, ...fields };
}

const office = createEvent('work', '09:00', '17:00');

describe('rank', () => {
  test('the higher priority wins, although it started first', async () => {
    const phone = await startPhone({
      events: [office, createEvent('meeting', '08:30', '12:00', { priority: 4 })],
    });
    await phone.advanceClock(getTimeMs('10:00'));
    expect(getActiveProfileId(phone)).toBe('meeting');
  });

  test('a tie goes to the latest start', async () => {
    const phone = await startPhone({ events: [office, createEvent('meeting', '09:30', '12:00')] });
    await phone.advanceClock(getTimeMs('10:00'));
    expect(getActiveProfileId(phone)).toBe('meeting');
  });

  test('a tie in start time goes to the lower manual order', async () => {
    const phone = await startPhone({
      events: [office, createEvent('meeting', '09:00', '12:00')],
      time: '10:00',
    });
    expect(getActiveProfileId(phone)).toBe('work');
  });

  test('a lower event still sets what the higher one leaves alone', async () => {
    const phone = await startPhone({
      events: [office, createEvent('saver', '08:30', '12:00', { priority: 5 })],
      time: '10:00',
    });
    expect(getDeviceValues(phone)).toMatchObject({ ringerMode: 'vibrate', brightness: 15 });
  });
});

describe('undo', () => {
  test('restores values that no profile sets', async () => {
    const phone = await startPhone({ events: [createEvent('night', '09:00', '10:00')] });
    await phone.advanceClock(getTimeMs('10:00'));
    expect(getDeviceValues(phone)).toEqual(DEVICE_VALUES);
  });

  test('keeps an unrelated value that the owner changed by hand', async () => {
    const phone = await startPhone({ events: [createEvent('saver', '08:00', '10:00')] });
    await changeByHand(phone, { ringerMode: 'silent' });
    await phone.advanceClock(getTimeMs('10:00'));
    expect(getDeviceValues(phone).ringerMode).toBe('silent');
  });

  test("prefers the base profile's value to the saved device value", async () => {
    const phone = await startPhone({ events: [office] });
    await changeByHand(phone, { ringerMode: 'silent' });
    await phone.advanceClock(getTimeMs('17:00'));
    expect(getDeviceValues(phone).ringerMode).toBe('ring');
  });

  test('of overlapping events returns to the profile from before both', async () => {
    const phone = await startPhone({ events: [office, createEvent('meeting', '16:30', '17:30')] });
    await phone.advanceClock(getTimeMs('17:30'));
    expect(getActiveProfileId(phone)).toBe('home');
  });

  test('applies the end profile when the earlier profile was deleted', async () => {
    const phone = await startPhone({
      events: [{ ...office, endProfileId: 'loud' }],
      time: '10:00',
    });
    await phone.engine.deleteProfile('home');
    await phone.advanceClock(getTimeMs('17:00'));
    expect(getActiveProfileId(phone)).toBe('loud');
  });

  test('leads back past a nested event that has an end profile', async () => {
    const nested = createEvent('meeting', '10:00', '11:00', {
      undoPrevious: false,
      endProfileId: 'night',
    });
    const phone = await startPhone({ events: [office, nested] });
    await phone.advanceClock(getTimeMs('17:00'));
    expect([getActiveProfileId(phone), getDeviceValues(phone).ringerMode]).toEqual([
      'home',
      'ring',
    ]);
  });
});

describe('an event without undo', () => {
  test('applies its end profile', async () => {
    const phone = await startPhone({
      events: [{ ...office, undoPrevious: false, endProfileId: 'loud' }],
    });
    await phone.advanceClock(getTimeMs('17:00'));
    expect(getActiveProfileId(phone)).toBe('loud');
  });

  test('and without an end profile leaves its profile on', async () => {
    const phone = await startPhone({ events: [{ ...office, undoPrevious: false }], time: '10:00' });
    await phone.advanceClock(getTimeMs('17:00'));
    expect([getActiveProfileId(phone), phone.writes]).toEqual(['work', []]);
  });
});

describe('a manual choice', () => {
  test('pauses a running event until its triggers change', async () => {
    const phone = await startPhone({ events: [office], time: '10:00' });
    await chooseProfile(phone, 'loud');
    expect(getEventState(phone, office.id)).toBe('paused');
    await phone.advanceClock(getTimeMs('09:00', 1));
    expect(getEventState(phone, office.id)).toBe('running');
  });

  test('keeps its settings when the paused event ends', async () => {
    const phone = await startPhone({
      events: [{ ...office, undoPrevious: false, endProfileId: 'night' }],
      time: '10:00',
    });
    await chooseProfile(phone, 'meeting');
    await phone.advanceClock(getTimeMs('17:00'));
    expect(getDeviceValues(phone)).toMatchObject({ ringerMode: 'silent', brightness: 10 });
  });

  test('waits beneath an event that ignores manual activation', async () => {
    const phone = await startPhone({ events: [{ ...office, ignoreManual: true }], time: '10:00' });
    await chooseProfile(phone, 'meeting');
    expect(getActiveProfileId(phone)).toBe('work');
    await phone.advanceClock(getTimeMs('17:00'));
    expect(getActiveProfileId(phone)).toBe('meeting');
  });

  test('of the active profile writes its settings again', async () => {
    const phone = await startPhone();
    await changeByHand(phone, { ringerMode: 'silent' });
    await chooseProfile(phone, 'home');
    expect(getDeviceValues(phone).ringerMode).toBe('ring');
  });

  test('is removed whole by "Resume events", also after another event was undone', async () => {
    const phone = await startPhone({
      events: [office, createEvent('saver', '11:00', '12:00')],
      time: '10:00',
    });
    await chooseProfile(phone, 'night');
    await phone.advanceClock(getTimeMs('12:00'));
    await phone.engine.resumeEvents();
    expect(getDeviceValues(phone)).toEqual({ ...DEVICE_VALUES, ringerMode: 'vibrate' });
  });
});

describe('a timed activation', () => {
  test('outranks an event that starts later, without pausing it', async () => {
    const phone = await startPhone({ events: [{ ...office, priority: 5 }] });
    await chooseProfile(phone, 'meeting', getTimeMs('10:00'));
    await phone.advanceClock(getTimeMs('09:30'));
    expect([getActiveProfileId(phone), getEventState(phone, office.id)]).toEqual([
      'meeting',
      'running',
    ]);
  });

  test('is undone at its deadline', async () => {
    const phone = await startPhone();
    await chooseProfile(phone, 'night', getTimeMs('09:00'));
    await phone.advanceClock(getTimeMs('09:00'));
    expect([getActiveProfileId(phone), getDeviceValues(phone)]).toEqual(['home', DEVICE_VALUES]);
  });

  test('is undone by the next manual choice', async () => {
    const phone = await startPhone();
    await chooseProfile(phone, 'night', getTimeMs('09:00'));
    await chooseProfile(phone, 'work');
    expect(getDeviceValues(phone)).toEqual({ ...DEVICE_VALUES, ringerMode: 'vibrate' });
  });
});
