import type { ProfileDraft } from '../profiles/profile';
import { getEffectiveSettings } from '../profiles/source-chain';
import { listWrites, type SettingWrite } from '../settings/setting-values';
import type { CheckContext, TriggerNeed } from './check-context';
import { blocksOwnEvent } from './event-problems';
import type { ProfileProblem } from './finding';

/** Whether an undo or another profile restores what `profileId` switches off. */
function isRestored(
  profileId: string,
  { key, value }: SettingWrite,
  context: CheckContext,
): boolean {
  const startingEvents = context.eventsByStartProfileId.get(profileId) ?? [];
  if (startingEvents.length > 0 && startingEvents.every((event) => event.undoPrevious)) return true;
  const writes = context.profileWrites.get(key) ?? [];
  return writes.some((write) => write.profileId !== profileId && write.value !== value);
}

function findBlockedNeed(
  profileId: string,
  write: SettingWrite,
  context: CheckContext,
): TriggerNeed | undefined {
  const needs = context.needsByKey.get(write.key) ?? [];
  const isBlocked = ({ setting }: TriggerNeed): boolean => setting.value === write.value;
  const ownNeed = needs.find(
    (need) => need.event.startProfileId === profileId && isBlocked(need) && blocksOwnEvent(need),
  );
  if (ownNeed) return ownNeed;

  // Cutting connections is the purpose of airplane mode, and a radio trigger waits for a switch.
  if (write.key === 'airplane') return undefined;
  const otherNeed = needs.find((need) => isBlocked(need) && need.trigger.type !== 'radio');
  return otherNeed && !isRestored(profileId, write, context) ? otherNeed : undefined;
}

export function listProfileProblems(
  profile: ProfileDraft,
  context: CheckContext,
): ProfileProblem[] {
  const settings = getEffectiveSettings(profile, context.profiles);
  const problems = listWrites(settings).flatMap((setting): ProfileProblem[] => {
    const need = findBlockedNeed(profile.id, setting, context);
    if (!need) return [];
    const { name: eventName, startProfileId } = need.event;
    const isStartProfile = startProfileId === profile.id;
    const triggerType = need.trigger.type;
    return [{ type: 'blocksTrigger', eventName, isStartProfile, setting, triggerType }];
  });
  const isInaudible = settings.ringerMode === 'ring' && settings['volumes.ring'] === 0;
  return isInaudible ? [{ type: 'inaudibleRing' }, ...problems] : problems;
}
