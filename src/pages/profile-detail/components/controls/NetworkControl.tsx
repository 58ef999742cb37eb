import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/Sheet';
import { ClearableRow } from '@/pages/common/ClearableRow';

import { NetworkChoices } from './NetworkChoices';
import { NetworkNameForm } from './NetworkNameForm';
import type { SettingControlProps } from './setting-control';

export function NetworkControl({
  row,
  value,
  onChange,
}: SettingControlProps<string>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function chooseNetwork(ssid: string): void {
    onChange(ssid);
    setIsOpen(false);
  }

  return (
    <>
      <ClearableRow
        {...row}
        isSet={value !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={row.label}
        subtitle="Choose a network that is saved on this phone"
      >
        <NetworkChoices value={value} onChoose={chooseNetwork} />
        <NetworkNameForm onChoose={chooseNetwork} />
      </Sheet>
    </>
  );
}
