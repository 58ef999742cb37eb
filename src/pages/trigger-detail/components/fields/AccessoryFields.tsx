import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { ACCESSORIES } from '@/domain/triggers/accessory';
import { ACCESSORY_NAMES } from '@/text/trigger-text';

import { FieldGroup } from '../FieldGroup';
import type { FieldsProps } from './fields-props';

const ACCESSORY_OPTIONS = ACCESSORIES.map((value) => ({
  value,
  label: upperFirst(ACCESSORY_NAMES[value]),
}));

export function AccessoryFields({
  params,
  onChange,
  errors,
}: FieldsProps<'accessory'>): ReactElement {
  return (
    <CardList>
      <FieldGroup label="Accessories" hint="One of them is enough." error={errors.accessories}>
        <ChipGroup
          label="Accessories"
          options={ACCESSORY_OPTIONS}
          isMultiple
          values={params.accessories}
          onChange={(accessories) => onChange({ accessories })}
        />
      </FieldGroup>
    </CardList>
  );
}
