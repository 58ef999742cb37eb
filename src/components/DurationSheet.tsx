import type { ReactElement } from 'react';

import { DurationForm, type DurationFormProps } from './DurationForm';
import { Sheet } from './Sheet';

type DurationSheetProps = DurationFormProps & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
};

export function DurationSheet({
  isOpen,
  onClose,
  title,
  onChange,
  ...formProps
}: DurationSheetProps): ReactElement {
  function handleChange(seconds: number): void {
    onChange(seconds);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DurationForm {...formProps} onChange={handleChange} />
    </Sheet>
  );
}
