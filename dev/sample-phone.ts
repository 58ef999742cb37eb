import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfDay } from 'date-fns/startOfDay';
import pick from 'lodash/pick';
import range from 'lodash/range';

import type { SettingValues } from '@/domain/settings/setting-values';
import type { CalendarEntry } from '@/domain/triggers/calendar';
import { RADIOS } from '@/domain/triggers/radio';
import type { Reading, SourceType } from '@/domain/triggers/source-state';

import type { PhoneState } from './fakes/phone-state';
import { SAMPLE_CATALOGS } from './sample-catalogs';

const CALENDAR_DAY_COUNT = 28;

export const SAMPLE_DEVICE_VALUES: SettingValues = {
  ringerMode: 'ring',
  'volumes.ring': 60,
  'volumes.notification': 60,
  'volumes.media': 50,
  'volumes.alarm': 80,
  'volumes.call': 70,
  'volumes.system': 60,
  speakerphone: false,
  ringtoneUri: 'content://media/internal/audio/media/2',
  notificationSoundUri: 'content://media/internal/audio/media/1',
  alarmSoundUri: 'content://media/internal/audio/media/4',
  airplane: false,
  autoSync: true,
  mobileData: true,
  networkType: 'auto',
  wifi: true,
  bluetooth: true,
  gps: true,
  nfc: true,
  hotspot: false,
  screenTimeoutSec: 60,
  brightness: 60,
  autoRotate: true,
  lockscreen: true,
};

/** A meeting from 14:00 to 15:00 on each working day. */
function listCalendarEntries(nowMs: number): CalendarEntry[] {
  return range(CALENDAR_DAY_COUNT)
    .map((dayOffset) => addDays(startOfDay(nowMs), dayOffset))
    .filter((day) => !isWeekend(day))
    .map((day) => ({
      calendarId: '1',
      title: 'Team meeting',
      startAt: addHours(day, 14).toISOString(),
      endAt: addHours(day, 15).toISOString(),
      isAllDay: false,
      isBusy: true,
    }));
}

export function createSampleReadings(
  nowMs: number,
  deviceValues: SettingValues,
): { [Type in SourceType]: Reading<Type> } {
  return {
    calendar: { entries: listCalendarEntries(nowMs) },
    battery: { levelPct: 80, isCharging: false },
    call: { callState: 'idle', phoneNumber: null, missedCalls: [] },
    accessory: { accessories: [] },
    wifi: { connectedSsid: 'Office', nearbySsids: ['Office', 'Cafe'] },
    screen: { isOn: true, isLocked: false },
    bluetooth: { connectedAddresses: [] },
    sms: { messages: [] },
    notification: { notifications: [] },
    application: { foregroundAppId: null },
    location: { lat: 52.52, lon: 13.405, accuracyM: 15 },
    orientation: { position: 'portrait' },
    cell: { cellId: '4G-4021-118734' },
    nfc: { scans: [] },
    radio: pick(deviceValues, RADIOS),
    alarm: { nextAlarmAt: null },
  };
}

/** A phone on the office network whose clock stands at `nowMs`. `overrides` merge by key. */
export function createSamplePhoneState(
  nowMs: number,
  overrides: Partial<PhoneState> = {},
): Partial<PhoneState> {
  const deviceValues = { ...SAMPLE_DEVICE_VALUES, ...overrides.deviceValues };
  return {
    clockOffsetMs: nowMs,
    catalogs: SAMPLE_CATALOGS,
    ...overrides,
    deviceValues,
    readings: { ...createSampleReadings(nowMs, deviceValues), ...overrides.readings },
  };
}
