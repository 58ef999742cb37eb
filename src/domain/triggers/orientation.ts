import * as z from 'zod';

import type { TriggerDefinition } from './definition';

export const POSITIONS = ['faceUp', 'faceDown', 'portrait', 'landscape'] as const;

export const orientationParamsSchema = z.object({
  positions: z.array(z.enum(POSITIONS)).min(1, 'Choose at least one position'),
});

export type Position = (typeof POSITIONS)[number];
export type OrientationParams = z.infer<typeof orientationParamsSchema>;
export type OrientationReading = { position: Position };

export const orientationTrigger: TriggerDefinition<OrientationParams, OrientationReading> = {
  defaultParams: { positions: ['faceDown'] },
  matchReading: ({ positions }, { position }) => ({ isMatch: positions.includes(position) }),
  isSampled: () => true,
};
