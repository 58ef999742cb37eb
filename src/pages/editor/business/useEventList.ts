import isEqual from 'lodash/isEqual';
import { useMemo } from 'react';

import { groupByKey } from '@/domain/collections';
import { filterEvents, sortEvents } from '@/domain/editor-lists';
import type { Trigger } from '@/domain/triggers/trigger';
import type { EngineState } from '@/engine/store';
import { useEngineState } from '@/hooks/useEngineState';

type EventList = {
  /** Filtered and sorted. It keeps its reference when an event only changes state. */
  ids: string[];
  hasEvents: boolean;
  enabledTriggersByEventId: ReadonlyMap<string, Trigger[]>;
};

function selectEventIds({ data: { events, profiles, appSettings } }: EngineState): string[] {
  const filteredEvents = filterEvents(events, appSettings.eventFilter);
  return sortEvents({ events: filteredEvents, profiles }, appSettings.eventSort).map(
    ({ id }) => id,
  );
}

export function useEventList(): EventList {
  const ids = useEngineState(selectEventIds, isEqual);
  const hasEvents = useEngineState(({ data }) => data.events.length > 0);
  const triggers = useEngineState(({ data }) => data.triggers);
  const enabledTriggersByEventId = useMemo(() => {
    const enabledTriggers = triggers.filter((trigger) => trigger.enabled);
    return groupByKey(enabledTriggers, (trigger) => trigger.eventId);
  }, [triggers]);
  return { ids, hasEvents, enabledTriggersByEventId };
}
