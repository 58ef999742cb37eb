import { type ReactElement, useSyncExternalStore } from 'react';

import { AppText } from '@/components/AppText';
import { SILENT_SOUND_URI } from '@/domain/settings/profile-settings';
import type { CatalogItem } from '@/ports/device-catalogs';

import type { BrowserPhone } from '../browser-phone/browser-phone';
import { usePhoneState } from '../browser-phone/usePhoneState';
import { SAMPLE_CONTACTS, SAMPLE_NFC_TAGS } from '../sample-catalogs';
import { type Choice, ChoiceDialog } from './ChoiceDialog';
import { DialogFrame } from './DialogFrame';
import { FileDialog } from './FileDialog';
import { TimeDialog } from './TimeDialog';

const CONTACT_CHOICES = SAMPLE_CONTACTS.map((value) => ({
  value,
  name: value.name,
  detail: value.phoneNumber,
}));

function listChoices(items: CatalogItem[], currentId?: string | null): Choice<string>[] {
  return items.map(({ id, name }) => ({ value: id, name, isCurrent: id === currentId }));
}

export function SystemDialog({ phone }: { phone: BrowserPhone }): ReactElement | null {
  const dialog = useSyncExternalStore(phone.dialogs.subscribe, phone.dialogs.getOpenDialog);
  const { sounds, images } = usePhoneState(phone, 'catalogs');
  const documents = usePhoneState(phone, 'documents');
  if (!dialog) return null;

  switch (dialog.kind) {
    case 'pickTime':
      return <TimeDialog {...dialog} />;
    case 'pickSound': {
      const choices = listChoices(
        [{ id: SILENT_SOUND_URI, name: 'None' }, ...sounds],
        dialog.argument,
      );
      return <ChoiceDialog title="Select sound" choices={choices} onSubmit={dialog.submit} />;
    }
    case 'pickContact':
      return (
        <ChoiceDialog title="Select contact" choices={CONTACT_CHOICES} onSubmit={dialog.submit} />
      );
    case 'pickImage':
      return (
        <ChoiceDialog
          title="Select picture"
          choices={listChoices(images)}
          onSubmit={dialog.submit}
        />
      );
    case 'scanNfcTag':
      return (
        <ChoiceDialog
          title="Tags within reach"
          choices={listChoices(SAMPLE_NFC_TAGS)}
          onSubmit={dialog.submit}
        />
      );
    case 'pickFile':
      return <FileDialog {...dialog} documents={documents} />;
    case 'saveFile':
    case 'shareFile': {
      const isSaving = dialog.kind === 'saveFile';
      return (
        <DialogFrame
          title={isSaving ? 'Save to Downloads' : 'Share file'}
          onCancel={() => dialog.submit(null)}
          action={{ label: isSaving ? 'Save' : 'Share', onPress: () => dialog.submit(true) }}
        >
          <AppText>{dialog.argument}</AppText>
        </DialogFrame>
      );
    }
  }
}
