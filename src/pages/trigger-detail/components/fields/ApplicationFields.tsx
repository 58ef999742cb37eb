import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';

import { CatalogChoiceRow } from '../CatalogChoiceRow';
import type { FieldsProps } from './fields-props';

export function ApplicationFields({
  params,
  onChange,
  errors,
}: FieldsProps<'application'>): ReactElement {
  return (
    <CardList>
      <CatalogChoiceRow
        catalogName="apps"
        isRequired
        ids={params.appIds}
        error={errors.appIds}
        onChange={(appIds) => onChange({ appIds })}
      />
    </CardList>
  );
}
