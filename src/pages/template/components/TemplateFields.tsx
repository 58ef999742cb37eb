import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { SliderRow } from '@/components/SliderRow';
import type { ParamErrors } from '@/domain/triggers/param-errors';
import type { Trigger } from '@/domain/triggers/trigger';
import { TriggerParamsFields } from '@/pages/trigger-detail';

const THRESHOLD_RANGE_PCT = { min: 5, max: 80, step: 5 };

type TemplateFieldsProps = {
  trigger: Trigger;
  errors: ParamErrors;
  onChange: (trigger: Trigger) => void;
};

/** The trigger's own form, except that the battery template asks only for `maxPct`. */
export function TemplateFields({ trigger, errors, onChange }: TemplateFieldsProps): ReactElement {
  if (trigger.type !== 'battery') {
    return <TriggerParamsFields trigger={trigger} errors={errors} onChange={onChange} />;
  }
  const { params } = trigger;
  return (
    <CardList>
      <SliderRow
        label="Unplugged and down to"
        value={params.maxPct}
        valueText={`${params.maxPct}%`}
        {...THRESHOLD_RANGE_PCT}
        onChange={(maxPct) => onChange({ ...trigger, params: { ...params, maxPct } })}
      />
    </CardList>
  );
}
