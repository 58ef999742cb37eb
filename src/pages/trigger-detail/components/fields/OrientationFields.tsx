import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { POSITIONS } from '@/domain/triggers/orientation';
import { POSITION_NAMES } from '@/text/trigger-text';

import { FieldGroup } from '../FieldGroup';
import type { FieldsProps } from './fields-props';

const POSITION_OPTIONS = POSITIONS.map((value) => ({
  value,
  label: upperFirst(POSITION_NAMES[value]),
}));

export function OrientationFields({
  params,
  onChange,
  errors,
}: FieldsProps<'orientation'>): ReactElement {
  return (
    <CardList>
      <FieldGroup
        label="Positions"
        hint="One of them is enough. Move the phone to try it."
        error={errors.positions}
      >
        <ChipGroup
          label="Positions"
          options={POSITION_OPTIONS}
          isMultiple
          values={params.positions}
          onChange={(positions) => onChange({ positions })}
        />
      </FieldGroup>
    </CardList>
  );
}
