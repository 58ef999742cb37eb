import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { Trigger } from '@/domain/triggers/trigger';
import { useAccess } from '@/hooks/useAccess';
import {
  formatTriggerBrief,
  TRIGGER_TYPE_TEXTS,
  type TriggerTextContext,
} from '@/text/trigger-text';

import { isBlocked } from '../business/access-warning';

const MAX_CHIP_COUNT = 3;

type TriggerChipsProps = { triggers: readonly Trigger[]; textContext: TriggerTextContext };

export function TriggerChips({ triggers, textContext }: TriggerChipsProps): ReactElement {
  const { getTriggerAccess } = useAccess();
  const hiddenCount = triggers.length - MAX_CHIP_COUNT;
  return (
    <>
      {triggers.length === 0 && <Badge label="No enabled trigger" tone="warning" />}
      {triggers.slice(0, MAX_CHIP_COUNT).map((trigger) => (
        <Badge
          key={trigger.id}
          label={formatTriggerBrief(trigger, textContext)}
          icon={TRIGGER_TYPE_TEXTS[trigger.type].icon}
          tone={isBlocked(getTriggerAccess(trigger.type)) ? 'warning' : 'neutral'}
        />
      ))}
      {hiddenCount > 0 && <Badge label={`${hiddenCount} more`} />}
    </>
  );
}
