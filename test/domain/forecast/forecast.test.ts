import { listConditionalEvents } from '@/domain/forecast/conditions';
import {
  createForecast,
  generateForecastPoints,
  takeUntilNextChange,
} from '@/domain/forecast/forecast';
import {
  createTimeline,
  findNextChange,
  getDayFraction,
  getDayStartMs,
  getTimelineDay,
  listDrawnSpans,
} from '@/domain/forecast/timeline';
import type { SourceStates } from '@/domain/triggers/source-state';

import { createSeedData, type EventSeed } from '../../../dev/fakes/seed-data';
import {
  createWifiReading,
  createWifiTrigger,
  createWindow,
  getData,
  getTimeMs,
  PROFILES,
  startPhone,
} from '../../support/phone';

const NOW_MS = getTimeMs('08:00');
const MIDNIGHT_MS = getTimeMs('00:00', 1);
const OFFICE: EventSeed = {
  id: 'office',
  startProfileId: 'work',
  undoPrevious: true,
  triggers: [createWindow('09:00', '17:00')],
};
const OFFICE_ON_WIFI = {
  ...OFFICE,
  triggers: [createWindow('09:00', '17:00'), createWifiTrigger('Office')],
};

function createData(...events: EventSeed[]) {
  return createSeedData({ profiles: PROFILES, events, appSettings: { activeProfileId: 'home' } });
}

function createSources(ssid: string): SourceStates {
  return { wifi: { status: 'available', reading: createWifiReading(ssid) } };
}

describe('createForecast', () => {
  test('covers the range without gaps', () => {
    expect(createForecast(createData(OFFICE), {}, NOW_MS, MIDNIGHT_MS)).toMatchObject([
      { profileId: 'home', startMs: NOW_MS, endMs: getTimeMs('09:00') },
      { profileId: 'work', startMs: getTimeMs('09:00'), endMs: getTimeMs('17:00') },
      { profileId: 'home', startMs: getTimeMs('17:00'), endMs: MIDNIGHT_MS },
    ]);
  });

  test('an outranked event adds no span', () => {
    const lunch = {
      ...OFFICE,
      id: 'lunch',
      priority: -1,
      triggers: [createWindow('12:00', '13:00')],
    };
    expect(createForecast(createData(OFFICE, lunch), {}, NOW_MS, MIDNIGHT_MS)).toHaveLength(3);
  });

  test('a span that needs Wi-Fi has that trigger as its condition', () => {
    const data = createData(OFFICE_ON_WIFI);
    const spans = createForecast(data, createSources('Office'), NOW_MS, MIDNIGHT_MS);
    expect(spans[1]?.condition?.triggers).toMatchObject([{ type: 'wifi' }]);
  });

  test('a span that outlasts its time window on Wi-Fi alone has a condition', () => {
    const data = createData({ ...OFFICE_ON_WIFI, matchMode: 'any' });
    const spans = createForecast(data, createSources('Office'), getTimeMs('10:00'), MIDNIGHT_MS);
    expect(spans).toMatchObject([{ condition: { triggers: [{ type: 'wifi' }] } }]);
  });

  test('a span for which the time is sufficient has no condition', () => {
    const data = createData({ ...OFFICE_ON_WIFI, matchMode: 'any' });
    const spans = createForecast(data, createSources('Cafe'), NOW_MS, MIDNIGHT_MS);
    expect(spans[1]).toMatchObject({ profileId: 'work', condition: undefined });
  });
});

test('the next change skips a span of the same profile', () => {
  const morning = { ...OFFICE, id: 'morning', startProfileId: 'home' };
  const data = createData({ ...morning, triggers: [createWindow('08:15', '08:30')] }, OFFICE);
  expect(findNextChange(createForecast(data, {}, NOW_MS, MIDNIGHT_MS))?.profileId).toBe('work');
});

test('the outlook of one day stops at the first evaluation after it', () => {
  const points = generateForecastPoints(createData(OFFICE), {}, NOW_MS, getTimeMs('00:00', 7));
  expect([...takeUntilNextChange(points, MIDNIGHT_MS)].at(-1)?.startMs).toBe(getTimeMs('09:00', 1));
});

test('an event that waits for another network is listed as conditional', () => {
  const events = listConditionalEvents(createData(OFFICE_ON_WIFI), createSources('Cafe'), NOW_MS);
  expect(events).toMatchObject([{ event: { id: 'office' } }]);
});

test('an event that waits only for its time is not listed as conditional', () => {
  const data = createData(OFFICE_ON_WIFI);
  expect(listConditionalEvents(data, createSources('Office'), NOW_MS)).toEqual([]);
});

describe('timeline', () => {
  test('the present span reaches back to its logged start', async () => {
    const phone = await startPhone({ events: [OFFICE] });
    await phone.advanceClock(getTimeMs('10:00'));
    const data = getData(phone);

    const forecast = createForecast(data, {}, getTimeMs('10:00'), MIDNIGHT_MS);

    expect(createTimeline(data.log, forecast)[1]).toMatchObject({
      startMs: getTimeMs('09:00'),
      endMs: getTimeMs('17:00'),
      activation: { cause: 'eventStarted' },
    });
  });

  test.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('on %s, a day of %i hours, noon is in the middle of the axis', (date, hourCount) => {
    const noonMs = new Date(`${date}T12:00`).getTime();
    const day = getTimelineDay([], noonMs);
    expect((day.endMs - day.startMs) / 3_600_000).toBe(hourCount);
    expect(getDayFraction(noonMs, day)).toBe(0.5);
  });

  test('a week across a daylight-saving change ends at midnight', () => {
    const endMs = getDayStartMs(new Date('2027-03-25T23:30').getTime(), 7);
    expect(endMs).toBe(new Date('2027-04-01T00:00').getTime());
  });

  test('a crowded day keeps its longest span', () => {
    const shortSpans = Array.from({ length: 100 }, (_, index) => ({
      startMs: index,
      endMs: index + 1,
      profileId: 'work',
    }));
    const longSpan = { startMs: 100, endMs: 1000, profileId: 'home' };
    const drawnSpans = listDrawnSpans({
      startMs: 0,
      endMs: 1000,
      spans: [...shortSpans, longSpan],
    });
    expect(drawnSpans).toHaveLength(48);
    expect(drawnSpans.at(-1)).toBe(longSpan);
  });
});
