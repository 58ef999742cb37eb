import isEmpty from 'lodash/isEmpty';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { FormScreen } from '@/components/FormScreen';
import { ToggleRow } from '@/components/ToggleRow';
import type { Trigger } from '@/domain/triggers/trigger';
import { DiscardDialog } from '@/pages/common/DiscardDialog';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';

import { useTriggerForm } from '../business/useTriggerForm';
import { FormModal } from '../components/FormModal';
import { TriggerParamsFields } from '../components/TriggerParamsFields';
import { TriggerSummaryCard } from '../components/TriggerSummaryCard';

type TriggerDetailPageProps = {
  initialTrigger: Trigger;
  onDone: (trigger: Trigger) => void;
  onCancel: () => void;
  /** Absent for a trigger that the event does not have yet. */
  onRemove?: () => void;
};

/** A modal rather than a route, because it edits part of an event's unsaved draft. */
export function TriggerDetailPage({
  initialTrigger,
  onDone,
  onCancel,
  onRemove,
}: TriggerDetailPageProps): ReactElement {
  const { trigger, setTrigger, isDirty, isValid, errors, submitForm } = useTriggerForm(
    initialTrigger,
    onDone,
  );
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const title = `${TRIGGER_TYPE_TEXTS[trigger.type].label} trigger`;

  function requestClose(): void {
    if (isDirty) setIsDiscardOpen(true);
    else onCancel();
  }

  return (
    <FormModal title={title} onClose={requestClose}>
      <FormScreen
        title={title}
        saveLabel="Done"
        error={isEmpty(errors) ? undefined : 'Check the marked fields'}
        onBack={requestClose}
        onSave={submitForm}
      >
        <TriggerSummaryCard trigger={trigger} isValid={isValid} />
        <TriggerParamsFields trigger={trigger} errors={errors} onChange={setTrigger} />
        <CardList>
          <ToggleRow
            label="Not"
            description="Match when the opposite is true"
            value={trigger.isNegated}
            onChange={(isNegated) => setTrigger({ ...trigger, isNegated })}
          />
        </CardList>
        {onRemove && (
          <Button label="Remove trigger" icon="trash" variant="danger" onPress={onRemove} />
        )}
      </FormScreen>
      <DiscardDialog
        isOpen={isDiscardOpen}
        onDiscard={onCancel}
        onKeepEditing={() => setIsDiscardOpen(false)}
      />
    </FormModal>
  );
}
