import type { Runtime } from '../app-data';
import { indexById } from '../collections';
import type { Profile } from '../profiles/profile';
import { getEffectiveSettings } from '../profiles/source-chain';
import { MINUTE_MS, toTimestamp } from '../timestamps';
import { getTriggerDefinition } from '../triggers/registry';
import type { Trigger } from '../triggers/trigger';
import type { AutomationEvent } from './event';

export const MAX_STARTS_PER_MINUTE = 5;

type RecentStarts = Runtime['recentStarts'];

/** Whether the event's own profiles switch a radio that `triggers` read. */
export function switchesOwnRadio(
  event: AutomationEvent,
  triggers: readonly Trigger[],
  profiles: readonly Profile[],
): boolean {
  const radios = triggers.flatMap(
    ({ type, params }) => getTriggerDefinition(type).listRadios?.(params) ?? [],
  );
  return [event.startProfileId, event.endProfileId].some((profileId) => {
    const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
    if (!profile) return false;
    const settings = getEffectiveSettings(profile, profiles);
    return radios.some((radio) => radio in settings);
  });
}

/** Adds a start of `eventId` and drops all starts more than a minute from `nowMs`. */
export function recordStart(starts: RecentStarts, eventId: string, nowMs: number): RecentStarts {
  const allStarts = { ...starts, [eventId]: [...(starts[eventId] ?? []), toTimestamp(nowMs)] };
  const entries = Object.entries(allStarts).flatMap(([id, timestamps]) => {
    const recent = timestamps.filter((at) => Math.abs(nowMs - Date.parse(at)) <= MINUTE_MS);
    return recent.length > 0 ? [[id, recent] as const] : [];
  });
  return Object.fromEntries(entries);
}
