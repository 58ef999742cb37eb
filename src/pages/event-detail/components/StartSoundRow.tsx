import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { showError } from '@/components/toast';
import { ValueRow } from '@/components/ValueRow';
import { SILENT_SOUND_URI } from '@/domain/settings/profile-settings';
import { useApp } from '@/hooks/useApp';
import { useSoundTitle } from '@/hooks/useSoundTitle';

type StartSoundRowProps = { soundUri: string | null; onChange: (soundUri: string | null) => void };

export function StartSoundRow({ soundUri, onChange }: StartSoundRowProps): ReactElement {
  const { pickers } = useApp().services;
  const title = useSoundTitle(soundUri);
  const hasSound = soundUri !== null;
  const isMissing = title === null;

  function pickSound(): void {
    pickers.pickSound('notification', soundUri).then(
      (uri) => uri && onChange(uri === SILENT_SOUND_URI ? null : uri),
      () => showError('Could not open the list of sounds'),
    );
  }

  return (
    <ValueRow
      label="Start sound"
      description={isMissing ? 'Not on this phone. Choose another.' : 'Plays once at the start'}
      descriptionTone={isMissing ? 'warning' : 'secondary'}
      value={hasSound ? (title ?? 'Chosen sound') : 'None'}
      valueTone={hasSound ? 'primary' : 'secondary'}
      hasChevron={!hasSound}
      trailing={
        hasSound && (
          <IconButton
            icon="close-circle"
            label="Clear Start sound"
            onPress={() => onChange(null)}
          />
        )
      }
      onPress={pickSound}
    />
  );
}
