import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Activation, Notice } from '@/domain/activation-log';
import type { SkippedSetting } from '@/domain/settings/skipped-setting';
import type { Locale } from '@/ports/locale';

import { formatChoiceOrigin } from './cause-text';
import { formatSettingSummary, SKIP_REASON_LABELS } from './setting-text';
import { NO_ACTIVE_PROFILE } from './status-text';
import { formatMoment, formatTime, WEEKDAY_NAMES } from './time-text';

/** In the past tense: "Office hours started". */
export function formatActivationCause(activation: Activation): string {
  const { cause, source, eventName, profileName, isActive } = activation;
  const choice = `You chose ${isActive ? 'it' : profileName}${formatChoiceOrigin(activation)}`;
  const isRestored = source === 'undo' && isActive && profileName !== null;
  switch (cause) {
    case 'chosen':
      return choice;
    case 'timerStarted':
      return `${choice}, on a timer`;
    case 'timerEnded':
      return 'The timer ended';
    case 'eventStarted':
      return `${eventName} started`;
    case 'eventEnded':
      return isRestored ? `Back on when ${eventName} ended` : `${eventName} ended`;
    case 'eventsResumed':
      return 'You resumed events';
    case 'setupEdited':
      return 'You changed your setup';
    case 'accessGranted':
      return 'You gave access';
  }
}

/** An entry that changed the active profile is titled with that profile, any other with its cause. */
export function formatLogEntry(activation: Activation): { title: string; subtitle?: string } {
  const { cause, profileName, isActive } = activation;
  const causeText = formatActivationCause(activation);
  if (isActive) return { title: profileName ?? NO_ACTIVE_PROFILE, subtitle: causeText };
  if (cause === 'setupEdited') return { title: causeText, subtitle: 'Settings were updated' };
  if (cause === 'accessGranted') {
    return { title: causeText, subtitle: 'Skipped settings were tried again' };
  }
  if (profileName === null) return { title: causeText };
  return {
    title: causeText,
    subtitle: `Outranked, so ${profileName} only fills in other settings`,
  };
}

/** "Bluetooth on: Android needs you to switch it yourself". */
export function formatSkippedSetting(skipped: SkippedSetting): string {
  return `${formatSettingSummary(skipped)}: ${SKIP_REASON_LABELS[skipped.reason]}`;
}

/** The message is relative to the notice's own day, under whose heading it is shown. */
export function formatNotice(notice: Notice, locale: Locale): { title: string; message: string } {
  const atMs = Date.parse(notice.at);
  const time = formatTime(atMs, locale);
  if (notice.type === 'loopStopped') {
    return {
      title: `${notice.eventName} was stopped at ${time}`,
      message:
        'It kept restarting itself, because its profile switches a radio that its trigger watches.',
    };
  }
  const dueMs = Date.parse(notice.dueAt);
  // "Yesterday" would be ambiguous under the heading of an earlier day.
  const dueMoment =
    differenceInCalendarDays(atMs, dueMs) === 1
      ? `on ${WEEKDAY_NAMES[new Date(dueMs).getDay()]} at ${formatTime(dueMs, locale)}`
      : formatMoment(dueMs, atMs, locale);
  return {
    title: `A change due ${dueMoment} was late`,
    message: `Attune could not run until ${time}. Either the phone was off, or Android held Attune back to save battery.`,
  };
}
