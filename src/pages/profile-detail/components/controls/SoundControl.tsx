import type { ReactElement } from 'react';

import { showError } from '@/components/toast';
import { useApp } from '@/hooks/useApp';
import type { SoundKind } from '@/ports/pickers';

import { ClearableRow } from './ClearableRow';
import type { SettingControlProps } from './setting-control';

export function SoundControl({
  row,
  value,
  inheritedValue,
  onChange,
  kind,
}: SettingControlProps<string> & { kind: SoundKind }): ReactElement {
  const { pickers } = useApp().services;

  function pickSound(): void {
    pickers.pickSound(kind, value ?? inheritedValue ?? null).then(
      (uri) => uri !== null && onChange(uri),
      () => showError('Could not open the list of sounds'),
    );
  }

  return (
    <ClearableRow
      {...row}
      isSet={value !== undefined}
      onPress={pickSound}
      onClear={() => onChange(undefined)}
    />
  );
}
