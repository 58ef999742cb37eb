import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import type { EventFilter, ProfileFilter } from '@/domain/editor-lists';

import { FILTER_ICONS } from './filter-icons';

type NarrowFilter = Exclude<ProfileFilter | EventFilter, 'all'>;

const TEXTS: Record<NarrowFilter, { title: string; description: string }> = {
  activator: {
    title: 'No profiles in the Activator',
    description: 'Open a profile and turn on “Show in Activator”.',
  },
  running: {
    title: 'No running events',
    description: 'An event runs while its triggers match.',
  },
  paused: {
    title: 'No paused events',
    description: 'A running event pauses when you switch profile by hand.',
  },
  stopped: {
    title: 'No stopped events',
    description: 'An event is stopped while its switch is off.',
  },
};

type FilteredEmptyStateProps = { filter: NarrowFilter; onShowAll: () => void };

export function FilteredEmptyState({ filter, onShowAll }: FilteredEmptyStateProps): ReactElement {
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      {...TEXTS[filter]}
      action={{ label: 'Show all', variant: 'secondary', onPress: onShowAll }}
    />
  );
}
