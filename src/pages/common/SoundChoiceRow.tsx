import type { ReactElement } from 'react';

import { useApp } from '@/hooks/useApp';
import type { SoundKind } from '@/ports/pickers';

import { ClearableRow, type ClearableRowProps } from './ClearableRow';
import { useSystemDialog } from './useSystemDialog';

type SoundChoiceRowProps = ClearableRowProps & {
  kind: SoundKind;
  /** The sound that Android's picker marks when it opens. */
  currentUri: string | null;
  onPick: (uri: string) => void;
};

export function SoundChoiceRow({
  kind,
  currentUri,
  onPick,
  ...rowProps
}: SoundChoiceRowProps): ReactElement {
  const { pickers } = useApp().services;
  const pickSound = useSystemDialog(async () => {
    const uri = await pickers.pickSound(kind, currentUri);
    if (uri !== null) onPick(uri);
  }, 'Could not open the list of sounds');

  return <ClearableRow {...rowProps} onPress={pickSound} />;
}
