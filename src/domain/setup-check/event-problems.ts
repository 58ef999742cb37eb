import { indexById } from '../collections';
import { getLayerSettings } from '../layers/layer-context';
import { type CheckContext, listTriggerNeeds, type TriggerNeed } from './check-context';
import type { CheckedEvent } from './checked-event';
import type { EventProblem } from './finding';
import { findDominatingEvent } from './outranking';

/** Without undo, "when Wi-Fi is on, switch it off" is a deliberate rule and does not loop. */
export function blocksOwnEvent({ event, trigger }: TriggerNeed): boolean {
  return trigger.type !== 'radio' || event.undoPrevious;
}

/** False when another event later overwrites one of the same settings and does not undo that. */
function leavesProfileOn({ event, settingKeys }: CheckedEvent, context: CheckContext): boolean {
  if (event.undoPrevious || event.endProfileId !== null || settingKeys.length === 0) return false;
  return !settingKeys.some((key) =>
    context.lastingWriters
      .get(key)
      ?.some(
        ({ eventId, profileId }) => eventId !== event.id && profileId !== event.startProfileId,
      ),
  );
}

/** The most fundamental problem; fixing it often changes the others. */
export function findEventProblem(
  checked: CheckedEvent,
  context: CheckContext,
): EventProblem | undefined {
  const { event, startProblem } = checked;
  if (startProblem) return startProblem;
  const profile = event.startProfileId && indexById(context.profiles).get(event.startProfileId);
  if (!profile) return event.endProfileId || event.soundUri ? undefined : { type: 'noEffect' };

  const winner = findDominatingEvent(checked, context.competitorIndex);
  if (winner) {
    const { name: winnerName, priority: winnerPriority } = winner.event;
    return { type: 'outranked', winnerName, winnerPriority };
  }

  const settings = getLayerSettings(profile.id, context.profiles);
  const need = listTriggerNeeds(checked).find(
    ({ setting }) => settings[setting.key] === setting.value,
  );
  if (need) {
    const blocked = { setting: need.setting, triggerType: need.trigger.type };
    return blocksOwnEvent(need)
      ? { type: 'blocksOwnTrigger', profileName: profile.name, ...blocked }
      : undefined;
  }
  return leavesProfileOn(checked, context)
    ? { type: 'profileStaysOn', profileName: profile.name }
    : undefined;
}
