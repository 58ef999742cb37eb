import type { AccessoryReading } from './accessory';
import type { AlarmReading } from './alarm';
import type { ApplicationReading } from './application';
import type { BatteryReading } from './battery';
import type { BluetoothReading } from './bluetooth';
import type { CalendarReading } from './calendar';
import type { CallReading } from './call';
import type { CellReading } from './cell';
import type { LocationReading } from './location';
import type { NfcReading } from './nfc';
import type { NotificationReading } from './notification';
import type { OrientationReading } from './orientation';
import type { RadioReading } from './radio';
import type { ScreenReading } from './screen';
import type { SmsReading } from './sms';
import type { WifiReading } from './wifi';
import { TRIGGER_TYPES, type TriggerType } from './trigger';

type ReadingByType = {
  time: null;
  calendar: CalendarReading;
  battery: BatteryReading;
  call: CallReading;
  accessory: AccessoryReading;
  wifi: WifiReading;
  screen: ScreenReading;
  bluetooth: BluetoothReading;
  sms: SmsReading;
  notification: NotificationReading;
  application: ApplicationReading;
  location: LocationReading;
  orientation: OrientationReading;
  cell: CellReading;
  nfc: NfcReading;
  radio: RadioReading;
  alarm: AlarmReading;
};

export type Reading<Type extends TriggerType = TriggerType> = ReadingByType[Type];

/** The trigger types that have a source; the time trigger reads the clock. */
export type SourceType = Exclude<TriggerType, 'time'>;

export const SOURCE_TYPES: readonly SourceType[] = TRIGGER_TYPES.filter((type) => type !== 'time');

export type SourceState<Type extends TriggerType = TriggerType> =
  | { status: 'available'; reading: Reading<Type> }
  | { status: 'noAnswer' | 'denied' | 'unsupported' };

/** A type is missing while nothing reads its source. */
export type SourceStates = Partial<Record<SourceType, SourceState>>;
