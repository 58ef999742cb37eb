import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useState } from 'react';

import { CardList } from '@/components/CardList';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { TemplateList } from '@/pages/common/TemplateList';

import type { ItemType } from '../business/useItemRoutes';

const TEXTS: Record<ItemType, { title: string; blankDescription: string }> = {
  profile: { title: 'Profiles', blankDescription: 'Choose each setting yourself' },
  event: { title: 'Events', blankDescription: 'Choose the triggers and the profile yourself' },
};

type ListScreenProps = {
  type: ItemType;
  subtitle: string;
  onCreate: () => void;
  children: ReactNode;
};

/** The header and the add flow that both lists share. */
export function ListScreen({ type, subtitle, onCreate, children }: ListScreenProps): ReactElement {
  const navigation = useNavigation();
  const [isAddOpen, setIsAddOpen] = useState(false);
  const closeAddSheet = (): void => setIsAddOpen(false);

  function createBlankItem(): void {
    closeAddSheet();
    onCreate();
  }

  return (
    <Screen
      title={TEXTS[type].title}
      titleVariant="title"
      subtitle={subtitle}
      isScrollable={false}
      leading={
        <IconButton
          icon="options-outline"
          label="Open navigation panel"
          variant="outlined"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
      actions={
        <IconButton
          icon="add"
          label={`Add ${type}`}
          variant="accent"
          onPress={() => setIsAddOpen(true)}
        />
      }
    >
      {children}
      <Sheet isOpen={isAddOpen} onClose={closeAddSheet} title={`Add ${type}`}>
        <CardList>
          <ListRow
            title={`Blank ${type}`}
            subtitle={TEXTS[type].blankDescription}
            leading={<IconTile icon="add" />}
            hasChevron
            onPress={createBlankItem}
          />
        </CardList>
        <TemplateList onPick={closeAddSheet} />
      </Sheet>
    </Screen>
  );
}
