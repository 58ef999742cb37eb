import * as z from 'zod';

import type { TriggerDefinition } from './definition';
import { isListedOrAny } from './filters';

export const bluetoothParamsSchema = z.object({ addresses: z.array(z.string().min(1).max(40)) });

export type BluetoothParams = z.infer<typeof bluetoothParamsSchema>;
export type BluetoothReading = { connectedAddresses: string[] };

export const bluetoothTrigger: TriggerDefinition<BluetoothParams, BluetoothReading> = {
  defaultParams: { addresses: [] },
  matchReading({ addresses }, { connectedAddresses }) {
    const listedAddresses = addresses.map((address) => address.toUpperCase());
    return {
      isMatch: connectedAddresses.some((address) =>
        isListedOrAny(listedAddresses, address.toUpperCase()),
      ),
    };
  },
  listRadios: () => ['bluetooth', 'airplane'],
};
