import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useForecast } from '@/hooks/useForecast';
import { EventsOffBanner } from '@/pages/common/EventsOffBanner';
import { TemplateList } from '@/pages/common/TemplateList';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

import { ConditionalEvents } from '../components/ConditionalEvents';
import { SetupCheck } from '../components/SetupCheck';
import { WeekForecast } from '../components/WeekForecast';

export function WeekAheadPage(): ReactElement {
  const closeScreen = useCloseScreen();
  const forecast = useForecast('week');

  function renderContent(): ReactElement {
    if (!forecast) return <LoadingState label="Working out the week" />;
    const { data } = forecast;
    if (data.events.length === 0) {
      return (
        <>
          <EmptyState
            icon="calendar"
            title="Nothing planned yet"
            description="Add an event, and see here which profile will be on at any time this week."
            action={{
              label: 'Create event',
              icon: 'add',
              onPress: () => router.push('/new-event'),
            }}
          />
          <TemplateList />
          {data.profiles.length > 0 && <SetupCheck />}
        </>
      );
    }

    return (
      <>
        {!data.appSettings.eventsEnabled && <EventsOffBanner />}
        <WeekForecast forecast={forecast} />
        <ConditionalEvents forecast={forecast} />
        <SetupCheck />
      </>
    );
  }

  return (
    <Screen title="Week ahead" onBack={closeScreen}>
      {renderContent()}
    </Screen>
  );
}
