import { accessoryTrigger } from './accessory';
import { alarmTrigger } from './alarm';
import { applicationTrigger } from './application';
import { batteryTrigger } from './battery';
import { bluetoothTrigger } from './bluetooth';
import { calendarTrigger } from './calendar';
import { callTrigger } from './call';
import { cellTrigger } from './cell';
import { locationTrigger } from './location';
import { nfcTrigger } from './nfc';
import { notificationTrigger } from './notification';
import { orientationTrigger } from './orientation';
import { radioTrigger } from './radio';
import { screenTrigger } from './screen';
import { smsTrigger } from './sms';
import { timeTrigger } from './time';
import { wifiTrigger } from './wifi';
import type { TriggerDefinition } from './definition';
import type { Reading } from './source-state';
import type { Trigger, TriggerParams, TriggerType } from './trigger';

const TRIGGER_DEFINITIONS: {
  [Type in TriggerType]: TriggerDefinition<TriggerParams<Type>, Reading<Type>>;
} = {
  time: timeTrigger,
  calendar: calendarTrigger,
  battery: batteryTrigger,
  call: callTrigger,
  accessory: accessoryTrigger,
  wifi: wifiTrigger,
  screen: screenTrigger,
  bluetooth: bluetoothTrigger,
  sms: smsTrigger,
  notification: notificationTrigger,
  application: applicationTrigger,
  location: locationTrigger,
  orientation: orientationTrigger,
  cell: cellTrigger,
  nfc: nfcTrigger,
  radio: radioTrigger,
  alarm: alarmTrigger,
};

export function getTriggerDefinition<Type extends TriggerType>(
  type: Type,
): TriggerDefinition<TriggerParams<Type>, Reading<Type>> {
  return TRIGGER_DEFINITIONS[type];
}

/** Creates an enabled trigger with default params, which some types require the owner to complete. */
export function createTrigger(type: TriggerType, id: string, eventId: string): Trigger {
  const params = getTriggerDefinition(type).defaultParams;
  return { id, eventId, type, enabled: true, isNegated: false, params } as Trigger;
}

export function isSampled({ type, params }: Trigger): boolean {
  return getTriggerDefinition(type).isSampled?.(params) ?? false;
}
