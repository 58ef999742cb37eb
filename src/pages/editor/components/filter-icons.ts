import type { IconName } from '@/components/Icon';
import type { EventFilter, ProfileFilter } from '@/domain/editor-lists';

export const FILTER_ICONS: Record<ProfileFilter | EventFilter, IconName> = {
  all: 'albums-outline',
  activator: 'grid-outline',
  running: 'play-outline',
  paused: 'pause-outline',
  stopped: 'stop-outline',
};
