import type { ReactElement } from 'react';

import { PickerRow } from '@/components/PickerRow';
import { formatSettingValue } from '@/text/setting-text';

import type { SettingControlProps } from './setting-control';

const UNSET = 'unset';

type ModeControlProps<Mode> = SettingControlProps<Mode> & { modes: readonly Mode[] };

export function ModeControl<Mode extends string>({
  settingKey,
  row,
  unsetText,
  value,
  onChange,
  modes,
}: ModeControlProps<Mode>): ReactElement {
  const modeOptions = modes.map((mode) => ({
    value: mode,
    label: formatSettingValue({ key: settingKey, value: mode }),
  }));
  return (
    <PickerRow<Mode | typeof UNSET>
      label={row.label}
      valueTone={row.valueTone}
      options={[{ value: UNSET, label: unsetText }, ...modeOptions]}
      value={value ?? UNSET}
      onChange={(mode) => onChange(mode === UNSET ? undefined : mode)}
    />
  );
}
