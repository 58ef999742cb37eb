import { type ReactElement, useState } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { ValueRow } from '@/components/ValueRow';
import { formatSettingValue } from '@/text/setting-text';

import type { SettingControlProps } from './setting-control';

export function SwitchControl({
  settingKey,
  row,
  unsetText,
  value,
  onChange,
}: SettingControlProps<boolean>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const stateOptions = [true, false].map((isOn) => ({
    value: isOn,
    label: formatSettingValue({ key: settingKey, value: isOn }),
  }));
  return (
    <>
      <ValueRow {...row} onPress={() => setIsOpen(true)} />
      <OptionSheet<boolean | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={row.label}
        options={[{ value: null, label: unsetText }, ...stateOptions]}
        value={value ?? null}
        onChange={(isOn) => onChange(isOn ?? undefined)}
      />
    </>
  );
}
