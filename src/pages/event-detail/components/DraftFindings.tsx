import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { EventDraft } from '@/domain/events/event';
import { EventFindings } from '@/pages/common/EventFindings';

import type { EventControl } from '../business/useEventForm';

/** A component of its own, because it renders again on a change to any field. */
export function DraftFindings({ control }: { control: EventControl }): ReactElement {
  const draft = useWatch({ control, compute: (values: EventDraft) => values });
  return <EventFindings draft={draft} />;
}
