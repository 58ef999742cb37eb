import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CardList } from '@/components/CardList';
import { SectionLabel } from '@/components/SectionLabel';
import { ToggleRow } from '@/components/ToggleRow';
import { DurationChoiceRow } from '@/pages/common/DurationChoiceRow';
import { ProfileChoiceRow } from '@/pages/common/ProfileChoiceRow';

import type { EventControl } from '../business/useEventForm';
import { StartSoundRow } from './StartSoundRow';

export function ActionsSection({ control }: { control: EventControl }): ReactElement {
  const startProfileId = useController({ control, name: 'startProfileId' }).field;
  const endProfileId = useController({ control, name: 'endProfileId' }).field;
  const undoPrevious = useController({ control, name: 'undoPrevious' }).field;
  const delaySec = useController({ control, name: 'delaySec' }).field;
  const endDelaySec = useController({ control, name: 'endDelaySec' }).field;
  const soundUri = useController({ control, name: 'soundUri' }).field;

  return (
    <>
      <SectionLabel>Then</SectionLabel>
      <CardList>
        <ProfileChoiceRow
          label="Start profile"
          description="On while it runs"
          emptyLabel="No start profile"
          value={startProfileId.value}
          onChange={startProfileId.onChange}
        />
        <ProfileChoiceRow
          label="End profile"
          description={undoPrevious.value ? 'If there is nothing to undo to' : 'On when it ends'}
          emptyLabel="No end profile"
          value={endProfileId.value}
          onChange={endProfileId.onChange}
        />
        <ToggleRow
          label="Undo when it ends"
          description="Go back to the profile from before"
          value={undoPrevious.value}
          onChange={undoPrevious.onChange}
        />
        <DurationChoiceRow
          label="Start delay"
          description="Triggers must match this long"
          isOptional
          valueSec={delaySec.value}
          onChange={delaySec.onChange}
        />
        <DurationChoiceRow
          label="End delay"
          description="Keeps running through short gaps"
          isOptional
          valueSec={endDelaySec.value}
          onChange={endDelaySec.onChange}
        />
        <StartSoundRow soundUri={soundUri.value} onChange={soundUri.onChange} />
      </CardList>
    </>
  );
}
