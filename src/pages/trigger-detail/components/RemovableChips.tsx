import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';

import { WrappingRow } from './WrappingRow';

type RemovableChipsProps = {
  values: readonly string[];
  onRemove: (value: string) => void;
  formatLabel?: (value: string, index: number) => string;
};

export function RemovableChips({
  values,
  onRemove,
  formatLabel = (value) => value,
}: RemovableChipsProps): ReactElement | null {
  if (values.length === 0) return null;
  return (
    <WrappingRow>
      {values.map((value, index) => (
        <Chip
          key={value}
          label={formatLabel(value, index)}
          accessibilityLabel={`Remove ${formatLabel(value, index)}`}
          icon="close"
          isSelected
          onPress={() => onRemove(value)}
        />
      ))}
    </WrappingRow>
  );
}
