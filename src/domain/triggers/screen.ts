import * as z from 'zod';

import type { TriggerDefinition } from './definition';

export const screenParamsSchema = z.object({ screenState: z.enum(['on', 'off', 'unlocked']) });

export type ScreenParams = z.infer<typeof screenParamsSchema>;
export type ScreenReading = { isOn: boolean; isLocked: boolean };

export const screenTrigger: TriggerDefinition<ScreenParams, ScreenReading> = {
  defaultParams: { screenState: 'on' },
  matchReading: ({ screenState }, { isOn, isLocked }) => ({
    isMatch: { on: isOn, off: !isOn, unlocked: isOn && !isLocked }[screenState],
  }),
};
