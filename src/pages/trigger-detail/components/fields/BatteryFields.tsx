import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { CardSection } from '@/components/CardSection';
import { NumberField } from '@/components/NumberField';

import { FieldPair } from '../FieldPair';
import { SegmentedField } from '../SegmentedField';
import type { FieldsProps } from './fields-props';

const CHARGING_OPTIONS = [
  { value: 'any', label: 'Either' },
  { value: 'yes', label: 'Charging' },
  { value: 'no', label: 'Not charging' },
] as const;

export function BatteryFields({ params, onChange, errors }: FieldsProps<'battery'>): ReactElement {
  return (
    <CardList>
      <CardSection>
        <FieldPair>
          <NumberField
            label="Minimum (%)"
            value={params.minPct}
            error={errors.minPct}
            onChange={(minPct) => onChange({ minPct })}
          />
          <NumberField
            label="Maximum (%)"
            value={params.maxPct}
            error={errors.maxPct}
            onChange={(maxPct) => onChange({ maxPct })}
          />
        </FieldPair>
      </CardSection>
      <SegmentedField
        label="Charger"
        hint="Plugged in counts as charging, even when full."
        options={CHARGING_OPTIONS}
        value={params.charging}
        onChange={(charging) => onChange({ charging })}
      />
    </CardList>
  );
}
