import type { CatalogItem } from '@/ports/device-catalogs';
import type { Locale } from '@/ports/locale';

import { formatCount, formatNames } from '../list-text';

/** A catalog is undefined while it loads. */
export type TriggerTextContext = {
  locale: Locale;
  apps?: readonly CatalogItem[];
  bluetoothDevices?: readonly CatalogItem[];
  calendars?: readonly CatalogItem[];
};

/** "A or B", with at most two names before the count of the rest. */
export function formatAlternatives(names: readonly string[]): string {
  return formatNames(names, 'or', names.length === 3 ? 3 : 2);
}

export function findCatalogName(id: string, catalog?: readonly CatalogItem[]): string | undefined {
  return catalog?.find((item) => item.id === id)?.name;
}

/** Names the items of `ids`, and counts those that `catalog` lacks: "Maps or 1 other app". */
export function formatCatalogItems(
  ids: readonly string[],
  catalog: readonly CatalogItem[] | undefined,
  noun: string,
): string {
  const names = ids.flatMap((id) => findCatalogName(id, catalog) ?? []);
  const unknownCount = ids.length - names.length;
  if (unknownCount === 0) return formatAlternatives(names);
  if (names.length === 0) return ids.length === 1 ? `the chosen ${noun}` : `a chosen ${noun}`;
  return `${names.join(', ')} or ${formatCount(unknownCount, `other ${noun}`)}`;
}
