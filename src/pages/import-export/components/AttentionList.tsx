import type { ReactElement } from 'react';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProfileIcon } from '@/components/ProfileIcon';
import { SectionLabel } from '@/components/SectionLabel';
import { indexById } from '@/domain/collections';
import { useEngineState } from '@/hooks/useEngineState';
import { usePagedItems } from '@/hooks/usePagedItems';

import type { AttentionItem } from '../business/attention-items';

const PAGE_SIZE = 20;

function openItem({ kind, id }: AttentionItem): void {
  router.push({ pathname: kind === 'profile' ? '/profile/[id]' : '/event/[id]', params: { id } });
}

export function AttentionList({ items }: { items: readonly AttentionItem[] }): ReactElement {
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(items, PAGE_SIZE);
  const profiles = useEngineState(({ data }) => data.profiles);

  function renderIcon({ kind, id }: AttentionItem): ReactElement {
    const profile = kind === 'profile' ? indexById(profiles).get(id) : undefined;
    if (!profile) return <IconTile icon="flash" />;
    return <ProfileIcon icon={profile.icon} color={profile.color} size="sm" />;
  }

  return (
    <>
      <SectionLabel>Needs attention on this phone</SectionLabel>
      <CardList>
        {visibleItems.map((item) => (
          <ListRow
            key={`${item.kind} ${item.id}`}
            leading={renderIcon(item)}
            title={item.name}
            subtitle={item.problems.join('\n')}
            subtitleTone="warning"
            accessibilityLabel={[`${item.name} ${item.kind}`, ...item.problems].join(', ')}
            hasChevron
            onPress={() => openItem(item)}
          />
        ))}
        {hiddenCount > 0 && <Button label="Show more" variant="text" onPress={showNextPage} />}
      </CardList>
    </>
  );
}
