import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';

type ToggleChipProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function ToggleChip({ label, value, onChange }: ToggleChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={value ? 'checkmark' : 'add'}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}
