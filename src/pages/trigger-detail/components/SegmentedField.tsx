import type { ReactElement } from 'react';

import type { Option, OptionValue } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';

import { FieldGroup } from './FieldGroup';

type SegmentedFieldProps<Value> = {
  label: string;
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedField<Value extends OptionValue>({
  hint,
  ...controlProps
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <FieldGroup label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} />
    </FieldGroup>
  );
}
