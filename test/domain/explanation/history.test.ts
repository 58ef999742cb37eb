import { groupHistoryByDay } from '@/domain/explanation/history';
import { formatLogEntry, formatNotice, formatSkippedSetting } from '@/text/history-text';

import type { FakePhone } from '../../../dev/fakes/fake-phone';
import type { EventSeed } from '../../../dev/fakes/seed-data';
import { chooseProfile, createWindow, getData, getTimeMs, startPhone } from '../../support/phone';

const OFFICE: EventSeed = {
  id: 'Office',
  startProfileId: 'work',
  undoPrevious: true,
  triggers: [createWindow('09:00', '17:00')],
};

function listTitlesByDay(phone: FakePhone) {
  const { log, notices } = getData(phone);
  return groupHistoryByDay(log, notices).map(({ items }) =>
    items.map((item) =>
      item.type === 'entry'
        ? Object.values(formatLogEntry(item.entry)).join(': ')
        : formatNotice(item.notice, phone.services.getLocale()).title,
    ),
  );
}

test('entries are grouped by day, newest first', async () => {
  const phone = await startPhone({ events: [OFFICE] });
  await phone.advanceClock(getTimeMs('10:00', 1));
  expect(listTitlesByDay(phone)).toEqual([
    ['work: Office started'],
    ['home: Back on when Office ended', 'work: Office started'],
  ]);
});

test('an outranked choice is not titled as the active profile', async () => {
  const phone = await startPhone({ events: [{ ...OFFICE, ignoreManual: true }], time: '10:00' });
  await chooseProfile(phone, 'night');
  expect(listTitlesByDay(phone)[0]?.[0]).toBe(
    'You chose night: Outranked, so night only fills in other settings',
  );
});

test('an entry keeps the name of a deleted profile', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night');
  await phone.engine.deleteProfile('night');
  expect(listTitlesByDay(phone)).toEqual([['night: You chose it']]);
});

test('a late wake-up is listed above the change that it delayed', async () => {
  const phone = await startPhone({ events: [OFFICE] });
  await phone.restartProcess(getTimeMs('09:40'));
  expect(listTitlesByDay(phone)).toEqual([
    ['A change due at 09:00 was late', 'work: Office started'],
  ]);
});

test('a change that was due before midnight names its day', async () => {
  const phone = await startPhone({ events: [OFFICE] });
  await phone.restartProcess(getTimeMs('08:00', 1));
  expect(listTitlesByDay(phone)).toEqual([['A change due on Monday at 09:00 was late']]);
});

test('a skipped setting is worded with its reason', () => {
  expect(formatSkippedSetting({ key: 'bluetooth', value: true, reason: 'unsupported' })).toBe(
    'Bluetooth on: Not supported on this device',
  );
});
