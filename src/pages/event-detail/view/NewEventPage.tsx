import { type ReactElement, useState } from 'react';

import { useApp } from '@/hooks/useApp';

import { EventForm } from './EventForm';

export function NewEventPage(): ReactElement {
  // Every save of this form uses one id, so repeating it creates one event.
  const [eventId] = useState(useApp().services.createId);
  return <EventForm eventId={eventId} isNew />;
}
