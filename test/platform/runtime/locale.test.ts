import { readLocale } from '@/platform/runtime/locale';

function readLocaleWith(uses24hourClock: boolean | null, firstWeekday: number | null) {
  return readLocale({
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: () => [{ uses24hourClock, firstWeekday }],
  });
}

test("the phone's locale is read with Sunday as weekday 0", () => {
  expect(readLocaleWith(false, 1)).toEqual({
    languageTag: 'en-US',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test('unknown preferences default to the 24-hour clock and Monday', () => {
  expect(readLocaleWith(null, null)).toMatchObject({ uses24HourClock: true, firstWeekday: 1 });
});
