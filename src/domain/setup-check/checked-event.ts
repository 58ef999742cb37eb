import type { AutomationEvent } from '../events/event';
import { getLayerSettings } from '../layers/layer-context';
import type { Profile } from '../profiles/profile';
import { getSettingKeys, type SettingKey } from '../settings/setting-values';
import type { Trigger } from '../triggers/trigger';
import type { StartProblem } from './finding';
import {
  findStartProblem,
  getEventSchedule,
  type SupportPredicate,
  needsEveryTrigger,
} from './start-problems';
import { getHourMask, getTriggerKey, type WeeklySchedule } from './weekly-schedule';

/** An event with the facts about it that several checks need. */
export type CheckedEvent = {
  event: AutomationEvent;
  startProblem: StartProblem | undefined;
  /** The triggers without which it cannot match. */
  requiredTriggers: readonly Trigger[];
  schedule: WeeklySchedule;
  /** Rules out most pairs of events before their schedules are compared. */
  hourMask: number;
  /** With `schedule`, these conditions are exactly when it matches. */
  conditionKeys: string[];
  /** The settings of its start profile. */
  settingKeys: SettingKey[];
};

function listConditionKeys(event: AutomationEvent, triggers: readonly Trigger[]): string[] {
  const sourceKeys = triggers.filter(({ type }) => type !== 'time').map(getTriggerKey);
  if (needsEveryTrigger(event, triggers) || sourceKeys.length === 0) return sourceKeys;
  // Alternatives form one condition.
  return [triggers.map(getTriggerKey).sort().join()];
}

export function createCheckedEvent(
  event: AutomationEvent,
  allTriggers: readonly Trigger[],
  profiles: readonly Profile[],
  isSupported: SupportPredicate,
): CheckedEvent {
  const triggers = allTriggers.filter(({ enabled }) => enabled);
  const schedule = getEventSchedule(event, triggers);
  return {
    event,
    startProblem: findStartProblem(event, triggers, isSupported),
    requiredTriggers: needsEveryTrigger(event, triggers) ? triggers : [],
    schedule,
    hourMask: getHourMask(schedule),
    conditionKeys: listConditionKeys(event, triggers),
    settingKeys: getSettingKeys(getLayerSettings(event.startProfileId, profiles)),
  };
}
