import isEqual from 'lodash/isEqual';

const indexCache = new WeakMap<object, ReadonlyMap<string, unknown>>();

/** Collections are immutable, so the index of each array is built once. */
export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): ReadonlyMap<string, Item> {
  const cachedIndex = indexCache.get(items);
  if (cachedIndex) return cachedIndex as ReadonlyMap<string, Item>;

  const index = new Map<string, Item>();
  for (const item of items) index.set(item.id, item);
  indexCache.set(items, index);
  return index;
}

export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Storage and screens detect a change by reference, so an equal value keeps the old reference. */
export function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

/** Replaces the item that has the same id, or appends `item`. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!indexById(items).has(item.id)) return [...items, item];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}

/** Moves the item with `id` to the index of the item with `targetId`. */
export function moveItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  targetId: string,
): Item[] {
  const item = indexById(items).get(id);
  const targetIndex = items.findIndex((candidate) => candidate.id === targetId);
  if (!item || targetIndex === -1) return items;

  const reorderedItems = items.filter((candidate) => candidate !== item);
  reorderedItems.splice(targetIndex, 0, item);
  return reorderedItems;
}

/** Sets `field` of each item to the item's index. */
export function renumberItems<Field extends string, Item extends Record<Field, number>>(
  items: Item[],
  field: Field,
): Item[] {
  return items.map((item, index) => (item[field] === index ? item : { ...item, [field]: index }));
}

/** Returns `record` itself when each of `fields` already has that value or reference. */
export function withFields<Value extends object>(record: Value, fields: Partial<Value>): Value {
  const keys = Object.keys(fields) as (keyof Value)[];
  return keys.every((key) => record[key] === fields[key]) ? record : { ...record, ...fields };
}
