import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { indexById } from '@/domain/collections';
import type { TriggerPreview } from '@/domain/evaluation/trigger-preview';
import type { Trigger } from '@/domain/triggers/trigger';
import { useTriggerTextContext } from '@/hooks/useTriggerTextContext';
import { TriggerDetailPage } from '@/pages/trigger-detail';
import { formatTrigger } from '@/text/trigger-text';

import type { EventControl } from '../business/useEventForm';
import { useTriggerList } from '../business/useTriggerList';
import { AddTriggerSheet } from './AddTriggerSheet';
import { TriggerRow } from './TriggerRow';

type TriggerListProps = { control: EventControl; eventId: string; previews: TriggerPreview[] };

export function TriggerList({ control, eventId, previews }: TriggerListProps): ReactElement {
  const list = useTriggerList(control, eventId);
  const { triggers, openTrigger } = list;
  const textContext = useTriggerTextContext();
  const [isAddOpen, setIsAddOpen] = useState(false);
  const [menuTrigger, setMenuTrigger] = useState<Trigger | null>(null);

  return (
    <>
      <CardList>
        {triggers.map((trigger) => (
          <TriggerRow
            key={trigger.id}
            trigger={trigger}
            preview={previews.find((preview) => preview.trigger.id === trigger.id)}
            textContext={textContext}
            onPress={() => list.setOpenTrigger(trigger)}
            onLongPress={() => setMenuTrigger(trigger)}
            onToggle={(enabled) => list.putTrigger({ ...trigger, enabled })}
            onGrant={() => void list.requestAccess(trigger.type)}
          />
        ))}
        <Button label="Add trigger" icon="add" variant="text" onPress={() => setIsAddOpen(true)} />
      </CardList>
      <AddTriggerSheet
        isOpen={isAddOpen}
        onClose={() => setIsAddOpen(false)}
        onChoose={(type) => void list.openNewTrigger(type)}
      />
      <ActionSheet
        isOpen={menuTrigger !== null}
        onClose={() => setMenuTrigger(null)}
        title={menuTrigger ? formatTrigger(menuTrigger, textContext) : ''}
        actions={[
          { icon: 'create', label: 'Edit', onPress: () => list.setOpenTrigger(menuTrigger) },
          {
            icon: 'trash',
            label: 'Remove trigger',
            isDestructive: true,
            onPress: () => menuTrigger && list.removeTrigger(menuTrigger.id),
          },
        ]}
      />
      {openTrigger && (
        <TriggerDetailPage
          key={openTrigger.id}
          initialTrigger={openTrigger}
          onDone={list.putTrigger}
          onClosed={() => list.setOpenTrigger(null)}
          onRemove={
            indexById(triggers).has(openTrigger.id)
              ? () => list.removeTrigger(openTrigger.id)
              : undefined
          }
        />
      )}
      {list.permissionDialog}
    </>
  );
}
