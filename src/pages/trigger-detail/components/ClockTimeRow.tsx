import type { ReactElement } from 'react';

import { showError } from '@/components/toast';
import { ValueRow } from '@/components/ValueRow';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { formatClockTime } from '@/text/time-text';

type ClockTimeRowProps = {
  label: string;
  description?: string;
  /** HH:MM. */
  clockTime: string;
  onChange: (clockTime: string) => void;
};

export function ClockTimeRow({
  clockTime,
  onChange,
  ...labelProps
}: ClockTimeRowProps): ReactElement {
  const { pickers } = useApp().services;
  const locale = useLocale();

  function pickTime(): void {
    pickers.pickTime(clockTime).then(
      (pickedTime) => pickedTime && onChange(pickedTime),
      () => showError('Could not open the clock'),
    );
  }

  return (
    <ValueRow
      {...labelProps}
      value={formatClockTime(clockTime, locale)}
      valueTone="primary"
      onPress={pickTime}
    />
  );
}
