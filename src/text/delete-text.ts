import type { Setup } from '@/domain/app-data';
import type { AutomationEvent } from '@/domain/events/event';

function describeEventUse(event: AutomationEvent, profileId: string): string[] {
  const roles = [
    event.startProfileId === profileId && 'start',
    event.endProfileId === profileId && 'end',
  ].filter(Boolean);
  return roles.length > 0 ? [`${event.name} will have no ${roles.join(' or ')} profile`] : [];
}

/** One line for each profile and event that refers to `profileId`. */
export function listDeleteConsequences({ profiles, events }: Setup, profileId: string): string[] {
  return [
    ...profiles
      .filter(({ sourceProfileId }) => sourceProfileId === profileId)
      .map(({ name }) => `${name} will no longer be based on it`),
    ...events.flatMap((event) => describeEventUse(event, profileId)),
  ];
}
