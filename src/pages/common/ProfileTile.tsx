import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ProfileIcon } from '@/components/ProfileIcon';
import type { Profile } from '@/domain/profiles/profile';

/** The profile's icon in a row, or a neutral one when there is no profile. */
export function ProfileTile({ profile }: { profile: Profile | undefined }): ReactElement {
  if (!profile) return <IconTile icon="options" tone="secondary" />;
  return <ProfileIcon icon={profile.icon} color={profile.color} size="sm" />;
}
