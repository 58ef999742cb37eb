import { indexById } from '@/domain/collections';
import type { ProfileSpan } from '@/domain/forecast/forecast';
import type { Profile } from '@/domain/profiles/profile';
import type { Locale } from '@/ports/locale';

import { formatMoment } from './time-text';

type NextChangeInput = {
  nextChange: ProfileSpan | undefined;
  profiles: readonly Profile[];
  eventsEnabled: boolean;
  nowMs: number;
};

/** "Next: Meeting at 14:00". */
export function formatNextChange(
  { nextChange, profiles, eventsEnabled, nowMs }: NextChangeInput,
  locale: Locale,
): string {
  if (!nextChange) return eventsEnabled ? 'No change scheduled this week' : 'Events are off';
  const { profileId, startMs, activation } = nextChange;
  const moment = formatMoment(startMs, nowMs, locale);
  const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
  if (profile) return `Next: ${profile.name} ${moment}`;
  return `Next: ${activation?.eventName ?? 'the timer'} ends ${moment}`;
}
