import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { indexById } from '@/domain/collections';
import type { EventDraft } from '@/domain/events/event';
import { type EventFix, findEventFix } from '@/domain/setup-check/fixes';
import { findDraftProblem } from '@/domain/setup-check/setup-check';
import { useCheckContext } from '@/hooks/useCheckContext';
import { useEngineState } from '@/hooks/useEngineState';
import { formatEventFix, formatEventProblem } from '@/text/finding-text';

type EventFindingsProps = { draft: EventDraft; onFix: (fix: EventFix) => void };

/** The setup check of an event form. */
export function EventFindings({ draft, onFix }: EventFindingsProps): ReactElement | null {
  const context = useCheckContext();
  const manualOrder = useEngineState(
    ({ data }) => indexById(data.events).get(draft.id)?.manualOrder ?? data.events.length,
  );
  const problem = findDraftProblem(draft, manualOrder, context);
  if (!problem) return null;

  const fix = findEventFix(problem, draft);
  return (
    <Banner
      {...formatEventProblem(problem, draft.name.trim() || 'This event')}
      actions={fix && [{ label: formatEventFix(fix), onPress: () => onFix(fix) }]}
    />
  );
}
