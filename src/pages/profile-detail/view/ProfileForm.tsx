import { type ReactElement, useState } from 'react';

import { FormScreen } from '@/components/FormScreen';
import type { ProfileDraft } from '@/domain/profiles/profile';
import { ProfileMenu } from '@/pages/common/ProfileMenu';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { useIsWideLayout } from '@/theme';

import { useProfileForm } from '../business/useProfileForm';
import { DraftFindings } from '../components/DraftFindings';
import { IdentityCard } from '../components/IdentityCard';
import { SettingGroups } from '../components/SettingGroups';

type ProfileFormProps = { initialDraft: ProfileDraft; isNew: boolean };

export function ProfileForm({ initialDraft, isNew }: ProfileFormProps): ReactElement {
  const { control, saveProfile, isSaving, saveError, guardDialog, closeWithoutAsking } =
    useProfileForm(initialDraft);
  const closeScreen = useCloseScreen();
  const isWide = useIsWideLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <FormScreen
        title={isNew ? 'New profile' : 'Edit profile'}
        isPane={isWide}
        onBack={closeScreen}
        onSave={saveProfile}
        isSaving={isSaving}
        error={saveError}
        onOpenMenu={isNew ? undefined : () => setIsMenuOpen(true)}
      >
        <IdentityCard control={control} profileId={initialDraft.id} />
        <DraftFindings control={control} />
        <SettingGroups control={control} />
      </FormScreen>
      {!isNew && (
        <ProfileMenu
          profileId={initialDraft.id}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={closeWithoutAsking}
        />
      )}
      {guardDialog}
    </>
  );
}
