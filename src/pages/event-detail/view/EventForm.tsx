import { type ReactElement, useState } from 'react';

import { FormScreen } from '@/components/FormScreen';
import { EventMenu } from '@/pages/common/EventMenu';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { useIsWideLayout } from '@/theme';

import { useEventForm } from '../business/useEventForm';
import { ActionsSection } from '../components/ActionsSection';
import { DraftFindings } from '../components/DraftFindings';
import { LiveSections } from '../components/LiveSections';
import { PrecedenceSection } from '../components/PrecedenceSection';

type EventFormProps = { eventId: string; isNew: boolean };

export function EventForm({ eventId, isNew }: EventFormProps): ReactElement {
  const { control, saveEvent, isSaving, saveError, closeWithoutAsking, dialogs } = useEventForm(
    eventId,
    isNew,
  );
  const isWide = useIsWideLayout();
  const closeScreen = useCloseScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <FormScreen
        title={isNew ? 'New event' : 'Edit event'}
        isPane={isWide}
        isSaving={isSaving}
        error={saveError}
        onBack={closeScreen}
        onSave={saveEvent}
        onOpenMenu={isNew ? undefined : () => setIsMenuOpen(true)}
      >
        <LiveSections control={control} eventId={eventId} />
        <DraftFindings control={control} />
        <ActionsSection control={control} />
        <PrecedenceSection control={control} />
      </FormScreen>
      <EventMenu
        eventId={eventId}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={closeWithoutAsking}
      />
      {dialogs}
    </>
  );
}
