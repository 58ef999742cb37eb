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
  /** Absent for a trigger that the event does not have yet. */
  onRemove?: () => void;
  /** Called when the form has gone, whichever way it was left. */
  onClosed: () => void;
};

/** A modal rather than a route, because it edits part of an event's unsaved draft. */
export function TriggerDetailPage({
  initialTrigger,
  onDone,
  onRemove,
  onClosed,
}: TriggerDetailPageProps): ReactElement {
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');
  const form = useTriggerForm(initialTrigger, (validTrigger) => {
    onDone(validTrigger);
    setStatus('closing');
  });
  const { trigger, setTrigger, errors } = form;
  const title = `${TRIGGER_TYPE_TEXTS[trigger.type].label} trigger`;
  const requestClose = (): void => setStatus(form.isDirty ? 'confirmingDiscard' : 'closing');

  function removeTrigger(): void {
    onRemove?.();
    setStatus('closing');
  }

  return (
    <FormModal
      title={title}
      isOpen={status !== 'closing'}
      onRequestClose={requestClose}
      onClosed={onClosed}
    >
      <FormScreen
        title={title}
        saveLabel="Done"
        error={isEmpty(errors) ? undefined : 'Check the marked fields'}
        onBack={requestClose}
        onSave={form.submitForm}
      >
        <TriggerSummaryCard trigger={trigger} isValid={form.isValid} />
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
          <Button label="Remove trigger" icon="trash" variant="danger" onPress={removeTrigger} />
        )}
      </FormScreen>
      <DiscardDialog
        isOpen={status === 'confirmingDiscard'}
        onDiscard={() => setStatus('closing')}
        onKeepEditing={() => setStatus('editing')}
      />
    </FormModal>
  );
}
