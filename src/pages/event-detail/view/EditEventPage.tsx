import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { indexById } from '@/domain/collections';
import { toEventDraft } from '@/domain/events/event-edits';
import { useEngineState } from '@/hooks/useEngineState';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { useIsWideLayout } from '@/theme';

import { EventForm } from './EventForm';

export function EditEventPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useEngineState(({ data }) => indexById(data.events).get(id));
  const triggers = useEngineState(({ data }) => data.triggers);
  const isWide = useIsWideLayout();
  const closeScreen = useCloseScreen();

  if (event) {
    return <EventForm key={id} initialDraft={toEventDraft(event, triggers)} isNew={false} />;
  }
  return (
    <Screen title="Edit event" onBack={isWide ? undefined : closeScreen}>
      <NotFoundState title="Event not found" onBack={closeScreen} />
    </Screen>
  );
}
