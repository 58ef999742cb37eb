import * as z from 'zod';

import { idSchema } from '../common-schemas';
import { accessoryParamsSchema } from './accessory';
import { alarmParamsSchema } from './alarm';
import { applicationParamsSchema } from './application';
import { batteryParamsSchema } from './battery';
import { bluetoothParamsSchema } from './bluetooth';
import { calendarParamsSchema } from './calendar';
import { callParamsSchema } from './call';
import { cellParamsSchema } from './cell';
import { locationParamsSchema } from './location';
import { nfcParamsSchema } from './nfc';
import { notificationParamsSchema } from './notification';
import { orientationParamsSchema } from './orientation';
import { radioParamsSchema } from './radio';
import { screenParamsSchema } from './screen';
import { smsParamsSchema } from './sms';
import { timeParamsSchema } from './time';
import { wifiParamsSchema } from './wifi';

const commonFields = {
  id: idSchema,
  eventId: idSchema,
  enabled: z.boolean(),
  isNegated: z.boolean(),
};

export const triggerSchema = z.discriminatedUnion('type', [
  z.object({ ...commonFields, type: z.literal('time'), params: timeParamsSchema }),
  z.object({ ...commonFields, type: z.literal('calendar'), params: calendarParamsSchema }),
  z.object({ ...commonFields, type: z.literal('battery'), params: batteryParamsSchema }),
  z.object({ ...commonFields, type: z.literal('call'), params: callParamsSchema }),
  z.object({ ...commonFields, type: z.literal('accessory'), params: accessoryParamsSchema }),
  z.object({ ...commonFields, type: z.literal('wifi'), params: wifiParamsSchema }),
  z.object({ ...commonFields, type: z.literal('screen'), params: screenParamsSchema }),
  z.object({ ...commonFields, type: z.literal('bluetooth'), params: bluetoothParamsSchema }),
  z.object({ ...commonFields, type: z.literal('sms'), params: smsParamsSchema }),
  z.object({ ...commonFields, type: z.literal('notification'), params: notificationParamsSchema }),
  z.object({ ...commonFields, type: z.literal('application'), params: applicationParamsSchema }),
  z.object({ ...commonFields, type: z.literal('location'), params: locationParamsSchema }),
  z.object({ ...commonFields, type: z.literal('orientation'), params: orientationParamsSchema }),
  z.object({ ...commonFields, type: z.literal('cell'), params: cellParamsSchema }),
  z.object({ ...commonFields, type: z.literal('nfc'), params: nfcParamsSchema }),
  z.object({ ...commonFields, type: z.literal('radio'), params: radioParamsSchema }),
  z.object({ ...commonFields, type: z.literal('alarm'), params: alarmParamsSchema }),
]);

export type Trigger = z.infer<typeof triggerSchema>;
export type TriggerType = Trigger['type'];
type TriggerOf<Type extends TriggerType> = Extract<Trigger, { type: Type }>;

type ParamsByType = { [Type in TriggerType]: TriggerOf<Type>['params'] };
export type TriggerParams<Type extends TriggerType = TriggerType> = ParamsByType[Type];

export const TRIGGER_TYPES: readonly TriggerType[] = triggerSchema.options.map(
  (option) => option.shape.type.value,
);
