import type { Condition } from '@/domain/forecast/conditions';
import type { ProfileSpan } from '@/domain/forecast/forecast';
import type { Interval } from '@/domain/triggers/intervals';
import type { Locale } from '@/ports/locale';

import { formatActivationCause } from './history-text';
import { formatNames } from './list-text';
import { formatTime } from './time-text';
import { formatTriggerCondition, type TriggerTextContext } from './trigger-text';

/** "connected to Office and car dock connected". */
export function formatConditionTriggers(
  { triggers, matchMode }: Condition,
  context: TriggerTextContext,
): string {
  const conditions = triggers.map((trigger) => formatTriggerCondition(trigger, context));
  return formatNames(conditions, matchMode === 'all' ? 'and' : 'or');
}

/** "If connected to Office". */
export function formatCondition(condition: Condition, context: TriggerTextContext): string {
  return `If ${formatConditionTriggers(condition, context)}`;
}

/** Why the span begins: "Bedtime starts", or "Office hours started" when that was by `nowMs`. */
function formatSpanCause(span: ProfileSpan, nowMs: number): string | undefined {
  const { activation, leadingEvent, outrankedEvent, startMs } = span;
  if (!activation) return leadingEvent && `${leadingEvent.name} is running`;
  if (startMs <= nowMs) return formatActivationCause(activation);
  if (leadingEvent && outrankedEvent) return `${leadingEvent.name} outranks ${outrankedEvent.name}`;
  if (activation.cause === 'timerEnded') return 'The timer ends';
  return `${activation.eventName} ${activation.cause === 'eventStarted' ? 'starts' : 'ends'}`;
}

/** The cause, and on a second line the condition. */
export function formatSpanReason(
  span: ProfileSpan,
  day: Interval,
  nowMs: number,
  context: TriggerTextContext,
): string {
  const isCarriedOver = span.startMs < day.startMs && day.startMs > nowMs;
  const parts = [
    isCarriedOver ? 'From the day before' : formatSpanCause(span, nowMs),
    span.condition && formatCondition(span.condition, context),
  ];
  return parts.filter(Boolean).join('\n');
}

/** The part of `span` within `day`: "09:00 to 17:00", "until 07:00", "from 22:30" or "all day". */
export function formatSpanRange(span: Interval, day: Interval, locale: Locale): string {
  const start = span.startMs > day.startMs && formatTime(span.startMs, locale);
  const end = span.endMs < day.endMs && formatTime(span.endMs, locale);
  if (start && end) return `${start} to ${end}`;
  if (start) return `from ${start}`;
  return end ? `until ${end}` : 'all day';
}

/** A label of the chart's axis: "06", or "6 am" on a 12-hour clock. */
export function formatAxisHour(hour: number, { uses24HourClock }: Locale): string {
  if (uses24HourClock) return String(hour).padStart(2, '0');
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'am' : 'pm'}`;
}
