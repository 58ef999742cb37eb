import type { Activation } from '@/domain/activation-log';
import type { ActiveCause } from '@/domain/explanation/active-cause';
import type { Locale } from '@/ports/locale';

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
  activeCause: ActiveCause | undefined,
  nowMs: number,
  locale: Locale,
): string {
  if (!activeCause) return 'Switch to a profile, or let an event do it';
  const { activation, leadingEventName, untilMs } = activeCause;
  const until = untilMs === undefined ? '' : `, until ${formatTime(untilMs, locale)}`;
  if (!activation) {
    if (leadingEventName) return `${leadingEventName} turned it on`;
    return until ? `You chose it${until}` : 'It stays on until something switches it';
  }

  const moment = formatMoment(Date.parse(activation.at), nowMs, locale);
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
export function formatActiveReason(activeCause: ActiveCause | undefined, locale: Locale): string {
  if (!activeCause) return NO_ACTIVE_PROFILE;
  const { profileName, activation, leadingEventName, untilMs } = activeCause;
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
