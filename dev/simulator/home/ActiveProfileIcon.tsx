import type { ReactElement } from 'react';

import { ProfileIcon } from '@/components/ProfileIcon';

import { AppIcon } from '../components/AppIcon';
import { findActiveProfile, type WidgetProps } from './widget';

export function ActiveProfileIcon({ snapshot }: Pick<WidgetProps, 'snapshot'>): ReactElement {
  const profile = findActiveProfile(snapshot);
  return profile ? (
    <ProfileIcon icon={profile.icon} color={profile.color} size="sm" />
  ) : (
    <AppIcon />
  );
}
