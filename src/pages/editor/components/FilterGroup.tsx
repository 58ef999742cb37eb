import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EventFilter, ProfileFilter } from '@/domain/editor-lists';
import { FILTER_LABELS } from '@/text/editor-text';

import { FILTER_ICONS } from './filter-icons';
import { PanelItem } from './PanelItem';
import { PanelSection } from './PanelSection';

type FilterGroupProps<Filter> = {
  filters: readonly Filter[];
  value: Filter;
  countItems: (filter: Filter) => number;
  onChange: (filter: Filter) => void;
};

export function FilterGroup<Filter extends ProfileFilter | EventFilter>({
  filters,
  value,
  countItems,
  onChange,
}: FilterGroupProps<Filter>): ReactElement {
  return (
    <PanelSection title="Show">
      <View role="radiogroup" aria-label="Show">
        {filters.map((filter) => (
          <PanelItem
            key={filter}
            role="radio"
            icon={FILTER_ICONS[filter]}
            label={FILTER_LABELS[filter]}
            count={countItems(filter)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </View>
    </PanelSection>
  );
}
