import type { ReactElement } from 'react';

import { ValueRow } from '@/components/ValueRow';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { useSystemDialog } from '@/pages/common/useSystemDialog';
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
  const pickTime = useSystemDialog(async () => {
    const pickedTime = await pickers.pickTime(clockTime);
    if (pickedTime !== null) onChange(pickedTime);
  }, 'Could not open the clock');

  return (
    <ValueRow
      {...labelProps}
      value={formatClockTime(clockTime, locale)}
      valueTone="primary"
      onPress={pickTime}
    />
  );
}
