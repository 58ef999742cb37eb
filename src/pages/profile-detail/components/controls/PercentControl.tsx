import type { ReactElement } from 'react';

import { SliderRow } from '@/components/SliderRow';
import { ValueRow } from '@/components/ValueRow';

import type { SettingControlProps } from './setting-control';

export const INITIAL_PERCENT = 50;

/** A row that becomes a slider when it is tapped. */
export function PercentControl({
  row,
  value,
  inheritedValue,
  onChange,
}: SettingControlProps<number>): ReactElement {
  if (value === undefined) {
    return <ValueRow {...row} onPress={() => onChange(inheritedValue ?? INITIAL_PERCENT)} />;
  }
  return (
    <SliderRow
      label={row.label}
      value={value}
      valueText={row.value}
      min={0}
      max={100}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
