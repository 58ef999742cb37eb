import type { ReactNode } from 'react';
import xor from 'lodash/xor';

export type OptionValue = string | number | boolean | null;

export type Option<Value> = { value: Value; label: string; accessibilityLabel?: string };

export type SheetOption<Value> = Option<Value> & {
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
};

export type Selection<Value> =
  | { isMultiple?: false; value: Value | undefined; onChange: (value: Value) => void }
  | { isMultiple: true; values: readonly Value[]; onChange: (values: Value[]) => void };

export function isValueSelected<Value>(selection: Selection<Value>, value: Value): boolean {
  return selection.isMultiple ? selection.values.includes(value) : selection.value === value;
}

/** Reports `value` to a single selection, or toggles it in a multiple selection. */
export function selectValue<Value>(selection: Selection<Value>, value: Value): void {
  if (selection.isMultiple) selection.onChange(xor(selection.values, [value]));
  else selection.onChange(value);
}
