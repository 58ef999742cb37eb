import * as z from 'zod';

import { percentSchema } from '../common-schemas';
import type { TriggerDefinition } from './definition';

export const batteryParamsSchema = z
  .object({
    minPct: percentSchema,
    maxPct: percentSchema,
    charging: z.enum(['any', 'yes', 'no']),
  })
  .refine(({ minPct, maxPct }) => minPct <= maxPct, {
    path: ['minPct'],
    error: 'The minimum cannot be above the maximum',
  });

export type BatteryParams = z.infer<typeof batteryParamsSchema>;

/** `isCharging` is true whenever the phone is plugged in. */
export type BatteryReading = { levelPct: number; isCharging: boolean };

export const batteryTrigger: TriggerDefinition<BatteryParams, BatteryReading> = {
  defaultParams: { minPct: 0, maxPct: 20, charging: 'no' },
  matchReading: ({ minPct, maxPct, charging }, { levelPct, isCharging }) => ({
    isMatch:
      levelPct >= minPct &&
      levelPct <= maxPct &&
      (charging === 'any' || isCharging === (charging === 'yes')),
  }),
};
