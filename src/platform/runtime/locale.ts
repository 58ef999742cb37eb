import type { Locale } from '@/ports/locale';

/** expo-localization numbers weekdays from 1, which is Sunday. */
const MONDAY = 2;

/** The part of expo-localization in use. */
type LocalizationLibrary = {
  getLocales(): [{ languageTag: string }, ...unknown[]];
  getCalendars(): [{ uses24hourClock: boolean | null; firstWeekday: number | null }, ...unknown[]];
};

export function readLocale(localization: LocalizationLibrary): Locale {
  const [{ languageTag }] = localization.getLocales();
  const [{ uses24hourClock, firstWeekday }] = localization.getCalendars();
  return {
    languageTag,
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? MONDAY) - 1,
  };
}
