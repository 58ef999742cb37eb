import { type ReactElement, useState } from 'react';

import { findLeastUsedColor } from '@/domain/profiles/least-used-color';
import { createProfileDraft } from '@/domain/profiles/profile';
import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';

import { suggestIcon } from '../business/suggest-icon';
import { ProfileForm } from './ProfileForm';

export function NewProfilePage(): ReactElement {
  const { engine, services } = useApp();
  // The id is fixed while the form is open, so a repeated save replaces the first one.
  const [draft] = useState(() => ({
    ...createProfileDraft(services.createId()),
    icon: suggestIcon(''),
    color: findLeastUsedColor(getState(engine.store).data.profiles),
  }));
  return <ProfileForm initialDraft={draft} isNew />;
}
