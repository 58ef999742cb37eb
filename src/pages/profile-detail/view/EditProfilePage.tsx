import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { indexById } from '@/domain/collections';
import { profileDraftSchema } from '@/domain/profiles/profile';
import { useEngineState } from '@/hooks/useEngineState';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { useIsWideLayout } from '@/theme';

import { ProfileForm } from './ProfileForm';

export function EditProfilePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useEngineState(({ data }) => indexById(data.profiles).get(id));
  const closeScreen = useCloseScreen();
  const isWide = useIsWideLayout();

  if (profile)
    return <ProfileForm key={id} initialDraft={profileDraftSchema.parse(profile)} isNew={false} />;
  return (
    <Screen title="Edit profile" onBack={isWide ? undefined : closeScreen}>
      <NotFoundState title="Profile not found" onBack={closeScreen} />
    </Screen>
  );
}
