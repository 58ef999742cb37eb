import type { SourceType } from '@/domain/triggers/source-state';
import type { Clock } from '@/ports/clock';

import { accessoryAdapter } from './adapters/accessory';
import { alarmAdapter } from './adapters/alarm';
import { applicationAdapter } from './adapters/application';
import { type BatteryLibrary, createBatteryAdapter } from './adapters/battery';
import { bluetoothAdapter } from './adapters/bluetooth';
import { type CalendarLibrary, createCalendarAdapter } from './adapters/calendar';
import { callAdapter } from './adapters/call';
import { cellAdapter } from './adapters/cell';
import { createLocationAdapter, type LocationLibrary } from './adapters/location';
import { nfcAdapter } from './adapters/nfc';
import { notificationAdapter } from './adapters/notification';
import { createOrientationAdapter } from './adapters/orientation';
import { smsAdapter } from './adapters/sms';
import { wifiAdapter } from './adapters/wifi';
import { createAnswer, type SourceAdapter } from './source-adapter';

export type SourceAdapters = { [Type in SourceType]: SourceAdapter<Type> };

type Libraries = { battery: BatteryLibrary; calendar: CalendarLibrary; location: LocationLibrary };

export function createSourceAdapters(libraries: Libraries, clock: Clock): SourceAdapters {
  return {
    accessory: accessoryAdapter,
    alarm: alarmAdapter,
    application: applicationAdapter,
    battery: createBatteryAdapter(libraries.battery),
    bluetooth: bluetoothAdapter,
    calendar: createCalendarAdapter(libraries.calendar, clock),
    call: callAdapter,
    cell: cellAdapter,
    location: createLocationAdapter(libraries.location, clock),
    nfc: nfcAdapter,
    notification: notificationAdapter,
    orientation: createOrientationAdapter(),
    radio: { convertSnapshot: createAnswer },
    screen: { convertSnapshot: createAnswer },
    sms: smsAdapter,
    wifi: wifiAdapter,
  };
}
