import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import type { EditResult } from '@/engine/engine-types';
import { reportEditResult } from '@/pages/common/reportEditResult';

export type MoveCommand = (id: string, targetId: string) => Promise<EditResult>;

type Reordering = { orderedIds: string[]; moveItem: (fromIndex: number, toIndex: number) => void };

/** Shows a move at once, because `moveCommand` can wait in the engine's queue behind device writes. */
export function useReordering(ids: string[], moveCommand: MoveCommand | undefined): Reordering {
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);
  const orderedIds = pendingIds ?? ids;

  function moveItem(fromIndex: number, toIndex: number): void {
    const id = orderedIds[fromIndex];
    const targetId = orderedIds[toIndex];
    if (!moveCommand || id === undefined || targetId === undefined) return;

    const movedIds = reorderItems(orderedIds, fromIndex, toIndex);
    setPendingIds(movedIds);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${movedIds.length}`);
    void moveCommand(id, targetId).then((result) => {
      setPendingIds((current) => (current === movedIds ? null : current));
      reportEditResult(result);
    });
  }

  return { orderedIds, moveItem };
}
