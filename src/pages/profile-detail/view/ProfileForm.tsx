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
  const form = useProfileForm(initialDraft);
  const { control, setValue } = form;
  const closeScreen = useCloseScreen();
  const isWide = useIsWideLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <FormScreen
        title={isNew ? 'New profile' : 'Edit profile'}
        isPane={isWide}
        onBack={closeScreen}
        onSave={form.submitForm}
        isSaving={form.isSaving}
        error={form.saveError}
        onOpenMenu={isNew ? undefined : () => setIsMenuOpen(true)}
      >
        <IdentityCard control={control} profileId={initialDraft.id} isNew={isNew} />
        <DraftFindings control={control} setValue={setValue} />
        <SettingGroups control={control} />
      </FormScreen>
      <ProfileMenu
        profileId={initialDraft.id}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={form.closeWithoutAsking}
      />
      {form.guardDialog}
    </>
  );
}
