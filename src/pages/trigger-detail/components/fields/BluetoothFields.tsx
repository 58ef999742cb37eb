import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';

import { CatalogChoiceRow } from '../CatalogChoiceRow';
import type { FieldsProps } from './fields-props';

export function BluetoothFields({ params, onChange }: FieldsProps<'bluetooth'>): ReactElement {
  return (
    <CardList>
      <CatalogChoiceRow
        catalogName="bluetoothDevices"
        ids={params.addresses}
        onChange={(addresses) => onChange({ addresses })}
      />
    </CardList>
  );
}
