import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ToggleRow } from '@/components/ToggleRow';
import { DurationChoiceRow } from '@/pages/common/DurationChoiceRow';

import { CatalogChoiceRow } from '../CatalogChoiceRow';
import { TextFilterField } from '../TextFilterField';
import type { FieldsProps } from './fields-props';

export function CalendarFields({
  params,
  onChange,
  errors,
}: FieldsProps<'calendar'>): ReactElement {
  return (
    <CardList>
      <CatalogChoiceRow
        catalogName="calendars"
        ids={params.calendarIds}
        onChange={(calendarIds) => onChange({ calendarIds })}
      />
      <TextFilterField
        label="Title contains"
        value={params.titleContains}
        error={errors.titleContains}
        onChangeText={(titleContains) => onChange({ titleContains })}
      />
      <ToggleRow
        label="Only when busy"
        description="Skip entries that show you as free"
        value={params.isBusyOnly}
        onChange={(isBusyOnly) => onChange({ isBusyOnly })}
      />
      <ToggleRow
        label="Include all-day entries"
        description="Such as holidays and birthdays"
        value={params.includesAllDay}
        onChange={(includesAllDay) => onChange({ includesAllDay })}
      />
      <DurationChoiceRow
        label="Start early"
        description="Before the entry begins"
        isOptional
        valueSec={params.leadSec}
        onChange={(leadSec) => onChange({ leadSec })}
      />
    </CardList>
  );
}
