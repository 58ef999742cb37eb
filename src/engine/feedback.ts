import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import type { Activation } from '@/domain/activation-log';
import type { AppData } from '@/domain/app-data';
import { findLeadingEvent, getActiveProfile } from '@/domain/automation-status';
import type { AutomationEvent } from '@/domain/events/event';
import { MAX_STARTS_PER_MINUTE } from '@/domain/events/loop-guard';
import type { Notifications, UserAction, UserActionNotification } from '@/ports/notifications';
import { formatCount } from '@/text/list-text';
import { formatSettingInstruction } from '@/text/setting-text';

import { runPortCall } from './call-port';

/** What one command did. */
export type CommandOutcome = {
  previous: AppData;
  next: AppData;
  activations: readonly Activation[];
  startedEvents: readonly AutomationEvent[];
};

function getToastText({ previous, next, activations }: CommandOutcome): string | null {
  const activeProfile = getActiveProfile(next);
  if (!next.appSettings.toast || !activeProfile) return null;

  const choice = activations.find(({ cause }) => cause === 'chosen' || cause === 'timerStarted');
  const overridingEvent = choice && !choice.isActive ? findLeadingEvent(next) : undefined;
  if (overridingEvent) return `${overridingEvent.name} keeps ${activeProfile.name} on`;

  const isSwitched = activeProfile.id !== previous.appSettings.activeProfileId;
  return choice || (isSwitched && activations.length > 0) ? `${activeProfile.name} is on` : null;
}

function listUserActions({ runtime }: AppData): UserAction[] {
  return runtime.skippedSettings
    .filter(({ reason }) => reason === 'requiresUserAction')
    .map(({ key, value }) => ({ key, value, label: formatSettingInstruction({ key, value }) }));
}

function createUserActionNotification(actions: UserAction[]): UserActionNotification | null {
  const [firstAction] = actions;
  if (!firstAction) return null;
  if (actions.length === 1) {
    const body = 'Android needs you to confirm this change. Tap to do it now.';
    return { title: firstAction.label, body, actions };
  }
  return {
    title: `${formatCount(actions.length, 'setting')} need a tap from you`,
    body: actions.map(({ label }) => label).join(' · '),
    actions,
  };
}

/** Gives the one-time feedback for a command: toast, start sounds, prompts and alerts. */
export async function sendFeedback(
  notifications: Notifications,
  outcome: CommandOutcome,
): Promise<void> {
  const { previous, next, startedEvents } = outcome;
  const calls: Promise<boolean>[] = [];

  const toastText = getToastText(outcome);
  if (toastText) calls.push(runPortCall('showToast', () => notifications.showToast(toastText)));

  for (const uri of uniq(startedEvents.flatMap(({ soundUri }) => soundUri ?? []))) {
    calls.push(runPortCall('playSound', () => notifications.playSound(uri)));
  }

  const actions = listUserActions(next);
  if (!isEqual(actions, listUserActions(previous))) {
    const notification = createUserActionNotification(actions);
    calls.push(runPortCall('setUserActions', () => notifications.setUserActions(notification)));
  }

  for (const notice of next.notices) {
    if (notice.type !== 'loopStopped' || previous.notices.includes(notice)) continue;
    const title = `${notice.eventName} was stopped`;
    const body = `It started ${MAX_STARTS_PER_MINUTE} times in a minute, because its profile switches something that its trigger watches.`;
    calls.push(runPortCall('showAlert', () => notifications.showAlert(title, body)));
  }
  await Promise.all(calls);
}
