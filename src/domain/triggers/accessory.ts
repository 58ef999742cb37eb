import * as z from 'zod';

import type { TriggerDefinition } from './definition';

export const ACCESSORIES = [
  'wiredHeadset',
  'usbAudio',
  'bluetoothAudio',
  'carDock',
  'deskDock',
] as const;

export const accessoryParamsSchema = z.object({
  accessories: z.array(z.enum(ACCESSORIES)).min(1, 'Choose at least one accessory'),
});

export type Accessory = (typeof ACCESSORIES)[number];
export type AccessoryParams = z.infer<typeof accessoryParamsSchema>;
export type AccessoryReading = { accessories: Accessory[] };

export const accessoryTrigger: TriggerDefinition<AccessoryParams, AccessoryReading> = {
  defaultParams: { accessories: ['wiredHeadset'] },
  matchReading: ({ accessories }, reading) => ({
    isMatch: accessories.some((accessory) => reading.accessories.includes(accessory)),
  }),
  listRadios: ({ accessories }) =>
    accessories.includes('bluetoothAudio') ? ['bluetooth', 'airplane'] : [],
};
