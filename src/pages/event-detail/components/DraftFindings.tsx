import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { EventDraft } from '@/domain/events/event';
import { EventFindings } from '@/pages/common/EventFindings';

type DraftFindingsProps = Pick<UseFormReturn<EventDraft>, 'control' | 'setValue'>;

/** Watches the form here, so that a keystroke does not render the whole screen. */
export function DraftFindings({ control, setValue }: DraftFindingsProps): ReactElement {
  const draft = useWatch({ control, compute: (values: EventDraft) => values });
  return (
    <EventFindings
      draft={draft}
      onFix={({ field, value }) => setValue(field, value, { shouldDirty: true })}
    />
  );
}
