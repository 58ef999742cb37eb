import { type ReactElement, useState } from 'react';

import { createEventDraft } from '@/domain/events/event';
import { useApp } from '@/hooks/useApp';

import { EventForm } from './EventForm';

export function NewEventPage(): ReactElement {
  const { services } = useApp();
  // The id is fixed while the form is open, so a repeated save replaces the first one.
  const [draft] = useState(() => createEventDraft(services.createId()));
  return <EventForm initialDraft={draft} isNew />;
}
