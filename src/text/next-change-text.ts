import type { AppData } from '@/domain/app-data';
import { indexById } from '@/domain/collections';
import type { ProfileSpan } from '@/domain/forecast/forecast';
import { findNextChange } from '@/domain/forecast/timeline';

import { formatConditionTriggers } from './forecast-text';
import { formatMoment } from './time-text';
import type { TriggerTextContext } from './trigger-text';

/** "Next: Work at 09:00, if connected to Office". */
function formatNextChange(
  { profileId, startMs, activation, condition }: ProfileSpan,
  { profiles }: AppData,
  nowMs: number,
  context: TriggerTextContext,
): string {
  const moment = formatMoment(startMs, nowMs, context.locale);
  const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
  if (!profile) return `Next: ${activation?.eventName ?? 'the timer'} ends ${moment}`;
  const conditionText = condition ? `, if ${formatConditionTriggers(condition, context)}` : '';
  return `Next: ${profile.name} ${moment}${conditionText}`;
}

/** The next change in `spans`, after a line for the condition that the first span assumes. */
export function formatOutlook(
  spans: readonly ProfileSpan[],
  data: AppData,
  nowMs: number,
  context: TriggerTextContext,
): string {
  const condition = spans[0]?.condition;
  const nextChange = findNextChange(spans);
  const lines = [
    condition && `On while ${formatConditionTriggers(condition, context)}`,
    nextChange && formatNextChange(nextChange, data, nowMs, context),
  ];
  const idleText = data.appSettings.eventsEnabled
    ? 'No change scheduled this week'
    : 'Events are off';
  return lines.filter(Boolean).join('\n') || idleText;
}
