import type { ReactElement } from 'react';

import { preferencesSchema } from '@/domain/app-settings';
import { filterProfiles } from '@/domain/editor-lists';
import { useEngineState } from '@/hooks/useEngineState';

import { usePreference } from '../business/usePreference';
import { FilterGroup } from './FilterGroup';

export function ProfileListOptions({ onChosen }: { onChosen: () => void }): ReactElement {
  const profiles = useEngineState(({ data }) => data.profiles);
  const [filter, setFilter] = usePreference('profileFilter', onChosen);
  return (
    <FilterGroup
      filters={preferencesSchema.shape.profileFilter.options}
      value={filter}
      countItems={(option) => filterProfiles(profiles, option).length}
      onChange={setFilter}
    />
  );
}
