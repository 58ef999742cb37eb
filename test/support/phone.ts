import type { SettingValues } from '@/domain/settings/setting-values';
import { getState } from '@/engine/store';
import type { Services } from '@/ports/services';

import { createFakePhone, type FakePhone } from '../../dev/fakes/fake-phone';
import type { PhoneState } from '../../dev/fakes/phone-state';
import {
  type ProfileSeed,
  type Seed,
  storeSeed,
  type TriggerSeed,
} from '../../dev/fakes/seed-data';

export const DEVICE_VALUES: SettingValues = {
  ringerMode: 'ring',
  'volumes.ring': 60,
  brightness: 70,
  autoSync: true,
  bluetooth: false,
};

export const PROFILES: ProfileSeed[] = [
  { id: 'home', settings: { ringerMode: 'ring' } },
  { id: 'work', settings: { ringerMode: 'vibrate' } },
  { id: 'meeting', settings: { ringerMode: 'silent' } },
  { id: 'night', settings: { ringerMode: 'dnd', brightness: 10 } },
  { id: 'saver', settings: { brightness: 15, autoSync: false } },
  { id: 'loud', settings: { ringerMode: 'ring', volumes: { ring: 100 } } },
  { id: 'car', settings: { bluetooth: true, launchAppId: 'com.example.maps' } },
];

/** A local time on Monday 11 January 2027, or `dayOffset` days later. */
export function getTimeMs(time: string, dayOffset = 0) {
  return new Date(`2027-01-${11 + dayOffset}T${time}`).getTime();
}

export function createWindow(start: string, end: string): TriggerSeed {
  return { type: 'time', params: { days: [0, 1, 2, 3, 4, 5, 6], start, end } };
}

export function createWifiTrigger(ssid: string): TriggerSeed {
  return { type: 'wifi', params: { ssids: [ssid], mode: 'connected' } };
}

export function createWifiReading(connectedSsid: string | null) {
  return { connectedSsid, nearbySsids: [] };
}

export const OFFICE_EVENT = {
  id: 'office',
  startProfileId: 'work',
  undoPrevious: true,
  triggers: [createWindow('09:00', '17:00')],
};

type PhoneOptions = Seed & {
  time?: string;
  state?: Partial<PhoneState>;
  services?: Partial<Services>;
};

/** A phone on the "home" profile at 08:00, whose app has not started yet. */
export async function createPhone({ time = '08:00', state, services, ...seed }: PhoneOptions = {}) {
  const phone = createFakePhone({
    state: { clockOffsetMs: getTimeMs(time), deviceValues: DEVICE_VALUES, ...state },
    services,
  });
  await storeSeed(phone.services.storage, {
    profiles: PROFILES,
    ...seed,
    appSettings: { activeProfileId: 'home', ...seed.appSettings },
  });
  return phone;
}

export async function startPhone(options: PhoneOptions = {}) {
  const phone = await createPhone(options);
  await phone.startApp();
  phone.writes.length = 0;
  return phone;
}

export function getData(phone: FakePhone) {
  return getState(phone.engine.store).data;
}

export function getActiveProfileId(phone: FakePhone) {
  return getData(phone).appSettings.activeProfileId;
}

export function getEventState(phone: FakePhone, eventId: string) {
  return getData(phone).events.find(({ id }) => id === eventId)?.state;
}

export function getDeviceValues(phone: FakePhone) {
  return phone.getState().deviceValues;
}

export async function chooseProfile(phone: FakePhone, profileId: string, untilMs?: number) {
  await phone.engine.activateProfile(profileId, { source: 'manual', untilMs });
  await phone.engine.waitUntilIdle();
}

export async function changeByHand(phone: FakePhone, values: SettingValues) {
  await phone.changeState({ deviceValues: { ...getDeviceValues(phone), ...values } });
}

/** Hides the warning that the engine logs for a failed port call. */
export function silenceWarnings() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));
  afterEach(() => void jest.restoreAllMocks());
}
