import { indexById } from '@/domain/collections';
import type { ProfileSpan } from '@/domain/forecast/forecast';
import type { TimelineDay } from '@/domain/forecast/timeline';
import type { Profile } from '@/domain/profiles/profile';
import { formatSpanRange, formatSpanReason } from '@/text/forecast-text';
import { NO_ACTIVE_PROFILE } from '@/text/status-text';
import { formatDay } from '@/text/time-text';
import type { TriggerTextContext } from '@/text/trigger-text';

/** What the chart, the list and the sheet show of a span on one day. */
export type SpanView = {
  profile: Profile | undefined;
  title: string;
  /** "Tomorrow, 09:00 to 17:00". */
  period: string;
  reason: string;
  accessibilityLabel: string;
  /** The event that causes the span. */
  eventId: string | undefined;
};

export type SpanViewContext = {
  profiles: readonly Profile[];
  nowMs: number;
  textContext: TriggerTextContext;
};

export function createSpanView(
  span: ProfileSpan,
  day: TimelineDay,
  { profiles, nowMs, textContext }: SpanViewContext,
): SpanView {
  const { profileId, activation, leadingEvent } = span;
  const { locale } = textContext;
  const profile = profileId === null ? undefined : indexById(profiles).get(profileId);
  const isUnlogged = span.endMs <= nowMs && !activation;
  const title =
    profile?.name ?? activation?.profileName ?? (isUnlogged ? 'Not in history' : NO_ACTIVE_PROFILE);
  const period = `${formatDay(day.startMs, nowMs, locale)}, ${formatSpanRange(span, day, locale)}`;
  const reason = isUnlogged
    ? 'Attune has no record of this time'
    : formatSpanReason(span, day, nowMs, textContext);
  return {
    profile,
    title,
    period,
    reason,
    accessibilityLabel: [title, period, ...reason.split('\n')].filter(Boolean).join(', '),
    eventId: leadingEvent?.id ?? activation?.eventId ?? undefined,
  };
}
