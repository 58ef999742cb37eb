import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { preferencesSchema } from '@/domain/app-settings';
import { filterEvents } from '@/domain/editor-lists';
import { useEngineState } from '@/hooks/useEngineState';
import { EVENT_SORT_LABELS } from '@/text/editor-text';
import { spacing } from '@/theme';

import { usePreference } from '../business/usePreference';
import { FilterGroup } from './FilterGroup';
import { PanelSection } from './PanelSection';

const SORT_OPTIONS = preferencesSchema.shape.eventSort.options.map((value) => ({
  value,
  label: EVENT_SORT_LABELS[value],
}));

export function EventListOptions({ onChosen }: { onChosen: () => void }): ReactElement {
  const events = useEngineState(({ data }) => data.events);
  const [filter, setFilter] = usePreference('eventFilter', onChosen);
  const [sort, setSort] = usePreference('eventSort', onChosen);
  return (
    <>
      <FilterGroup
        filters={preferencesSchema.shape.eventFilter.options}
        value={filter}
        countItems={(option) => filterEvents(events, option).length}
        onChange={setFilter}
      />
      <PanelSection title="Order by">
        <View style={styles.chips}>
          <ChipGroup label="Order by" options={SORT_OPTIONS} value={sort} onChange={setSort} />
        </View>
      </PanelSection>
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: spacing.row } });
