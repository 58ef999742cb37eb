import type { LogEntry } from '../activation-log';
import type { AppData } from '../app-data';
import { indexById } from '../collections';
import { getLayerSettings } from '../layers/layer-context';
import { listWrites, type SettingKey } from '../settings/setting-values';
import type { SettingClaim } from './setting-claims';

/** The entries whose profile was applied and not undone, newest first. */
function listLastingEntries({ log, events }: AppData): LogEntry[] {
  const resumeIndex = log.findLastIndex(({ cause }) => cause === 'eventsResumed');
  const isEndUndone = new Map<string | null, boolean>();

  return [...log].reverse().filter(({ cause, source, eventId, profileId }, reversedIndex) => {
    // "Resume events" may have removed an earlier choice.
    if (cause === 'chosen') return log.length - 1 - reversedIndex > resumeIndex;
    if (cause === 'eventEnded') isEndUndone.set(eventId, source === 'undo');
    const event = eventId === null ? undefined : indexById(events).get(eventId);
    if (!event || isEndUndone.get(eventId) !== false) return false;
    return cause === 'eventStarted' ? !event.undoPrevious : profileId === event.endProfileId;
  });
}

/**
 * For each setting, the value that a profile last left on the device, from the log. The base layer
 * drops these values, and the owner may have changed them since.
 */
export function listLeftoverClaims(data: AppData): SettingClaim[] {
  const claims = new Map<SettingKey, SettingClaim>();
  for (const { profileId, at, skippedSettings } of listLastingEntries(data)) {
    const profile = profileId === null ? undefined : indexById(data.profiles).get(profileId);
    // A profile that was edited since may have had other values.
    if (!profile || Date.parse(profile.updatedAt) > Date.parse(at)) continue;
    for (const write of listWrites(getLayerSettings(profile.id, data.profiles))) {
      if (claims.has(write.key) || skippedSettings.some(({ key }) => key === write.key)) continue;
      claims.set(write.key, { ...write, origin: { kind: 'leftover', profile } });
    }
  }
  return [...claims.values()];
}
