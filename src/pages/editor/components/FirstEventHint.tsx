import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useEngineState } from '@/hooks/useEngineState';

import { usePreference } from '../business/usePreference';

/** Links to the event list until an event exists, since only the navigation panel leads there. */
export function FirstEventHint(): ReactElement | null {
  const [, setView] = usePreference('editorView');
  const hasEvents = useEngineState(({ data }) => data.events.length > 0);
  if (hasEvents) return null;
  return (
    <CardList>
      <ListRow
        title="Make it automatic"
        subtitle="An event turns a profile on for you"
        leading={<IconTile icon="flash" size="md" tone="accent" />}
        hasChevron
        onPress={() => setView('events')}
      />
    </CardList>
  );
}
