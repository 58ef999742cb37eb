import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocale } from '@/hooks/useLocale';
import { formatShortWeekday, WEEKDAY_NAMES } from '@/text/time-text';
import { listWeekdays } from '@/text/trigger-text';

import { ClockTimeRow } from '../ClockTimeRow';
import { FieldGroup } from '../FieldGroup';
import type { FieldsProps } from './fields-props';

const DAYS_BY_PRESET = { daily: [0, 1, 2, 3, 4, 5, 6], weekdays: [1, 2, 3, 4, 5], weekend: [0, 6] };

const DAY_PRESETS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'weekend', label: 'Weekend' },
] as const;

export function TimeFields({ params, onChange, errors }: FieldsProps<'time'>): ReactElement {
  const { firstWeekday } = useLocale();
  const dayOptions = listWeekdays(firstWeekday).map((day) => ({
    value: day,
    label: formatShortWeekday(day),
    accessibilityLabel: WEEKDAY_NAMES[day],
  }));
  const preset = DAY_PRESETS.find(
    ({ value }) => xor(DAYS_BY_PRESET[value], params.days).length === 0,
  );

  return (
    <CardList>
      <FieldGroup label="Days" error={errors.days}>
        <ChipGroup
          label="Days"
          options={dayOptions}
          isMultiple
          values={params.days}
          onChange={(days) => onChange({ days: sortBy(days) })}
        />
        <SegmentedControl
          label="Usual days"
          options={DAY_PRESETS}
          value={preset?.value}
          onChange={(value) => onChange({ days: [...DAYS_BY_PRESET[value]] })}
        />
      </FieldGroup>
      <ClockTimeRow
        label="From"
        clockTime={params.start}
        onChange={(start) => onChange({ start })}
      />
      <ClockTimeRow
        label="Until"
        description={params.end <= params.start ? 'On the next day' : undefined}
        clockTime={params.end}
        onChange={(end) => onChange({ end })}
      />
    </CardList>
  );
}
