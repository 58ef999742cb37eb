import type { ReactElement } from 'react';

import { ValueRow } from '@/components/ValueRow';

import { Select, type SelectProps } from './Select';

/** Unlike the app's `PickerRow`, it takes values of any type. */
export function SelectRow<Value>(props: Omit<SelectProps<Value>, 'children'>): ReactElement {
  const valueText = props.options.find(({ value }) => value === props.value)?.label ?? '';
  return (
    <Select {...props}>
      <ValueRow label={props.label} value={valueText} valueTone="primary" hasChevron />
    </Select>
  );
}
