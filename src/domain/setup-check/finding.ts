import type { SettingWrite } from '../settings/setting-values';
import type { TriggerType } from '../triggers/trigger';

/** A reason for which an event can never start. */
export type StartProblem =
  | { type: 'noTriggers' }
  | { type: 'unsupportedTrigger'; triggerType: TriggerType }
  | { type: 'contradiction'; triggerTypes: TriggerType[] }
  | { type: 'noTimeWindow' }
  | { type: 'delayTooLong'; delaySec: number; windowSec: number };

/** A profile's setting that keeps an event's trigger from matching. */
type BlockedTrigger = { setting: SettingWrite; triggerType: TriggerType };

export type EventProblem =
  | StartProblem
  | { type: 'noEffect' }
  | { type: 'outranked'; winnerName: string; winnerPriority: number }
  | { type: 'profileStaysOn'; profileName: string }
  | ({ type: 'blocksOwnTrigger'; profileName: string } & BlockedTrigger);

export type ProfileProblem =
  | { type: 'inaudibleRing' }
  | ({ type: 'blocksTrigger'; eventName: string; isStartProfile: boolean } & BlockedTrigger);

/** A problem with the event or the profile in whose form it is fixed. */
export type Finding = { id: string; name: string } & (
  { subject: 'event'; problem: EventProblem } | { subject: 'profile'; problem: ProfileProblem }
);
