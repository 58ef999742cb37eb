import type { ComponentType, ReactElement } from 'react';

import type { ParamErrors } from '@/domain/triggers/param-errors';
import type { Trigger, TriggerType } from '@/domain/triggers/trigger';

import { AccessBanner } from './AccessBanner';
import { AccessoryFields } from './fields/AccessoryFields';
import { AlarmFields } from './fields/AlarmFields';
import { ApplicationFields } from './fields/ApplicationFields';
import { BatteryFields } from './fields/BatteryFields';
import { BluetoothFields } from './fields/BluetoothFields';
import { CalendarFields } from './fields/CalendarFields';
import { CallFields } from './fields/CallFields';
import { CellFields } from './fields/CellFields';
import { LocationFields } from './fields/LocationFields';
import { NfcFields } from './fields/NfcFields';
import { NotificationFields } from './fields/NotificationFields';
import { OrientationFields } from './fields/OrientationFields';
import { RadioFields } from './fields/RadioFields';
import { ScreenFields } from './fields/ScreenFields';
import { SmsFields } from './fields/SmsFields';
import { TimeFields } from './fields/TimeFields';
import { WifiFields } from './fields/WifiFields';
import type { FieldsProps } from './fields/fields-props';

const FIELDS_BY_TYPE: { [Type in TriggerType]: ComponentType<FieldsProps<Type>> } = {
  time: TimeFields,
  calendar: CalendarFields,
  battery: BatteryFields,
  call: CallFields,
  accessory: AccessoryFields,
  wifi: WifiFields,
  screen: ScreenFields,
  bluetooth: BluetoothFields,
  sms: SmsFields,
  notification: NotificationFields,
  application: ApplicationFields,
  location: LocationFields,
  orientation: OrientationFields,
  cell: CellFields,
  nfc: NfcFields,
  radio: RadioFields,
  alarm: AlarmFields,
};

function FieldsOfType<Type extends TriggerType>({
  type,
  ...fieldsProps
}: FieldsProps<Type> & { type: Type }): ReactElement {
  const Fields: ComponentType<FieldsProps<Type>> = FIELDS_BY_TYPE[type];
  return <Fields {...fieldsProps} />;
}

type TriggerParamsFieldsProps = {
  trigger: Trigger;
  onChange: (trigger: Trigger) => void;
  errors?: ParamErrors;
};

/** The cards that edit `trigger.params`, below a banner when the trigger lacks access. */
export function TriggerParamsFields({
  trigger,
  onChange,
  errors = {},
}: TriggerParamsFieldsProps): ReactElement {
  return (
    <>
      <AccessBanner type={trigger.type} />
      <FieldsOfType
        type={trigger.type}
        params={trigger.params}
        errors={errors}
        onChange={(changes) =>
          onChange({ ...trigger, params: { ...trigger.params, ...changes } } as Trigger)
        }
      />
    </>
  );
}
