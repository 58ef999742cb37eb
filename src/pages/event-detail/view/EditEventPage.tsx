import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { indexById } from '@/domain/collections';
import { useEngineState } from '@/hooks/useEngineState';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { useIsWideLayout } from '@/theme';

import { EventForm } from './EventForm';

export function EditEventPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFound = useEngineState(({ data }) => indexById(data.events).has(id));
  const isWide = useIsWideLayout();
  const closeScreen = useCloseScreen();

  if (isFound) return <EventForm key={id} eventId={id} isNew={false} />;
  return (
    <Screen title="Edit event" onBack={isWide ? undefined : closeScreen}>
      <NotFoundState title="Event not found" onBack={closeScreen} />
    </Screen>
  );
}
