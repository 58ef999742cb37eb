import type { ReactElement } from 'react';

import { DurationRow } from '@/components/DurationRow';
import { MAX_DURATION_SEC } from '@/domain/common-schemas';
import { formatDuration } from '@/text/time-text';

const PRESETS_SEC = [30, 60, 300, 600, 900, 1800, 3600];

type DurationChoiceRowProps = {
  label: string;
  description?: string;
  valueSec: number;
  onChange: (valueSec: number) => void;
  /** Allows 0, which reads "None". */
  isOptional?: boolean;
  error?: string;
};

function formatChoice(valueSec: number): string {
  return valueSec === 0 ? 'None' : formatDuration(valueSec);
}

/** A delay or a duration of an event or a trigger. */
export function DurationChoiceRow({
  valueSec,
  isOptional = false,
  ...rowProps
}: DurationChoiceRowProps): ReactElement {
  const presetsSec = isOptional ? [0, ...PRESETS_SEC] : PRESETS_SEC;
  return (
    <DurationRow
      {...rowProps}
      value={valueSec}
      valueText={formatChoice(valueSec)}
      valueTone={valueSec === 0 ? 'secondary' : 'primary'}
      presets={presetsSec.map((value) => ({ value, label: formatChoice(value) }))}
      min={isOptional ? 0 : 1}
      max={MAX_DURATION_SEC}
      rangeError={isOptional ? 'Choose 24 hours or less' : 'Choose from 1 second to 24 hours'}
    />
  );
}
