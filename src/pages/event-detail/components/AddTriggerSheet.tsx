import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PickerRow } from '@/components/PickerRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { TRIGGER_TYPES, type TriggerType } from '@/domain/triggers/trigger';
import { useAccess } from '@/hooks/useAccess';
import { getAccessProblem } from '@/pages/trigger-detail';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';

import { FrequentTypeGrid } from './FrequentTypeGrid';

const TYPE_OPTIONS = TRIGGER_TYPES.map((value) => ({
  value,
  label: TRIGGER_TYPE_TEXTS[value].label,
}));

type AddTriggerSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  onChoose: (type: TriggerType) => void;
};

export function AddTriggerSheet({ isOpen, onClose, onChoose }: AddTriggerSheetProps): ReactElement {
  const [selectedType, setSelectedType] = useState<TriggerType>('time');
  const { label, description, icon } = TRIGGER_TYPE_TEXTS[selectedType];
  const problem = getAccessProblem(useAccess().getTriggerAccess(selectedType));

  function chooseType(type: TriggerType): void {
    onClose();
    onChoose(type);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add trigger"
      subtitle="What should start this event?"
    >
      <FrequentTypeGrid onChoose={chooseType} />
      <SectionLabel>{`All ${TRIGGER_TYPES.length} types`}</SectionLabel>
      <CardList>
        <PickerRow
          label="Trigger type"
          description={problem ?? undefined}
          descriptionTone="warning"
          options={TYPE_OPTIONS}
          value={selectedType}
          valueTone="accent"
          onChange={setSelectedType}
        />
        <ListRow
          leading={<IconTile icon={icon} size="md" />}
          title={label}
          subtitle={description}
        />
      </CardList>
      <Button label="Continue" onPress={() => chooseType(selectedType)} />
    </Sheet>
  );
}
