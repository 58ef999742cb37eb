import type { ReactElement } from 'react';

import { filterProfiles } from '@/domain/editor-lists';
import { useApp } from '@/hooks/useApp';
import { useCatalog } from '@/hooks/useCatalog';
import { useEngineState } from '@/hooks/useEngineState';
import { ActiveProfileCard } from '@/pages/common/ActiveProfileCard';
import { ProfileMenu } from '@/pages/common/ProfileMenu';
import { FILTER_LABELS } from '@/text/editor-text';

import { useItemMenu } from '../business/useItemMenu';
import { useItemRoutes } from '../business/useItemRoutes';
import { usePreference } from '../business/usePreference';
import { FilteredEmptyState } from './FilteredEmptyState';
import { FirstEventHint } from './FirstEventHint';
import { FirstItemState } from './FirstItemState';
import { ItemList } from './ItemList';
import { ListHeader } from './ListHeader';
import { ListScreen } from './ListScreen';
import { ProfileRow } from './ProfileRow';

export function ProfileList(): ReactElement {
  const { engine } = useApp();
  const [filter, setFilter] = usePreference('profileFilter');
  const profiles = useEngineState(({ data }) => data.profiles);
  const apps = useCatalog(
    'apps',
    profiles.some(({ settings }) => settings.launchAppId !== undefined),
  );
  const { selectedId, openItem, openNewItem, closeItem } = useItemRoutes('profile');
  const { itemId, isOpen, openMenu, closeMenu } = useItemMenu();

  const ids = filterProfiles(profiles, filter).map(({ id }) => id);
  const hasProfiles = profiles.length > 0;
  const subtitle = FILTER_LABELS[filter] + (hasProfiles ? ` · ${ids.length}` : '');
  const emptyState =
    hasProfiles && filter !== 'all' ? (
      <FilteredEmptyState filter={filter} onShowAll={() => setFilter('all')} />
    ) : (
      <FirstItemState type="profile" onCreate={openNewItem} />
    );

  return (
    <ListScreen type="profile" subtitle={subtitle} onCreate={openNewItem}>
      <ItemList
        ids={ids}
        moveCommand={(id, targetId) => engine.moveProfile(id, targetId)}
        header={<ListHeader>{hasProfiles && <ActiveProfileCard />}</ListHeader>}
        footer={<FirstEventHint />}
        emptyState={emptyState}
        renderRow={(id, position) => (
          <ProfileRow
            id={id}
            position={position}
            apps={apps}
            isSelected={id === selectedId}
            onOpen={openItem}
            onOpenMenu={openMenu}
          />
        )}
      />
      <ProfileMenu
        profileId={itemId}
        isOpen={isOpen}
        onClose={closeMenu}
        onDeleted={() => closeItem(itemId)}
      />
    </ListScreen>
  );
}
