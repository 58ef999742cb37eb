import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { CardSection } from '@/components/CardSection';
import { ChipGroup } from '@/components/ChipGroup';
import { FieldError } from '@/components/FieldError';
import { NumberField } from '@/components/NumberField';
import { TextField } from '@/components/TextField';
import { useLocale } from '@/hooks/useLocale';
import { formatDistance } from '@/text/trigger-text';

import { useLocationRequest } from '../../business/useLocationRequest';
import { FieldPair } from '../FieldPair';
import type { FieldsProps } from './fields-props';

const RADIUS_PRESETS_M = [100, 200, 500, 1000];

export function LocationFields({
  params,
  onChange,
  errors,
}: FieldsProps<'location'>): ReactElement {
  const locale = useLocale();
  const { requestLocation, isLocating, error } = useLocationRequest(onChange);
  const radiusOptions = RADIUS_PRESETS_M.map((value) => ({
    value,
    label: formatDistance(value, locale),
  }));

  return (
    <CardList>
      <CardSection>
        <Button
          label={isLocating ? 'Finding your location…' : 'Use my location'}
          icon="locate"
          variant="secondary"
          isBusy={isLocating}
          onPress={() => void requestLocation()}
        />
        <FieldError message={error} />
        <FieldPair>
          <NumberField
            label="Latitude"
            keypad="signed"
            value={params.lat}
            error={errors.lat}
            onChange={(lat) => onChange({ lat })}
          />
          <NumberField
            label="Longitude"
            keypad="signed"
            value={params.lon}
            error={errors.lon}
            onChange={(lon) => onChange({ lon })}
          />
        </FieldPair>
      </CardSection>
      <CardSection>
        <NumberField
          label="Radius (metres)"
          value={params.radiusM}
          error={errors.radiusM}
          onChange={(radiusM) => onChange({ radiusM })}
        />
        <ChipGroup
          label="Usual radius"
          options={radiusOptions}
          value={params.radiusM}
          onChange={(radiusM) => onChange({ radiusM })}
        />
      </CardSection>
      <CardSection>
        <TextField
          label="Place name"
          hint="Optional, such as “the office”."
          value={params.label ?? ''}
          error={errors.label}
          returnKeyType="done"
          onChangeText={(label) => onChange({ label })}
        />
      </CardSection>
    </CardList>
  );
}
