import { MINUTE_MS } from '@/domain/timestamps';

import { createAnswer, NO_ANSWER, type Snapshot, type SourceAdapter } from '../source-adapter';

/** `CellInfo.UNAVAILABLE`. A 5G cell number has 36 bits and `UNAVAILABLE_LONG` in its place. */
const UNAVAILABLE = 2 ** 31 - 1;

type Cell = Snapshot<'cell'>['cells'][number];

function hasIdentity({ areaCode, cellNumber }: Cell): boolean {
  return [areaCode, cellNumber].every(
    (value) => value >= 0 && value !== UNAVAILABLE && Number.isSafeInteger(value),
  );
}

function formatCellId({ generation, areaCode, cellNumber }: Cell): string {
  return `${generation}-${areaCode}-${cellNumber}`;
}

export const cellAdapter: SourceAdapter<'cell'> = {
  convertSnapshot({ cells, isAirplaneModeOn, isLocationEnabled }, params) {
    if (isAirplaneModeOn) return createAnswer({ cellId: null });
    // Android hides the cells while location is off.
    if (!isLocationEnabled || cells.length === 0) return NO_ANSWER;

    const registeredCells = cells.filter(({ isRegistered }) => isRegistered);
    if (registeredCells.length === 0) return createAnswer({ cellId: null });

    // Two SIMs are registered with two cells, and the one that a trigger lists takes precedence.
    const cellIds = registeredCells.filter(hasIdentity).map(formatCellId);
    const listedCellIds = params.flatMap((trigger) => trigger.cellIds);
    const cellId = cellIds.find((id) => listedCellIds.includes(id)) ?? cellIds[0];
    return cellId === undefined ? NO_ANSWER : createAnswer({ cellId });
  },
  getSamplingOptions: () => ({ intervalMs: MINUTE_MS }),
};
