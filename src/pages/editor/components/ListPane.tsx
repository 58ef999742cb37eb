import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ProfileFan } from '@/components/ProfileFan';
import { Screen } from '@/components/Screen';

export function ListPane(): ReactElement {
  return (
    <Screen title="Profiles" titleVariant="title">
      <EmptyState illustration={<ProfileFan />} title="No profiles yet" />
    </Screen>
  );
}
