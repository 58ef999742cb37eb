import upperFirst from 'lodash/upperFirst';

import type { EventProblem, Finding, ProfileProblem } from '@/domain/setup-check/finding';
import type { EventFix } from '@/domain/setup-check/fixes';
import type { TriggerType } from '@/domain/triggers/trigger';
import type { PermissionId } from '@/ports/permissions';

import { formatNames } from './list-text';
import { PERMISSION_TEXTS } from './permission-text';
import { formatSettingSummary, getSettingLabel } from './setting-text';
import { formatDuration } from './time-text';
import { TRIGGER_TYPE_TEXTS } from './trigger-text';

/** `title` says what goes wrong; `message` says why, and how to fix it. */
export type FindingText = { title: string; message: string };

function getTypeLabel(type: TriggerType): string {
  return TRIGGER_TYPE_TEXTS[type].label;
}

export function formatEventProblem(problem: EventProblem, eventName: string): FindingText {
  const title = `${eventName} can never start`;
  switch (problem.type) {
    case 'noTriggers':
      return { title, message: 'None of its triggers is on. Add one, or switch one on.' };
    case 'unsupportedTrigger':
      return {
        title,
        message: `This device does not support the ${getTypeLabel(problem.triggerType)} trigger. Remove it, or use another.`,
      };
    case 'contradiction':
      return {
        title,
        message: `Its ${formatNames(problem.triggerTypes.map(getTypeLabel))} triggers ask for something impossible. Change one, or let any trigger start it.`,
      };
    case 'noTimeWindow':
      return {
        title,
        message: 'Its times never overlap. Change them, or let any trigger start it.',
      };
    case 'delayTooLong':
      return {
        title,
        message: `It waits ${formatDuration(problem.delaySec)}, but its time lasts only ${formatDuration(problem.windowSec)}. Shorten the start delay.`,
      };
    case 'noEffect':
      return { title: `${eventName} does nothing yet`, message: 'Choose a profile for it.' };
    case 'outranked':
      return {
        title: `${eventName} never wins`,
        message: `${problem.winnerName} runs whenever it does, and outranks it. Raise its priority, or change its triggers.`,
      };
    case 'profileStaysOn':
      return {
        title: `${problem.profileName} stays on after ${eventName} ends`,
        message: 'Switch on “Undo when it ends”, or choose an end profile.',
      };
    case 'blocksOwnTrigger':
      return {
        title: `${eventName} defeats its own trigger`,
        message: `${problem.profileName} turns ${formatSettingSummary(problem.setting)}, so the ${getTypeLabel(problem.triggerType)} trigger stops working. Use another trigger, or take that setting out of ${problem.profileName}.`,
      };
  }
}

export function formatProfileProblem(problem: ProfileProblem, profileName: string): FindingText {
  if (problem.type === 'inaudibleRing') {
    return {
      title: `${profileName} rings at volume 0`,
      message: 'Raise the ring volume, or choose Vibrate or Silent.',
    };
  }
  const { eventName, setting, triggerType, isStartProfile } = problem;
  const cause = `It turns ${formatSettingSummary(setting)}, so that event’s ${getTypeLabel(triggerType)} trigger stops working.`;
  const fix = isStartProfile ? '' : ', or switch it back in another profile';
  return {
    title: `${profileName} blocks ${eventName}`,
    message: `${cause} Set it to “No change”${fix}.`,
  };
}

export function formatEventFix({ field, value }: EventFix): string {
  switch (field) {
    case 'undoPrevious':
      return 'Switch on undo';
    case 'delaySec':
      return 'Remove the delay';
    case 'matchMode':
      return 'Start on any trigger';
    case 'priority':
      return `Raise to ${value}`;
  }
}

export function formatProfileFix(problem: ProfileProblem): string {
  if (problem.type === 'inaudibleRing') return 'Use Vibrate';
  return `Leave ${getSettingLabel(problem.setting.key)} alone`;
}

export function formatMissingPermission(id: PermissionId, userNames: string[]): FindingText {
  const { accessName, purpose } = PERMISSION_TEXTS[id];
  const verb = userNames.length === 1 ? 'needs' : 'need';
  return {
    title: `${upperFirst(formatNames(userNames))} ${verb} ${accessName}`,
    message: purpose,
  };
}

export function formatFinding({ subject, problem, name }: Finding): FindingText {
  return subject === 'event'
    ? formatEventProblem(problem, name)
    : formatProfileProblem(problem, name);
}
