import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useApp } from '@/hooks/useApp';
import { useForecast } from '@/hooks/useForecast';
import { reportEditResult } from '@/pages/common/reportEditResult';
import { TemplateList } from '@/pages/common/TemplateList';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

import { ConditionalEvents } from '../components/ConditionalEvents';
import { SetupCheck } from '../components/SetupCheck';
import { WeekForecast } from '../components/WeekForecast';

export function WeekAheadPage(): ReactElement {
  const { engine } = useApp();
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
          {data.profiles.length > 0 && <SetupCheck data={data} />}
        </>
      );
    }

    const enableEvents = (): void => void engine.setEventsEnabled(true).then(reportEditResult);
    return (
      <>
        {!data.appSettings.eventsEnabled && (
          <Banner
            tone="info"
            title="Events are off"
            message="No event will switch the profile this week."
            actions={[{ label: 'Turn on', onPress: enableEvents }]}
          />
        )}
        <WeekForecast forecast={forecast} />
        <ConditionalEvents forecast={forecast} />
        <SetupCheck data={data} />
      </>
    );
  }

  return (
    <Screen title="Week ahead" onBack={closeScreen}>
      {renderContent()}
    </Screen>
  );
}
