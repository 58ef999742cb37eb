import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { showError, showMessage } from '@/components/toast';
import { indexById } from '@/domain/collections';
import type { Profile } from '@/domain/profiles/profile';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';

import { DeleteProfileDialog } from './DeleteProfileDialog';
import { reportEditResult } from './reportEditResult';
import { useProfileActivation } from './useProfileActivation';

type ProfileMenuProps = {
  profileId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called on confirmation, so that a detail screen closes before its profile disappears. */
  onDeleted?: () => void;
};

/** Must stay mounted after `onClose`, because its dialogs open when the sheet closes. */
export function ProfileMenu({
  profileId,
  isOpen,
  onClose,
  onDeleted,
}: ProfileMenuProps): ReactElement | null {
  const { engine, services } = useApp();
  const profile = useEngineState(({ data }) => indexById(data.profiles).get(profileId));
  const { activateProfile, overrideDialog } = useProfileActivation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  if (!profile) return null;

  async function duplicateProfile(): Promise<void> {
    const result = await engine.duplicateProfile(profileId);
    if (result.status === 'saved') showMessage('Profile duplicated');
    else reportEditResult(result);
  }

  async function pinShortcut({ id, name, icon, color }: Profile): Promise<void> {
    const request = services.homeScreen.pinShortcut({ id, name, icon, color });
    const isRequested = await request.catch(() => false);
    if (!isRequested) showError('Your home screen does not take shortcuts. Try a widget instead.');
  }

  function deleteProfile(): void {
    setIsDeleteOpen(false);
    onDeleted?.();
    void engine.deleteProfile(profileId).then(reportEditResult);
  }

  const actions: SheetAction[] = [
    { icon: 'flash', label: 'Activate', onPress: () => activateProfile(profile) },
    { icon: 'copy', label: 'Duplicate', onPress: () => void duplicateProfile() },
    { icon: 'apps', label: 'Add to home screen', onPress: () => void pinShortcut(profile) },
    { icon: 'trash', label: 'Delete', isDestructive: true, onPress: () => setIsDeleteOpen(true) },
  ];

  return (
    <>
      <ActionSheet isOpen={isOpen} onClose={onClose} title={profile.name} actions={actions} />
      {isDeleteOpen && (
        <DeleteProfileDialog
          profile={profile}
          onConfirm={deleteProfile}
          onCancel={() => setIsDeleteOpen(false)}
        />
      )}
      {overrideDialog}
    </>
  );
}
