import { type ReactElement, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useScreenContentStyle } from '@/components/useScreenContentStyle';
import { spacing } from '@/theme';

import { type MoveCommand, useReordering } from '../business/useReordering';
import type { RowPosition } from './ItemCard';

type ItemListProps = {
  ids: string[];
  renderRow: (id: string, position: RowPosition | undefined) => ReactElement;
  /** Omitted when the list's order is not the manual one. */
  moveCommand?: MoveCommand;
  header: ReactElement;
  /** Shown below the rows, if there are any. */
  footer?: ReactElement;
  emptyState: ReactElement;
};

/** Vertical drags only, which leaves the swipe from the left to the navigation panel. */
const createPanGesture = () => Gesture.Pan().activeOffsetY([-spacing.xs, spacing.xs]);

const getKey = (id: string): string => id;

/** A virtualized list of ids. Each row selects its own item, so an item's change renders one row. */
export function ItemList({
  ids,
  renderRow,
  moveCommand,
  header,
  footer,
  emptyState,
}: ItemListProps): ReactElement {
  // The drag animation measures cells, so rows carry the gap as their own margin.
  const { gap, ...contentStyle } = useScreenContentStyle();
  const [panGesture] = useState(createPanGesture);
  const { orderedIds, moveItem } = useReordering(ids, moveCommand);
  const rowCount = orderedIds.length;
  const isReorderable = moveCommand !== undefined && rowCount > 1;

  return (
    <ReorderableList
      data={orderedIds}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        renderRow(item, isReorderable ? { index, rowCount, onMove: moveItem } : undefined)
      }
      onReorder={({ from, to }) => moveItem(from, to)}
      panGesture={panGesture}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={rowCount > 0 ? footer : undefined}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
    />
  );
}
