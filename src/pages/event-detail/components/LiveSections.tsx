import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { SectionLabel } from '@/components/SectionLabel';
import { useTriggerPreviews } from '@/hooks/useTriggerPreviews';

import type { EventControl } from '../business/useEventForm';
import { IdentityCard } from './IdentityCard';
import { MatchModeHeader } from './MatchModeHeader';
import { TriggerList } from './TriggerList';

type LiveSectionsProps = { control: EventControl; eventId: string };

/** The sections that show live results, apart from the rest so that a reading renders only them. */
export function LiveSections({ control, eventId }: LiveSectionsProps): ReactElement {
  const triggers = useWatch({ control, name: 'triggers' });
  const previews = useTriggerPreviews(
    useMemo(() => triggers.filter(({ enabled }) => enabled), [triggers]),
  );

  return (
    <>
      <IdentityCard
        control={control}
        eventId={eventId}
        matches={previews.map(({ match }) => match)}
      />
      {triggers.length > 1 ? (
        <MatchModeHeader control={control} />
      ) : (
        <SectionLabel>When</SectionLabel>
      )}
      <TriggerList control={control} eventId={eventId} previews={previews} />
    </>
  );
}
