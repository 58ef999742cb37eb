import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { DurationChoiceRow } from '@/pages/common/DurationChoiceRow';

import { PhoneNumbersField } from '../PhoneNumbersField';
import { TextFilterField } from '../TextFilterField';
import type { FieldsProps } from './fields-props';

export function SmsFields({ params, onChange, errors }: FieldsProps<'sms'>): ReactElement {
  return (
    <CardList>
      <PhoneNumbersField
        label="Number or sender name"
        inputMode="text"
        phoneNumbers={params.phoneNumbers}
        error={errors.phoneNumbers}
        onChange={(phoneNumbers) => onChange({ phoneNumbers })}
      />
      <TextFilterField
        label="Text contains"
        value={params.textContains}
        error={errors.textContains}
        onChangeText={(textContains) => onChange({ textContains })}
      />
      <DurationChoiceRow
        label="Match for"
        description="After the message arrives"
        valueSec={params.durationSec}
        onChange={(durationSec) => onChange({ durationSec })}
      />
    </CardList>
  );
}
