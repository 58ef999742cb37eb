import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { DurationChoiceRow } from '@/pages/common/DurationChoiceRow';

import { PhoneNumbersField } from '../PhoneNumbersField';
import { SegmentedField } from '../SegmentedField';
import type { FieldsProps } from './fields-props';

const CALL_STATE_OPTIONS = [
  { value: 'ringing', label: 'Ringing' },
  { value: 'active', label: 'In a call' },
  { value: 'missed', label: 'Missed' },
] as const;

export function CallFields({ params, onChange, errors }: FieldsProps<'call'>): ReactElement {
  return (
    <CardList>
      <SegmentedField
        label="Call"
        options={CALL_STATE_OPTIONS}
        value={params.callState}
        onChange={(callState) => onChange({ callState })}
      />
      {params.callState === 'missed' && (
        <DurationChoiceRow
          label="Match for"
          description="After the missed call"
          valueSec={params.durationSec}
          error={errors.durationSec}
          onChange={(durationSec) => onChange({ durationSec })}
        />
      )}
      <PhoneNumbersField
        label="Phone number"
        inputMode="tel"
        phoneNumbers={params.phoneNumbers}
        error={errors.phoneNumbers}
        onChange={(phoneNumbers) => onChange({ phoneNumbers })}
      />
    </CardList>
  );
}
