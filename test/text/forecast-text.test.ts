import { createForecast } from '@/domain/forecast/forecast';
import { getTimelineDay } from '@/domain/forecast/timeline';
import type { SourceStates } from '@/domain/triggers/source-state';
import { formatAxisHour, formatSpanRange, formatSpanReason } from '@/text/forecast-text';
import { formatOutlook } from '@/text/next-change-text';

import { createSeedData } from '../../dev/fakes/seed-data';
import {
  createWifiReading,
  createWifiTrigger,
  createWindow,
  getTimeMs,
  PROFILES,
} from '../support/phone';

const locale = { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 };
const context = { locale, apps: [], bluetoothDevices: [], calendars: [] };
const sources: SourceStates = {
  wifi: { status: 'available', reading: createWifiReading('Office') },
};
const data = createSeedData({
  profiles: PROFILES,
  events: [
    {
      id: 'Office hours',
      startProfileId: 'work',
      undoPrevious: true,
      triggers: [createWindow('09:00', '17:00'), createWifiTrigger('Office')],
    },
    {
      id: 'Meetings',
      priority: 2,
      startProfileId: 'meeting',
      undoPrevious: true,
      triggers: [createWindow('14:00', '15:00')],
    },
  ],
});

function createSpans(time: string) {
  return createForecast(data, sources, getTimeMs(time), getTimeMs('00:00', 2));
}

test('each span of a day has a range and a reason', () => {
  const day = getTimelineDay(createSpans('08:00'), getTimeMs('12:00', 1));
  expect(
    day.spans.map((span) => [
      formatSpanRange(span, day, locale),
      formatSpanReason(span, day, getTimeMs('08:00'), context),
    ]),
  ).toEqual([
    ['until 09:00', 'From the day before'],
    ['09:00 to 14:00', 'Office hours starts\nIf connected to Office'],
    ['14:00 to 15:00', 'Meetings outranks Office hours'],
    ['15:00 to 17:00', 'Meetings ends\nIf connected to Office'],
    ['from 17:00', 'Office hours ends'],
  ]);
});

test.each([
  ['10:00', 'On while connected to Office\nNext: meeting at 14:00'],
  ['16:00', 'On while connected to Office\nNext: Office hours ends at 17:00'],
  ['18:00', 'Next: work tomorrow at 09:00, if connected to Office'],
])('at %s the card says %j', (time, expectedText) => {
  expect(formatOutlook(createSpans(time), data, getTimeMs(time), context)).toBe(expectedText);
});

test('the axis follows a 12-hour clock', () => {
  const labels = [0, 12, 18, 24].map((hour) =>
    formatAxisHour(hour, { ...locale, uses24HourClock: false }),
  );
  expect(labels).toEqual(['12 am', '12 pm', '6 pm', '12 am']);
});
