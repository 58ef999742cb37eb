import { getActiveCause } from '@/domain/explanation/active-cause';
import { formatActiveCause, formatActiveReason } from '@/text/cause-text';

import type { FakePhone } from '../../../dev/fakes/fake-phone';
import type { EventSeed } from '../../../dev/fakes/seed-data';
import { chooseProfile, createWindow, getData, getTimeMs, startPhone } from '../../support/phone';

const OFFICE: EventSeed = {
  id: 'Office',
  startProfileId: 'work',
  undoPrevious: true,
  triggers: [createWindow('09:00', '17:00')],
};
const MEETINGS: EventSeed = {
  ...OFFICE,
  id: 'Meetings',
  priority: 2,
  startProfileId: 'meeting',
  triggers: [createWindow('14:00', '15:00')],
};

function getTexts(phone: FakePhone) {
  const cause = getActiveCause(getData(phone));
  const locale = phone.services.getLocale();
  return [
    formatActiveCause(cause, phone.services.clock.getNowMs(), locale),
    formatActiveReason(cause, locale),
  ];
}

async function runUntil(time: string, ...events: EventSeed[]) {
  const phone = await startPhone({ events });
  await phone.advanceClock(getTimeMs(time));
  return phone;
}

test('a running event is named with its start time', async () => {
  expect(getTexts(await runUntil('10:00', OFFICE))).toEqual([
    'Office turned it on at 09:00',
    'work is on because of Office',
  ]);
});

test('an event that regains the top is named with the event that ended', async () => {
  expect(getTexts(await runUntil('16:00', OFFICE, MEETINGS))).toEqual([
    'Office took over when Meetings ended at 15:00',
    'work is on because of Office',
  ]);
});

test('an undo names the event that ended', async () => {
  expect(getTexts(await runUntil('18:00', OFFICE))).toEqual([
    'Back on since Office ended at 17:00',
    'home is on because Office ended',
  ]);
});

test('an end profile names the event that ended', async () => {
  const phone = await runUntil('18:00', { ...OFFICE, undoPrevious: false, endProfileId: 'night' });
  expect(getTexts(phone)[0]).toBe('On since Office ended at 17:00');
});

test('a profile that an ended event left on is not credited to a running event', async () => {
  const phone = await runUntil('18:00', { ...OFFICE, undoPrevious: false });
  expect(getTexts(phone)[1]).toBe('Office left work on');
});

test('a choice from a widget says so', async () => {
  const phone = await startPhone();
  await phone.engine.activateProfile('night', { source: 'widget' });
  expect(getTexts(phone)[0]).toBe('You chose it from a widget at 08:00');
});

test('a timed choice names its end', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night', getTimeMs('08:30'));
  expect(getTexts(phone)).toEqual([
    'You chose it at 08:00, until 08:30',
    'night is on until 08:30',
  ]);
});

test('a choice that an event overrides is not given as the cause', async () => {
  const phone = await runUntil('10:00', { ...OFFICE, ignoreManual: true });
  await chooseProfile(phone, 'night');
  expect(getTexts(phone)[0]).toBe('Office turned it on at 09:00');
});

test('a cause from an earlier day names the day', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night');
  await phone.advanceClock(getTimeMs('08:00', 1));
  expect(getTexts(phone)[0]).toBe('You chose it yesterday at 08:00');
});

test('after the active profile is deleted there is no cause', async () => {
  const phone = await runUntil('10:00', OFFICE);
  await phone.engine.deleteProfile('work');
  expect(getTexts(phone)).toEqual([
    'Switch to a profile, or let an event do it',
    'No active profile',
  ]);
});

test('an undo that leaves no profile names the event that ended', async () => {
  const phone = await startPhone({ events: [OFFICE], appSettings: { activeProfileId: null } });
  await phone.advanceClock(getTimeMs('18:00'));
  expect(getTexts(phone)[0]).toBe('Since Office ended at 17:00');
});
