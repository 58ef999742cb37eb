import type { Activation } from '@/domain/activation-log';
import type { AutomationEvent } from '@/domain/events/event';
import type { ActiveCause } from '@/domain/explanation/active-cause';
import type { SkippedSetting } from '@/domain/settings/skipped-setting';
import type { Locale } from '@/ports/locale';

import { formatNames } from './list-text';
import { getSettingLabel } from './setting-text';
import { NO_ACTIVE_PROFILE } from './status-text';
import { formatMoment, formatTime } from './time-text';

export function formatChoiceOrigin({ source }: Activation): string {
  if (source === 'widget') return ' from a widget';
  return source === 'shortcut' ? ' from a shortcut' : '';
}

/** A past-tense clause that follows "since" or "when". */
function formatOccurrence({ cause, eventName }: Activation): string {
  if (cause === 'eventEnded') return `${eventName} ended`;
  if (cause === 'timerEnded') return 'the timer ended';
  return cause === 'eventsResumed' ? 'you resumed events' : 'you changed your setup';
}

/** The line under the active profile's name: "Office hours turned it on at 09:00". */
export function formatActiveCause(
  { profileName, activation, leadingEventName, untilMs }: ActiveCause,
  nowMs: number,
  locale: Locale,
): string {
  const until = untilMs === undefined ? '' : `, until ${formatTime(untilMs, locale)}`;
  if (!activation) {
    if (!profileName) return 'Switch to a profile, or let an event do it';
    if (leadingEventName) return `${leadingEventName} turned it on`;
    return until ? `You chose it${until}` : 'It stays on until something switches it';
  }

  const moment = formatMoment(Date.parse(activation.at), nowMs, locale);
  if (!profileName) return `Since ${formatOccurrence(activation)} ${moment}`;
  switch (activation.cause) {
    case 'chosen':
    case 'timerStarted':
      return `You chose it${formatChoiceOrigin(activation)} ${moment}${until}`;
    case 'eventStarted':
      return `${activation.eventName} turned it on ${moment}`;
    default: {
      const occurrence = `${formatOccurrence(activation)} ${moment}`;
      if (leadingEventName) return `${leadingEventName} took over when ${occurrence}`;
      return `${activation.source === 'undo' ? 'Back on' : 'On'} since ${occurrence}${until}`;
    }
  }
}

/** One short sentence that names the profile: "Work is on because of Office hours". */
export function formatActiveReason(activeCause: ActiveCause, locale: Locale): string {
  const { profileName, activation, leadingEventName, untilMs } = activeCause;
  if (!profileName) return NO_ACTIVE_PROFILE;
  const subject = `${profileName} is on`;
  if (leadingEventName) return `${subject} because of ${leadingEventName}`;
  if (untilMs !== undefined) return `${subject} until ${formatTime(untilMs, locale)}`;
  if (!activation) return subject;

  switch (activation.cause) {
    case 'chosen':
    case 'timerStarted':
      return `${subject} because you chose it`;
    case 'eventStarted':
      return `${activation.eventName} left ${profileName} on`;
    default:
      return `${subject} because ${formatOccurrence(activation)}`;
  }
}

/** "Office hours is paused", or undefined when none of `events` is. */
export function formatPausedEvents(events: readonly AutomationEvent[]): string | undefined {
  const names = events.filter(({ state }) => state === 'paused').map(({ name }) => name);
  if (names.length === 0) return undefined;
  return `${formatNames(names)} ${names.length === 1 ? 'is' : 'are'} paused`;
}

/** "Bluetooth not applied" or "2 settings not applied", or undefined for an empty list. */
export function formatSkippedSummary(settings: readonly SkippedSetting[]): string | undefined {
  const [first] = settings;
  if (!first) return undefined;
  const subject =
    settings.length === 1 ? getSettingLabel(first.key) : `${settings.length} settings`;
  return `${subject} not applied`;
}
