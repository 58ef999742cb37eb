import type { ReactElement } from 'react';

import { ValueRow } from '@/components/ValueRow';
import type { SettingWrite } from '@/domain/settings/setting-values';
import { useValueName } from '@/hooks/useValueName';
import { formatSettingValue, getSettingLabel } from '@/text/setting-text';
import type { Tone } from '@/theme';

type SettingValueRowProps = { write: SettingWrite; description?: string; descriptionTone?: Tone };

/** A setting and its value, read-only. */
export function SettingValueRow({ write, ...rowProps }: SettingValueRowProps): ReactElement {
  const { name } = useValueName(write.key, write.value);
  return (
    <ValueRow
      label={getSettingLabel(write.key)}
      value={formatSettingValue(write, name)}
      valueTone="primary"
      {...rowProps}
    />
  );
}
