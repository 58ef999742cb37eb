import { type CalendarLibrary, createCalendarAdapter } from '@/platform/sources/adapters/calendar';

import { convertToReading } from './source-results';

type CalendarEvent = Awaited<ReturnType<CalendarLibrary['listEvents']>>[number];

const clock = { getNowMs: () => Date.parse('2027-03-24T10:30:00+01:00') };

function readCalendar(values: Partial<CalendarEvent>, declinedEventIds: string[] = []) {
  const event = {
    id: '7',
    calendarId: '1',
    title: 'Planning',
    startDate: '2027-03-24T09:00:00.000Z',
    endDate: '2027-03-24T10:00:00.000Z',
    allDay: false,
    availability: 'busy',
    status: 'confirmed',
    ...values,
  };
  const adapter = createCalendarAdapter({ listEvents: () => Promise.resolve([event]) }, clock);
  return convertToReading(adapter, { declinedEventIds });
}

test('a meeting keeps its calendar, title and times', async () => {
  expect(await readCalendar({})).toEqual({
    entries: [
      {
        calendarId: '1',
        title: 'Planning',
        startAt: '2027-03-24T09:00:00.000Z',
        endAt: '2027-03-24T10:00:00.000Z',
        isAllDay: false,
        isBusy: true,
      },
    ],
  });
});

test('an all-day entry spans its local day, also when the clocks change on it', async () => {
  const reading = await readCalendar({
    allDay: true,
    startDate: '2027-03-28T00:00:00.000Z',
    endDate: '2027-03-29T00:00:00.000Z',
  });

  expect(reading).toMatchObject({
    entries: [{ startAt: '2027-03-27T23:00:00.000Z', endAt: '2027-03-28T22:00:00.000Z' }],
  });
});

test('a declined entry is dropped', async () => {
  expect(await readCalendar({}, ['7'])).toEqual({ entries: [] });
});

test('a cancelled entry is dropped', async () => {
  expect(await readCalendar({ status: 'canceled' })).toEqual({ entries: [] });
});

test.each([
  ['free', false],
  ['tentative', true],
])('the availability "%s" gives isBusy %s', async (availability, isBusy) => {
  expect(await readCalendar({ availability })).toMatchObject({ entries: [{ isBusy }] });
});

test('an entry without a title has an empty one', async () => {
  expect(await readCalendar({ title: null })).toMatchObject({ entries: [{ title: '' }] });
});

test('the query covers whole days, from yesterday to beyond the forecast', async () => {
  const listEvents = jest.fn(() => Promise.resolve([]));

  await convertToReading(createCalendarAdapter({ listEvents }, clock), { declinedEventIds: [] });

  expect(listEvents).toHaveBeenCalledWith([], new Date(2027, 2, 23), new Date(2027, 3, 4));
});
