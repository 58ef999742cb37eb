import upperFirst from 'lodash/upperFirst';
import type { ComponentType } from 'react';

import type { Option } from '@/components/option';
import type { Reading, SourceType } from '@/domain/triggers/source-state';
import type { CatalogItem } from '@/ports/device-catalogs';

export type SourceControlProps<Type extends SourceType> = {
  reading: Reading<Type>;
  onChange: (reading: Reading<Type>) => void;
};

export type SourceControls<Types extends SourceType> = {
  [Type in Types]: ComponentType<SourceControlProps<Type>>;
};

export function listCatalogOptions(items: CatalogItem[]): Option<string>[] {
  return items.map(({ id, name }) => ({ value: id, label: name }));
}

export function listNamedOptions<Value extends string>(
  values: readonly Value[],
  names: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: upperFirst(names[value]) }));
}
