import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { parseNumberText } from './number-text';

export type DurationFields = { hours: string; minutes: string; seconds: string };

/** A unit whose amount is zero becomes an empty field. */
export function splitDuration(totalSeconds: number): DurationFields {
  const formatAmount = (amount: number): string => (amount > 0 ? String(amount) : '');
  return {
    hours: formatAmount(Math.floor(totalSeconds / secondsInHour)),
    minutes: formatAmount(Math.floor((totalSeconds % secondsInHour) / secondsInMinute)),
    seconds: formatAmount(totalSeconds % secondsInMinute),
  };
}

function parseAmount(text: string): number {
  const amount = text.trim() === '' ? 0 : parseNumberText(text);
  return Number.isInteger(amount) && amount >= 0 ? amount : NaN;
}

/** Returns the total in seconds, or NaN unless each field is empty or a non-negative integer. */
export function parseDuration({ hours, minutes, seconds }: DurationFields): number {
  return (
    parseAmount(hours) * secondsInHour +
    parseAmount(minutes) * secondsInMinute +
    parseAmount(seconds)
  );
}
