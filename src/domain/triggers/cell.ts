import * as z from 'zod';

import { idSchema } from '../common-schemas';
import type { TriggerDefinition } from './definition';

export const cellParamsSchema = z.object({
  cellIds: z.array(idSchema).min(1, 'Add at least one cell'),
});

export type CellParams = z.infer<typeof cellParamsSchema>;
export type CellReading = { cellId: string | null };

export const cellTrigger: TriggerDefinition<CellParams, CellReading> = {
  defaultParams: { cellIds: [] },
  matchReading: ({ cellIds }, { cellId }) => ({
    isMatch: cellId !== null && cellIds.includes(cellId),
  }),
  listRadios: () => ['gps', 'airplane', 'networkType'],
  isSampled: () => true,
};
