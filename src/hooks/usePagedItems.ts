import { useState } from 'react';

type PagedItems<Item> = { visibleItems: Item[]; hiddenCount: number; showNextPage: () => void };

/** Bounds a list inside a scroll view, where it cannot be virtualized. */
export function usePagedItems<Item>(items: readonly Item[], pageSize: number): PagedItems<Item> {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(items.length - visibleCount, 0),
    showNextPage: () => setVisibleCount(visibleCount + pageSize),
  };
}
