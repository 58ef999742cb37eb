import { type ReactElement, useState } from 'react';

import { FormScreen } from '@/components/FormScreen';
import type { EventDraft } from '@/domain/events/event';
import { EventMenu } from '@/pages/common/EventMenu';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { useIsWideLayout } from '@/theme';

import { useEventForm } from '../business/useEventForm';
import { ActionsSection } from '../components/ActionsSection';
import { DraftFindings } from '../components/DraftFindings';
import { LiveSections } from '../components/LiveSections';
import { PrecedenceSection } from '../components/PrecedenceSection';

type EventFormProps = { initialDraft: EventDraft; isNew: boolean };

export function EventForm({ initialDraft, isNew }: EventFormProps): ReactElement {
  const form = useEventForm(initialDraft, isNew);
  const { control, setValue } = form;
  const isWide = useIsWideLayout();
  const closeScreen = useCloseScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <FormScreen
        title={isNew ? 'New event' : 'Edit event'}
        isPane={isWide}
        isSaving={form.isSaving}
        error={form.saveError}
        onBack={closeScreen}
        onSave={form.submitForm}
        onOpenMenu={isNew ? undefined : () => setIsMenuOpen(true)}
      >
        <LiveSections control={control} eventId={initialDraft.id} />
        <DraftFindings control={control} setValue={setValue} />
        <ActionsSection control={control} />
        <PrecedenceSection control={control} />
      </FormScreen>
      <EventMenu
        eventId={initialDraft.id}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={form.closeWithoutAsking}
      />
      {form.guardDialog}
      {form.permissionDialog}
    </>
  );
}
