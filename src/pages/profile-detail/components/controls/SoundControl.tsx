import type { ReactElement } from 'react';

import { SoundChoiceRow } from '@/pages/common/SoundChoiceRow';
import type { SoundKind } from '@/ports/pickers';

import type { SettingControlProps } from './setting-control';

export function SoundControl({
  row,
  value,
  inheritedValue,
  onChange,
  kind,
}: SettingControlProps<string> & { kind: SoundKind }): ReactElement {
  return (
    <SoundChoiceRow
      {...row}
      kind={kind}
      currentUri={value ?? inheritedValue ?? null}
      isSet={value !== undefined}
      onPick={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
