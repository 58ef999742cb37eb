import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { indexById } from '@/domain/collections';
import type { EventDraft } from '@/domain/events/event';
import { findDraftProblem } from '@/domain/setup-check/setup-check';
import { useCheckContext } from '@/hooks/useCheckContext';
import { useEngineState } from '@/hooks/useEngineState';
import { formatEventProblem } from '@/text/finding-text';

/** The setup check of an event form. */
export function EventFindings({ draft }: { draft: EventDraft }): ReactElement | null {
  const context = useCheckContext();
  const manualOrder = useEngineState(
    ({ data }) => indexById(data.events).get(draft.id)?.manualOrder ?? data.events.length,
  );
  const problem = findDraftProblem(draft, manualOrder, context);
  if (!problem) return null;
  return <Banner {...formatEventProblem(problem, draft.name.trim() || 'This event')} />;
}
