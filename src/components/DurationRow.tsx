import { useState, type ReactElement } from 'react';

import type { DurationFormProps } from './DurationForm';
import { DurationSheet } from './DurationSheet';
import { ValueRow, type ValueRowProps } from './ValueRow';

type DurationRowProps = DurationFormProps &
  Pick<ValueRowProps, 'label' | 'description' | 'valueTone' | 'error' | 'isDisabled'> & {
    valueText: string;
  };

export function DurationRow({
  label,
  description,
  valueText,
  valueTone,
  error,
  isDisabled,
  ...formProps
}: DurationRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        label={label}
        description={description}
        value={valueText}
        valueTone={valueTone}
        error={error}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <DurationSheet
        {...formProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
