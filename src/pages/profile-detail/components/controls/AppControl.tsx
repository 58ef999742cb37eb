import { type ReactElement, useState } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { useCatalog } from '@/hooks/useCatalog';
import { ClearableRow } from '@/pages/common/ClearableRow';

import type { SettingControlProps } from './setting-control';

export function AppControl({ row, value, onChange }: SettingControlProps<string>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const apps = useCatalog('apps', isOpen);
  return (
    <>
      <ClearableRow
        {...row}
        isSet={value !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={row.label}
        subtitle="Opens when the profile is activated"
        options={(apps ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        isLoading={apps === undefined}
        emptyText="No apps found"
        value={value}
        onChange={onChange}
      />
    </>
  );
}
