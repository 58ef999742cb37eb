import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ProfileIcon } from '@/components/ProfileIcon';
import type { TileSize } from '@/components/tile';
import type { Profile } from '@/domain/profiles/profile';

type ProfileTileProps = { profile: Profile | undefined; size?: TileSize };

/** The profile's icon, or a neutral one when there is no profile. */
export function ProfileTile({ profile, size = 'sm' }: ProfileTileProps): ReactElement {
  if (!profile) return <IconTile icon="options" size={size} tone="secondary" />;
  return <ProfileIcon icon={profile.icon} color={profile.color} size={size} />;
}
