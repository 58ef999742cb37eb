import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { indexById } from '@/domain/collections';
import { useEngineState } from '@/hooks/useEngineState';
import { ProfileTile } from '@/pages/common/ProfileTile';

import type { SpanView } from '../business/span-view';

type SpanSheetProps = { view: SpanView | null; onClose: () => void };

export function SpanSheet({ view, onClose }: SpanSheetProps): ReactElement {
  const profile = view?.profile;
  const event = useEngineState(({ data }) =>
    view?.eventId === undefined ? undefined : indexById(data.events).get(view.eventId),
  );

  function openForm(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      isOpen={view !== null}
      onClose={onClose}
      title={view?.title ?? ''}
      subtitle={view?.period}
    >
      <AppText>{view?.reason || 'No event changes the profile in this time'}</AppText>
      {(profile ?? event) && (
        <CardList>
          {profile && (
            <ListRow
              title={profile.name}
              subtitle="Edit profile"
              leading={<ProfileTile profile={profile} />}
              hasChevron
              onPress={() => openForm({ pathname: '/profile/[id]', params: { id: profile.id } })}
            />
          )}
          {event && (
            <ListRow
              title={event.name}
              subtitle="Edit event"
              leading={<IconTile icon="flash" />}
              hasChevron
              onPress={() => openForm({ pathname: '/event/[id]', params: { id: event.id } })}
            />
          )}
        </CardList>
      )}
    </Sheet>
  );
}
