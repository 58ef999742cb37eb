import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import type { Setup } from './app-data';
import type { Preferences } from './app-settings';
import { indexById } from './collections';
import type { AutomationEvent } from './events/event';
import type { Profile } from './profiles/profile';

export type ProfileFilter = Preferences['profileFilter'];
export type EventFilter = Preferences['eventFilter'];
export type EventSort = Preferences['eventSort'];

/** Ignores case and accents, and pads numbers so that "Shift 2" precedes "Shift 10". */
const getSortKey = memoize((name: string): string =>
  deburr(name)
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(12, '0')),
);

export function filterProfiles(profiles: Profile[], filter: ProfileFilter): Profile[] {
  return filter === 'all' ? profiles : profiles.filter((profile) => profile.showInActivator);
}

export function filterEvents(events: AutomationEvent[], filter: EventFilter): AutomationEvent[] {
  return filter === 'all' ? events : events.filter((event) => event.state === filter);
}

/** Ties keep the manual order. Events without a start profile are last in `startProfile` order. */
export function sortEvents(
  { events, profiles }: Pick<Setup, 'events' | 'profiles'>,
  sort: EventSort,
): AutomationEvent[] {
  switch (sort) {
    case 'manual':
      return events;
    case 'name':
      return sortBy(events, (event) => getSortKey(event.name));
    case 'priority':
      return sortBy(events, (event) => -event.priority);
    case 'startProfile':
      return sortBy(events, ({ startProfileId }) => {
        const profile = indexById(profiles).get(startProfileId ?? '');
        return profile && getSortKey(profile.name);
      });
  }
}
