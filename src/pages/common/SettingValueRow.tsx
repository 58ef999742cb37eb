import type { ReactElement } from 'react';

import { ValueRow } from '@/components/ValueRow';
import type { SettingWrite } from '@/domain/settings/setting-values';
import { useSoundTitle } from '@/hooks/useSoundTitle';
import { formatSettingValue, getSettingLabel } from '@/text/setting-text';
import type { Tone } from '@/theme';

type SettingValueRowProps = { write: SettingWrite; description?: string; descriptionTone?: Tone };

/** A setting and its value, read-only. */
export function SettingValueRow({ write, ...rowProps }: SettingValueRowProps): ReactElement {
  const isSound = write.key.endsWith('Uri') && write.key !== 'wallpaperUri';
  const soundTitle = useSoundTitle(isSound ? String(write.value) : null);
  return (
    <ValueRow
      label={getSettingLabel(write.key)}
      value={formatSettingValue(write, soundTitle ?? undefined)}
      valueTone="primary"
      {...rowProps}
    />
  );
}
