import type { FakePhone } from '../../dev/fakes/fake-phone';
import {
  chooseProfile,
  createWifiReading,
  createWifiTrigger,
  getActiveProfileId,
  getData,
  getEventState,
  getTimeMs,
  OFFICE_EVENT,
  startPhone,
} from '../support/phone';

const atDesk = { ...OFFICE_EVENT, id: 'atDesk', triggers: [createWifiTrigger('Office')] };
const onOfficeWifi = { readings: { wifi: createWifiReading('Office') } };

describe('downtime', () => {
  test('replays no window that was missed', async () => {
    const phone = await startPhone({ events: [{ ...OFFICE_EVENT, startProfileId: 'car' }] });
    await phone.restartProcess(getTimeMs('18:00'));
    expect(phone.writes).toEqual([]);
  });

  test('is recorded with the time at which a change was due', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT] });
    await phone.restartProcess(getTimeMs('09:40'));
    expect(getData(phone).notices).toMatchObject([
      { type: 'lateWakeUp', dueAt: new Date(getTimeMs('09:00')).toISOString() },
    ]);
  });

  test('is not recorded when the missed boundary changed nothing', async () => {
    const triggers = [...OFFICE_EVENT.triggers, createWifiTrigger('Annex')];
    const phone = await startPhone({
      events: [{ ...OFFICE_EVENT, triggers }],
      state: onOfficeWifi,
    });
    await phone.restartProcess(getTimeMs('09:40'));
    expect(getData(phone).notices).toEqual([]);
  });

  test("does not carry a pause into the next day's window", async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await chooseProfile(phone, 'loud');
    await phone.restartProcess(getTimeMs('10:00', 1));
    expect(getActiveProfileId(phone)).toBe('work');
  });

  test("that begins in an end delay does not carry a pause into the next day's window", async () => {
    const phone = await startPhone({
      events: [{ ...OFFICE_EVENT, endDelaySec: 600 }],
      time: '10:00',
    });
    await chooseProfile(phone, 'loud');
    await phone.advanceClock(getTimeMs('17:05'));
    await phone.restartProcess(getTimeMs('10:00', 1));
    expect(getActiveProfileId(phone)).toBe('work');
  });
});

test('setting the clock is not recorded as downtime', async () => {
  const phone = await startPhone({ events: [OFFICE_EVENT] });
  await phone.changeState({ clockOffsetMs: getTimeMs('12:00') });
  await phone.engine.handleClockChange();
  expect([getActiveProfileId(phone), getData(phone).notices]).toEqual(['work', []]);
});

test('setting the clock back ends a window that has not opened yet', async () => {
  const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
  await phone.changeState({ clockOffsetMs: getTimeMs('08:00') });
  await phone.engine.handleClockChange();
  expect(getActiveProfileId(phone)).toBe('home');
});

describe('after the clock is set back', () => {
  async function setClockBack(phone: FakePhone) {
    await phone.changeState({ clockOffsetMs: getTimeMs('06:00') });
    await phone.engine.handleClockChange();
  }

  test('a start delay lasts no longer than its duration', async () => {
    const phone = await startPhone({ events: [{ ...atDesk, delaySec: 60 }], state: onOfficeWifi });
    await setClockBack(phone);
    await phone.advanceClock(getTimeMs('06:01'));
    expect(getEventState(phone, 'atDesk')).toBe('running');
  });

  test('a source with no answer still times out after 30 s', async () => {
    const phone = await startPhone({ events: [atDesk], state: onOfficeWifi });
    await phone.setReading('wifi', null);
    await setClockBack(phone);
    await phone.advanceClock(getTimeMs('06:00:30'));
    expect(getEventState(phone, 'atDesk')).toBe('waiting');
  });
});
