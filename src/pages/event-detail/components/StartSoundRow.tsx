import type { ReactElement } from 'react';

import { SILENT_SOUND_URI } from '@/domain/settings/profile-settings';
import { useSoundTitle } from '@/hooks/useSoundTitle';
import { SoundChoiceRow } from '@/pages/common/SoundChoiceRow';

type StartSoundRowProps = { soundUri: string | null; onChange: (soundUri: string | null) => void };

export function StartSoundRow({ soundUri, onChange }: StartSoundRowProps): ReactElement {
  const title = useSoundTitle(soundUri);
  const hasSound = soundUri !== null;
  const isMissing = title === null;

  return (
    <SoundChoiceRow
      label="Start sound"
      description={isMissing ? 'Not on this phone' : 'Plays once at the start'}
      descriptionTone={isMissing ? 'warning' : 'secondary'}
      value={hasSound ? (title ?? 'Chosen sound') : 'None'}
      valueTone={hasSound ? 'primary' : 'secondary'}
      kind="notification"
      currentUri={soundUri}
      isSet={hasSound}
      onPick={(uri) => onChange(uri === SILENT_SOUND_URI ? null : uri)}
      onClear={() => onChange(null)}
    />
  );
}
