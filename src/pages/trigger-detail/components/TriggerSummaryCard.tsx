import { type ReactElement, useMemo } from 'react';

import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MINUTE_MS } from '@/domain/timestamps';
import type { Trigger } from '@/domain/triggers/trigger';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useTriggerPreviews } from '@/hooks/useTriggerPreviews';
import { useTriggerTextContext } from '@/hooks/useTriggerTextContext';
import { formatPreview, formatTrigger, TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';

type TriggerSummaryCardProps = { trigger: Trigger; isValid: boolean };

/** The trigger as a sentence, with its live result. */
export function TriggerSummaryCard({ trigger, isValid }: TriggerSummaryCardProps): ReactElement {
  const textContext = useTriggerTextContext();
  const nowMs = useNow(MINUTE_MS);
  const { support } = useAccess().getTriggerAccess(trigger.type);
  const [preview] = useTriggerPreviews(
    useMemo(() => (isValid ? [trigger] : []), [isValid, trigger]),
  );
  const { icon, description } = TRIGGER_TYPE_TEXTS[trigger.type];
  const tone = preview?.match === 'matched' ? 'accent' : undefined;

  function formatStatus(): string {
    if (support !== 'ok') return 'No match';
    if (!preview) return 'Fill in the form to see whether it matches';
    return formatPreview(preview, textContext, nowMs);
  }

  return (
    <CardList>
      <ListRow
        leading={<IconTile icon={icon} size="md" tone={tone} />}
        title={isValid ? formatTrigger(trigger, textContext) : description}
        subtitle={formatStatus()}
        subtitleTone={tone}
      />
    </CardList>
  );
}
