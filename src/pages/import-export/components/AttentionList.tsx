import type { ReactElement } from 'react';
import { router } from 'expo-router';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { CardSection } from '@/components/CardSection';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';

import type { AttentionItem } from '../business/attention-items';

const MAX_ROW_COUNT = 30;

function openItem({ kind, id }: AttentionItem): void {
  router.push({ pathname: kind === 'profile' ? '/profile/[id]' : '/event/[id]', params: { id } });
}

export function AttentionList({ items }: { items: readonly AttentionItem[] }): ReactElement {
  const hiddenCount = items.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionLabel>Needs attention on this phone</SectionLabel>
      <CardList>
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <ListRow
            key={`${item.kind} ${item.id}`}
            leading={<IconTile icon={item.kind === 'profile' ? 'options' : 'flash'} />}
            title={item.name}
            subtitle={item.problems.join('\n')}
            subtitleTone="warning"
            accessibilityLabel={[`${item.name} ${item.kind}`, ...item.problems].join(', ')}
            hasChevron
            onPress={() => openItem(item)}
          />
        ))}
        {hiddenCount > 0 && (
          <CardSection>
            <AppText tone="secondary">{`${hiddenCount} more will show as you fix these.`}</AppText>
          </CardSection>
        )}
      </CardList>
    </>
  );
}
