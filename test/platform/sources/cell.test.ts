import { cellAdapter } from '@/platform/sources/adapters/cell';
import type { Snapshot } from '@/platform/sources/source-adapter';

import { convertToReading } from './source-results';

type Cell = Snapshot<'cell'>['cells'][number];

function createCell(values: Partial<Cell> = {}): Cell {
  return { generation: '4G', areaCode: 310, cellNumber: 42, isRegistered: true, ...values };
}

function readCell(values: Partial<Snapshot<'cell'>>, cellIds: string[] = []) {
  const snapshot = { cells: [], isAirplaneModeOn: false, isLocationEnabled: true, ...values };
  return convertToReading(cellAdapter, snapshot, [{ cellIds }]);
}

test('the registered cell is reported, not a neighbour', async () => {
  const cells = [createCell({ cellNumber: 41, isRegistered: false }), createCell()];

  expect(await readCell({ cells })).toEqual({ cellId: '4G-310-42' });
});

test('a 36-bit 5G cell number is kept whole', async () => {
  const cells = [createCell({ generation: '5G', cellNumber: 2 ** 36 - 1 })];

  expect(await readCell({ cells })).toEqual({ cellId: '5G-310-68719476735' });
});

test.each([2 ** 31 - 1, 2 ** 63, -1])(
  'the unavailable number %d is no answer',
  async (cellNumber) => {
    expect(await readCell({ cells: [createCell({ cellNumber })] })).toBe('noAnswer');
  },
);

test('of two SIMs, the cell that a trigger lists is reported', async () => {
  const cells = [createCell(), createCell({ cellNumber: 77 })];

  expect(await readCell({ cells }, ['4G-310-77'])).toEqual({ cellId: '4G-310-77' });
});

test('airplane mode is no cell, whatever Android has cached', async () => {
  expect(await readCell({ cells: [createCell()], isAirplaneModeOn: true })).toEqual({
    cellId: null,
  });
});

test('no registration among the visible cells is no cell', async () => {
  expect(await readCell({ cells: [createCell({ isRegistered: false })] })).toEqual({
    cellId: null,
  });
});

test('there is no answer while location is off', async () => {
  expect(await readCell({ cells: [createCell()], isLocationEnabled: false })).toBe('noAnswer');
});
