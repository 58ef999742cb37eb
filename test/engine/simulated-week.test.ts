import { simulateWeek, type WeekCounts } from '../../dev/bench/simulated-week';

let week: WeekCounts;

beforeAll(async () => {
  week = await simulateWeek(1);
});

test('no check of an unchanged week writes to the device or to storage', () => {
  expect(week).toMatchObject({ checkCount: 672, idleWriteCount: 0 });
});

test('the only alarms are the 50 boundaries', () => {
  expect(week).toMatchObject({ alarmCount: 50, offBoundaryAlarmCount: 0 });
});

test('every change happens at the second of its boundary', () => {
  expect(week.changeCount).toBeGreaterThan(0);
  expect(week.offBoundaryChangeCount).toBe(0);
});
