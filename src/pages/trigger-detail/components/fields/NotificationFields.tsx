import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';

import { CatalogChoiceRow } from '../CatalogChoiceRow';
import { TextFilterField } from '../TextFilterField';
import type { FieldsProps } from './fields-props';

export function NotificationFields({
  params,
  onChange,
  errors,
}: FieldsProps<'notification'>): ReactElement {
  return (
    <CardList>
      <CatalogChoiceRow
        catalogName="apps"
        ids={params.appIds}
        onChange={(appIds) => onChange({ appIds })}
      />
      <TextFilterField
        label="Text contains"
        value={params.textContains}
        error={errors.textContains}
        onChangeText={(textContains) => onChange({ textContains })}
      />
    </CardList>
  );
}
