import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { indexById } from '@/domain/collections';
import { listConditionalEvents } from '@/domain/forecast/conditions';
import type { Forecast } from '@/hooks/useForecast';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useTriggerTextContext } from '@/hooks/useTriggerTextContext';
import { ProfileTile } from '@/pages/common/ProfileTile';
import { formatCondition } from '@/text/forecast-text';

import { ShowMoreButton } from './ShowMoreButton';

const PAGE_SIZE = 10;

export function ConditionalEvents({ forecast }: { forecast: Forecast }): ReactElement | null {
  const { data, sources, fromMs } = forecast;
  const textContext = useTriggerTextContext();
  const conditionalEvents = listConditionalEvents(data, sources, fromMs);
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(conditionalEvents, PAGE_SIZE);
  if (conditionalEvents.length === 0) return null;

  return (
    <>
      <SectionLabel>Could also start</SectionLabel>
      <CardList>
        {visibleItems.map(({ event: { id, name, startProfileId }, condition }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatCondition(condition, textContext)}
            leading={<ProfileTile profile={indexById(data.profiles).get(startProfileId ?? '')} />}
            hasChevron
            onPress={() => router.push({ pathname: '/event/[id]', params: { id } })}
          />
        ))}
      </CardList>
      <ShowMoreButton hiddenCount={hiddenCount} onPress={showNextPage} />
    </>
  );
}
