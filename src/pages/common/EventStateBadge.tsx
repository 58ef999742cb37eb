import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { type AutomationEvent, type EventState, getDeadlineMs } from '@/domain/events/event';
import { SECOND_MS } from '@/domain/timestamps';
import { useNow } from '@/hooks/useNow';
import { EVENT_STATE_LABELS, formatCountdown } from '@/text/event-state-text';
import type { Tint } from '@/theme';

const APPEARANCES: Record<EventState, { tone: Tint; icon?: IconName }> = {
  stopped: { tone: 'neutral' },
  waiting: { tone: 'neutral' },
  delaying: { tone: 'info', icon: 'hourglass' },
  running: { tone: 'accent', icon: 'play' },
  paused: { tone: 'warning', icon: 'pause' },
};

type CountdownBadgeProps = { state: EventState; deadlineMs: number };

/** A component of its own, so that only events with a deadline subscribe to the clock. */
function CountdownBadge({ state, deadlineMs }: CountdownBadgeProps): ReactElement {
  const countdown = formatCountdown(deadlineMs - useNow(SECOND_MS));
  const suffix = state === 'delaying' ? ` ${countdown}` : `, ends in ${countdown}`;
  return <Badge label={EVENT_STATE_LABELS[state] + suffix} {...APPEARANCES[state]} />;
}

export function EventStateBadge({ event }: { event: AutomationEvent }): ReactElement {
  const deadlineMs = getDeadlineMs(event);
  if (deadlineMs !== null) return <CountdownBadge state={event.state} deadlineMs={deadlineMs} />;
  return <Badge label={EVENT_STATE_LABELS[event.state]} {...APPEARANCES[event.state]} />;
}
