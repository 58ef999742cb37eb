import omit from 'lodash/omit';

import { type EventDraft, MAX_PRIORITY } from '../events/event';
import type { ProfileSettings } from '../settings/profile-settings';
import type { EventProblem, ProfileProblem } from './finding';

type FixableField = 'undoPrevious' | 'delaySec' | 'matchMode' | 'priority';

/** A new value for one field of an event form. */
export type EventFix = {
  [Field in FixableField]: { field: Field; value: EventDraft[Field] };
}[FixableField];

/** Returns undefined when `problem` cannot be fixed by changing one field of `draft`. */
export function findEventFix(problem: EventProblem, draft: EventDraft): EventFix | undefined {
  switch (problem.type) {
    case 'profileStaysOn':
      return { field: 'undoPrevious', value: true };
    case 'delayTooLong':
      return { field: 'delaySec', value: 0 };
    case 'contradiction':
    case 'noTimeWindow': {
      const enabledCount = draft.triggers.filter(({ enabled }) => enabled).length;
      const hasAlternatives = draft.matchMode === 'all' && enabledCount > 1;
      return hasAlternatives ? { field: 'matchMode', value: 'any' } : undefined;
    }
    case 'outranked':
      return problem.winnerPriority < MAX_PRIORITY
        ? { field: 'priority', value: problem.winnerPriority + 1 }
        : undefined;
    default:
      return undefined;
  }
}

/** Returns `settings` without `problem`, or undefined when a source profile causes it. */
export function findProfileFix(
  problem: ProfileProblem,
  settings: ProfileSettings,
): ProfileSettings | undefined {
  if (problem.type === 'inaudibleRing') return { ...settings, ringerMode: 'vibrate' };
  const { key } = problem.setting;
  return key in settings ? omit(settings, key) : undefined;
}
