import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import isEqual from 'lodash/isEqual';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { indexById } from '@/domain/collections';
import { type ProfileDraft, profileDraftSchema } from '@/domain/profiles/profile';
import type { EngineState } from '@/engine/store';
import { useEngineState } from '@/hooks/useEngineState';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { useIsWideLayout } from '@/theme';

import { ProfileForm } from './ProfileForm';

function selectDraft({ data }: EngineState, profileId: string): ProfileDraft | undefined {
  const profile = indexById(data.profiles).get(profileId);
  return profile && profileDraftSchema.parse(profile);
}

export function EditProfilePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const draft = useEngineState((state) => selectDraft(state, id), isEqual);
  const closeScreen = useCloseScreen();
  const isWide = useIsWideLayout();

  if (draft) return <ProfileForm key={id} initialDraft={draft} isNew={false} />;
  return (
    <Screen title="Edit profile" onBack={isWide ? undefined : closeScreen}>
      <NotFoundState title="Profile not found" onBack={closeScreen} />
    </Screen>
  );
}
