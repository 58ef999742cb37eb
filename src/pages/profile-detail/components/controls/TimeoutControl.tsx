import { type ReactElement, useState } from 'react';

import { DurationSheet } from '@/components/DurationSheet';
import { scalarSettingSchemas } from '@/domain/settings/profile-settings';
import { ClearableRow } from '@/pages/common/ClearableRow';
import { formatDuration } from '@/text/time-text';

import type { SettingControlProps } from './setting-control';

const MIN_TIMEOUT_SEC = scalarSettingSchemas.screenTimeoutSec.minValue ?? 0;
const MAX_TIMEOUT_SEC = scalarSettingSchemas.screenTimeoutSec.maxValue ?? Infinity;

const PRESETS = [15, 30, 60, 120, 300, 600, 1800].map((timeoutSec) => ({
  value: timeoutSec,
  label: formatDuration(timeoutSec),
}));

export function TimeoutControl({
  row,
  value,
  inheritedValue,
  onChange,
}: SettingControlProps<number>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ClearableRow
        {...row}
        isSet={value !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <DurationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={row.label}
        value={value ?? inheritedValue ?? 0}
        presets={PRESETS}
        min={MIN_TIMEOUT_SEC}
        max={MAX_TIMEOUT_SEC}
        rangeError={`Choose from ${formatDuration(MIN_TIMEOUT_SEC)} to ${formatDuration(MAX_TIMEOUT_SEC)}`}
        onChange={onChange}
      />
    </>
  );
}
