import * as fc from 'fast-check';

import { createForecast } from '@/domain/forecast/forecast';
import { FORECAST_DAY_COUNT, getDayStartMs } from '@/domain/forecast/timeline';
import { MINUTE_MS, toTimestamp } from '@/domain/timestamps';
import { calendarTrigger } from '@/domain/triggers/calendar';
import { getState } from '@/engine/store';
import { readAllSources } from '@/hooks/read-all-sources';

import type { TriggerSeed } from '../../../dev/fakes/seed-data';
import { runStep, setupArbitrary, stepArbitrary } from '../../support/arbitraries';
import { createWifiReading, getActiveProfileId, getData, startPhone } from '../../support/phone';

/** Daylight saving starts on 28 March 2027 and ends on 31 October 2027 in Europe/Berlin. */
const WEEK_STARTS_MS = [new Date(2027, 2, 22).getTime(), new Date(2027, 9, 25).getTime()];

// Half of the times fall in or beside the hour that is skipped or repeated.
const clockTimeArbitrary = fc.oneof(
  fc.constantFrom('01:30', '02:00', '02:30', '03:00'),
  fc.constantFrom('00:00', '07:15', '12:00', '17:45', '23:30'),
);

const extraTriggerArbitrary = fc.oneof<fc.Arbitrary<TriggerSeed>[]>(
  fc.record({
    type: fc.constant('time'),
    isNegated: fc.boolean(),
    params: fc.record({
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      start: clockTimeArbitrary,
      end: clockTimeArbitrary,
    }),
  }),
  fc.constant({ type: 'calendar', params: { ...calendarTrigger.defaultParams, leadSec: 300 } }),
  fc.constant({ type: 'alarm', params: { leadSec: 600, durationSec: 900 } }),
  fc.constant({ type: 'orientation', params: { positions: ['faceDown'] } }),
);

const minuteOfWeekArbitrary = fc.integer({ min: 0, max: 7 * 24 * 60 });

const weekArbitrary = fc.record({
  setup: setupArbitrary,
  extraTriggers: fc.array(extraTriggerArbitrary, { minLength: 5, maxLength: 5 }),
  weekStartMs: fc.constantFrom(...WEEK_STARTS_MS),
  startMinute: fc.integer({ min: 0, max: 4 * 24 * 60 }),
  meetingMinutes: fc.array(minuteOfWeekArbitrary, { maxLength: 6 }),
  alarmMinute: minuteOfWeekArbitrary,
  position: fc.constantFrom('faceDown', 'faceUp'),
  earlierSteps: fc.array(stepArbitrary, { maxLength: 5 }),
});

type Week = typeof weekArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function startWeek(week: Week) {
  const nowMs = week.weekStartMs + week.startMinute * MINUTE_MS;
  const getTimestamp = (minute: number) => toTimestamp(nowMs + minute * MINUTE_MS);
  const entries = week.meetingMinutes.map((minute) => ({
    calendarId: 'work',
    title: 'Review',
    startAt: getTimestamp(minute),
    endAt: getTimestamp(minute + 90),
    isAllDay: false,
    isBusy: true,
  }));
  const phone = await startPhone({
    profiles: week.setup.profiles,
    events: week.setup.events.map((event, index) => ({
      ...event,
      triggers: [...(event.triggers ?? []).slice(1), week.extraTriggers[index]!],
    })),
    state: {
      clockOffsetMs: nowMs,
      readings: {
        wifi: createWifiReading('Office'),
        battery: { levelPct: 50, isCharging: false },
        calendar: { entries },
        alarm: { nextAlarmAt: getTimestamp(week.alarmMinute) },
        orientation: { position: week.position },
      },
    },
  });
  for (const step of week.earlierSteps) await runStep(phone, step);
  await phone.engine.waitUntilIdle();
  return phone;
}

test('the forecast equals what the engine then does in a week with a daylight-saving change', async () => {
  let changeCount = 0;
  await fc.assert(
    fc.asyncProperty(weekArbitrary, async (week) => {
      const phone = await startWeek(week);
      const { data, sources } = getState(phone.engine.store);
      const fromMs = phone.services.clock.getNowMs();
      const toMs = getDayStartMs(fromMs, FORECAST_DAY_COUNT);
      expect(new Date(toMs).getTimezoneOffset()).not.toBe(new Date(fromMs).getTimezoneOffset());

      const allSources = await readAllSources(data, sources, phone.services.triggerSource);
      const spans = createForecast(data, allSources, fromMs, toMs);

      for (const { startMs, endMs, profileId } of spans) {
        await phone.advanceClock(startMs);
        expect(getActiveProfileId(phone)).toBe(profileId);
        await phone.advanceClock(endMs - 1);
        expect(getActiveProfileId(phone)).toBe(profileId);
      }
      const loggedActivations = getData(phone)
        .log.filter(({ isActive, at }) => isActive && Date.parse(at) > fromMs)
        .map(({ id, skippedSettings, ...activation }) => activation);
      expect(loggedActivations).toEqual(spans.slice(1).map(({ activation }) => activation));
      changeCount += loggedActivations.length;
    }),
    { seed: 20270328, numRuns: 100 },
  );
  expect(changeCount).toBeGreaterThan(300);
}, 60_000);
