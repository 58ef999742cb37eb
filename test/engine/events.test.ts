import {
  chooseProfile,
  createWifiReading,
  createWifiTrigger,
  createWindow,
  getActiveProfileId,
  getData,
  getEventState,
  getTimeMs,
  OFFICE_EVENT,
  startPhone,
} from '../support/phone';

const atDesk = { ...OFFICE_EVENT, id: 'atDesk', triggers: [createWifiTrigger('Office')] };
const onOfficeWifi = { readings: { wifi: createWifiReading('Office') } };

test('an event starts at the second its window opens', async () => {
  const phone = await startPhone({ events: [OFFICE_EVENT] });
  await phone.advanceClock(getTimeMs('12:00'));
  expect(getData(phone).events[0]?.lastStartAt).toBe(new Date(getTimeMs('09:00')).toISOString());
});

test('an event with no enabled trigger never starts', async () => {
  const triggers = [{ ...createWindow('00:00', '00:00'), enabled: false }];
  const phone = await startPhone({ events: [{ ...OFFICE_EVENT, triggers }] });
  expect(getEventState(phone, 'office')).toBe('waiting');
});

describe('start delay', () => {
  test('the event runs once the delay has passed', async () => {
    const phone = await startPhone({ events: [{ ...OFFICE_EVENT, delaySec: 60 }] });
    await phone.advanceClock(getTimeMs('09:00:59'));
    expect(getEventState(phone, 'office')).toBe('delaying');
    await phone.advanceClock(getTimeMs('09:01'));
    expect(getEventState(phone, 'office')).toBe('running');
  });

  test('a trigger that stops matching returns the event to waiting', async () => {
    const phone = await startPhone({ events: [{ ...atDesk, delaySec: 60 }], state: onOfficeWifi });
    await phone.setReading('wifi', createWifiReading(null));
    expect(getEventState(phone, 'atDesk')).toBe('waiting');
  });

  test('a source with no answer holds the start past the deadline', async () => {
    const phone = await startPhone({ events: [{ ...atDesk, delaySec: 10 }], state: onOfficeWifi });
    await phone.setReading('wifi', null);
    await phone.advanceClock(getTimeMs('08:00:20'));
    expect(getEventState(phone, 'atDesk')).toBe('delaying');
  });
});

describe('end delay', () => {
  test('a dropout shorter than the delay ends nothing', async () => {
    const phone = await startPhone({
      events: [{ ...atDesk, endDelaySec: 60 }],
      state: onOfficeWifi,
    });
    await phone.setReading('wifi', createWifiReading(null));
    await phone.advanceClock(getTimeMs('08:00:59'));
    await phone.setReading('wifi', createWifiReading('Office'));
    await phone.advanceClock(getTimeMs('09:00'));
    expect(phone.writes).toEqual([]);
  });

  test('the event ends once the delay has passed', async () => {
    const phone = await startPhone({
      events: [{ ...atDesk, endDelaySec: 60 }],
      state: onOfficeWifi,
    });
    await phone.setReading('wifi', createWifiReading(null));
    await phone.advanceClock(getTimeMs('08:01'));
    expect(getActiveProfileId(phone)).toBe('home');
  });
});

describe('a source that stops answering', () => {
  test('ends its event after 30 s, across a restart', async () => {
    const phone = await startPhone({ events: [atDesk], state: onOfficeWifi });
    await phone.setReading('wifi', null);
    await phone.restartProcess(getTimeMs('08:00:29'));
    expect(getEventState(phone, 'atDesk')).toBe('running');
    await phone.advanceClock(getTimeMs('08:00:30'));
    expect(getEventState(phone, 'atDesk')).toBe('waiting');
  });

  test('because its permission was revoked ends its event at once', async () => {
    const phone = await startPhone({ events: [atDesk], state: onOfficeWifi });
    await phone.changeState({ deniedPermissions: ['location'] });
    expect(getActiveProfileId(phone)).toBe('home');
  });
});

describe('global switch', () => {
  test('off moves events to waiting and writes nothing', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await phone.engine.setEventsEnabled(false);
    await phone.advanceClock(getTimeMs('18:00'));
    expect([getEventState(phone, 'office'), getActiveProfileId(phone), phone.writes]).toEqual([
      'waiting',
      'work',
      [],
    ]);
  });

  test('off keeps an overriding event above a timed activation', async () => {
    const phone = await startPhone({
      events: [{ ...OFFICE_EVENT, ignoreManual: true }],
      time: '10:00',
    });
    await chooseProfile(phone, 'meeting', getTimeMs('11:00'));
    await phone.engine.setEventsEnabled(false);
    expect(getActiveProfileId(phone)).toBe('work');
  });

  test('on again lets an event that still matches undo to the earlier profile', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await phone.engine.setEventsEnabled(false);
    await phone.engine.setEventsEnabled(true);
    await phone.advanceClock(getTimeMs('17:00'));
    expect(getActiveProfileId(phone)).toBe('home');
  });

  test('on again runs no end action for an event that no longer matches', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await phone.engine.setEventsEnabled(false);
    await phone.advanceClock(getTimeMs('18:00'));
    await phone.engine.setEventsEnabled(true);
    expect([getActiveProfileId(phone), phone.writes]).toEqual(['work', []]);
  });
});

test('a scan from before an NFC event was enabled does not toggle it', async () => {
  const scans = [{ tagId: 'desk', at: new Date(getTimeMs('07:59')).toISOString() }];
  const phone = await startPhone({
    events: [
      {
        ...OFFICE_EVENT,
        state: 'stopped',
        triggers: [{ type: 'nfc', params: { tagIds: ['desk'], durationSec: null } }],
      },
    ],
    state: { readings: { nfc: { scans } } },
  });
  await phone.engine.setEventEnabled('office', true);
  expect(getEventState(phone, 'office')).toBe('waiting');
});

test('a scan toggles once, also when its event is enabled again at the same instant', async () => {
  const phone = await startPhone({
    events: [
      {
        ...OFFICE_EVENT,
        triggers: [{ type: 'nfc', params: { tagIds: ['desk'], durationSec: null } }],
      },
    ],
  });
  const at = new Date(getTimeMs('08:00')).toISOString();
  await phone.setReading('nfc', { scans: [{ tagId: 'desk', at }] });
  await phone.engine.setEventEnabled('office', false);
  await phone.engine.setEventEnabled('office', true);
  expect(getEventState(phone, 'office')).toBe('running');
});

test('an alarm that has rung still counts after the global switch was off', async () => {
  const phone = await startPhone({
    events: [
      { ...OFFICE_EVENT, triggers: [{ type: 'alarm', params: { leadSec: 0, durationSec: 600 } }] },
    ],
    state: { readings: { alarm: { nextAlarmAt: new Date(getTimeMs('08:30')).toISOString() } } },
  });
  await phone.advanceClock(getTimeMs('08:30'));
  await phone.setReading('alarm', { nextAlarmAt: null });
  await phone.engine.setEventsEnabled(false);
  await phone.engine.setEventsEnabled(true);
  expect(getEventState(phone, 'office')).toBe('running');
});

test('a check does not overtake the signals that are queued behind it', async () => {
  const phone = await startPhone({
    events: [{ ...atDesk, startProfileId: 'car' }],
    state: { readings: { wifi: createWifiReading(null) } },
  });
  await Promise.all([
    phone.engine.runCheck(),
    phone.setReading('wifi', createWifiReading('Guest')),
    phone.setReading('wifi', createWifiReading('Office')),
  ]);
  expect(phone.writes.map(({ key }) => key)).toEqual(['bluetooth', 'launchAppId']);
});
