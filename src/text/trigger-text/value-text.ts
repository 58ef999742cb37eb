import type { Accessory } from '@/domain/triggers/accessory';
import type { Position } from '@/domain/triggers/orientation';
import { type RadioReading, RADIOS } from '@/domain/triggers/radio';
import type { Locale } from '@/ports/locale';

import { getSettingLabel } from '../setting-text';
import { formatShortWeekday } from '../time-text';

const DAYS_PER_WEEK = 7;
const MIN_RANGE_DAY_COUNT = 3;

/** As written inside a sentence. */
export const ACCESSORY_NAMES: Record<Accessory, string> = {
  wiredHeadset: 'wired headset',
  usbAudio: 'USB audio',
  bluetoothAudio: 'Bluetooth audio',
  carDock: 'car dock',
  deskDock: 'desk dock',
};

/** As written inside a sentence. */
export const POSITION_NAMES: Record<Position, string> = {
  faceUp: 'face up',
  faceDown: 'face down',
  portrait: 'upright',
  landscape: 'on its side',
};

/** The seven `Date.getDay` values, starting at `firstDay`. */
export function listWeekdays(firstDay: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => (firstDay + offset) % DAYS_PER_WEEK);
}

/** "daily", "Mon–Fri", "Fri–Mon" or "Mon, Wed, Fri". */
export function formatDays(days: readonly number[], { firstWeekday }: Locale): string {
  const chosenDays = listWeekdays(firstWeekday).filter((day) => days.includes(day));
  if (chosenDays.length === DAYS_PER_WEEK) return 'daily';

  const range = chosenDays
    .map((day) => listWeekdays(day).slice(0, chosenDays.length))
    .find((candidate) => candidate.every((day) => days.includes(day)));
  const names = (range ?? chosenDays).map(formatShortWeekday);
  return range && names.length >= MIN_RANGE_DAY_COUNT
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}

/** "200 m" or "1.5 km". */
export function formatDistance(distanceM: number, { languageTag }: Locale): string {
  const roundedM = Math.round(distanceM);
  if (roundedM < 1000) return `${roundedM} m`;
  return `${(roundedM / 1000).toLocaleString(languageTag, { maximumFractionDigits: 2 })} km`;
}

/** "Wi-Fi on" for each radio in `states`. */
export function listRadioStates(states: RadioReading): string[] {
  return RADIOS.filter((radio) => states[radio] !== undefined).map(
    (radio) => `${getSettingLabel(radio)} ${states[radio] ? 'on' : 'off'}`,
  );
}
