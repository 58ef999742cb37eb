import type { ReactElement } from 'react';

import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { useTriggerTextContext } from '@/hooks/useTriggerTextContext';
import { EventMenu } from '@/pages/common/EventMenu';
import { EventsOffBanner } from '@/pages/common/EventsOffBanner';
import { formatEventListSubtitle } from '@/text/editor-text';

import { useEventList } from '../business/useEventList';
import { useItemMenu } from '../business/useItemMenu';
import { useItemRoutes } from '../business/useItemRoutes';
import { usePreference } from '../business/usePreference';
import { EventRow } from './EventRow';
import { FilteredEmptyState } from './FilteredEmptyState';
import { FirstItemState } from './FirstItemState';
import { ItemList } from './ItemList';
import { ListHeader } from './ListHeader';
import { ListScreen } from './ListScreen';

export function EventList(): ReactElement {
  const { engine } = useApp();
  const [filter, setFilter] = usePreference('eventFilter');
  const [sort] = usePreference('eventSort');
  const eventsEnabled = useEngineState(({ data }) => data.appSettings.eventsEnabled);
  const { ids, hasEvents, enabledTriggersByEventId } = useEventList();
  const textContext = useTriggerTextContext();
  const { selectedId, openItem, openNewItem, closeItem } = useItemRoutes('event');
  const { itemId, isOpen, openMenu, closeMenu } = useItemMenu();

  const emptyState =
    hasEvents && filter !== 'all' ? (
      <FilteredEmptyState filter={filter} onShowAll={() => setFilter('all')} />
    ) : (
      <FirstItemState type="event" onCreate={openNewItem} />
    );

  return (
    <ListScreen
      type="event"
      subtitle={formatEventListSubtitle(filter, sort)}
      onCreate={openNewItem}
    >
      <ItemList
        ids={ids}
        moveCommand={
          sort === 'manual' ? (id, targetId) => engine.moveEvent(id, targetId) : undefined
        }
        header={<ListHeader>{!eventsEnabled && <EventsOffBanner />}</ListHeader>}
        emptyState={emptyState}
        renderRow={(id, position) => (
          <EventRow
            id={id}
            position={position}
            triggers={enabledTriggersByEventId.get(id)}
            textContext={textContext}
            isSelected={id === selectedId}
            onOpen={openItem}
            onOpenMenu={openMenu}
          />
        )}
      />
      <EventMenu
        eventId={itemId}
        isOpen={isOpen}
        onClose={closeMenu}
        onDeleted={() => closeItem(itemId)}
      />
    </ListScreen>
  );
}
