import { getNextClockTimeMs, timeTrigger } from '@/domain/triggers/time';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function matchAt(timestamp: string, start: string, end: string, days = EVERY_DAY) {
  const context = { nowMs: Date.parse(timestamp), state: {} };
  return timeTrigger.matchReading({ days, start, end }, null, context);
}

test.each([
  ['08:59:59', false],
  ['09:00:00', true],
  ['16:59:59', true],
  ['17:00:00', false],
])('09:00–17:00 at %s gives %s', (time, expected) => {
  expect(matchAt(`2027-01-11T${time}`, '09:00', '17:00').isMatch).toBe(expected);
});

test('a window that crosses midnight belongs to the day on which it starts', () => {
  expect(matchAt('2027-01-16T05:00', '23:00', '06:00', [5]).isMatch).toBe(true);
  expect(matchAt('2027-01-15T05:00', '23:00', '06:00', [5]).isMatch).toBe(false);
});

test('equal times on consecutive days are one unbroken window', () => {
  expect(matchAt('2027-01-16T12:00', '00:00', '00:00', [6, 0])).toEqual({
    isMatch: true,
    boundaryMs: Date.parse('2027-01-18T00:00'),
  });
});

test("after today's window the boundary is the same weekday next week", () => {
  expect(matchAt('2027-01-11T18:00', '09:00', '17:00', [1]).boundaryMs).toBe(
    Date.parse('2027-01-18T09:00'),
  );
});

test('a window in the repeated daylight-saving hour starts once', () => {
  expect(matchAt('2027-10-31T02:20+02:00', '02:15', '02:45').isMatch).toBe(true);
  expect(matchAt('2027-10-31T02:20+01:00', '02:15', '02:45').isMatch).toBe(false);
});

test('a window in the skipped daylight-saving hour moves an hour later', () => {
  expect(matchAt('2027-03-28T03:30+02:00', '02:30', '03:00')).toEqual({
    isMatch: true,
    boundaryMs: Date.parse('2027-03-28T04:00+02:00'),
  });
});

test('a night across the daylight-saving change ends at its local time', () => {
  expect(matchAt('2027-03-27T23:00+01:00', '22:00', '07:00').boundaryMs).toBe(
    Date.parse('2027-03-28T07:00+02:00'),
  );
});

test.each(['2027-01-11T23:10', '2027-01-12T00:22'])('the next 07:00 after %s', (timestamp) => {
  expect(getNextClockTimeMs('07:00', Date.parse(timestamp))).toBe(Date.parse('2027-01-12T07:00'));
});
