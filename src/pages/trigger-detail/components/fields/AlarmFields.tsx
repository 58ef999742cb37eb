import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { DurationChoiceRow } from '@/pages/common/DurationChoiceRow';

import type { FieldsProps } from './fields-props';

export function AlarmFields({ params, onChange, errors }: FieldsProps<'alarm'>): ReactElement {
  return (
    <CardList>
      <DurationChoiceRow
        label="Before the alarm"
        description="Starts this long before it rings"
        isOptional
        valueSec={params.leadSec}
        onChange={(leadSec) => onChange({ leadSec })}
      />
      <DurationChoiceRow
        label="After the alarm"
        description="Ends this long after it rings"
        isOptional
        valueSec={params.durationSec}
        error={errors.durationSec}
        onChange={(durationSec) => onChange({ durationSec })}
      />
    </CardList>
  );
}
