import * as fc from 'fast-check';

import type { ProfileSettings } from '@/domain/settings/profile-settings';
import type { SettingValues } from '@/domain/settings/setting-values';
import { MINUTE_MS } from '@/domain/timestamps';

import type { FakePhone } from '../../dev/fakes/fake-phone';
import type { EventSeed, ProfileSeed, TriggerSeed } from '../../dev/fakes/seed-data';
import { createWifiReading, createWifiTrigger, createWindow, startPhone } from './phone';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 150 };

/** The "home" profile agrees with these. */
export const INITIAL_VALUES = {
  ringerMode: 'ring',
  'volumes.ring': 60,
  brightness: 70,
  autoSync: true,
  autoRotate: false,
} satisfies SettingValues;

const HOME: ProfileSeed = { id: 'home', settings: { ringerMode: 'ring', brightness: 70 } };
const PROFILE_IDS = ['p0', 'p1', 'p2', 'p3'];
const EVENT_IDS = ['e0', 'e1', 'e2', 'e3', 'e4'];

const settingsArbitrary: fc.Arbitrary<ProfileSettings> = fc.record(
  {
    ringerMode: fc.constantFrom('ring', 'vibrate', 'silent', 'dnd'),
    volumes: fc.record({ ring: fc.integer({ min: 0, max: 100 }) }),
    brightness: fc.integer({ min: 0, max: 100 }),
    autoSync: fc.boolean(),
    autoRotate: fc.boolean(),
  },
  { requiredKeys: [] },
);

const hourArbitrary = fc
  .integer({ min: 0, max: 23 })
  .map((hour) => `${String(hour).padStart(2, '0')}:00`);
const ssidArbitrary = fc.constantFrom('Office', 'Cafe');
const profileIdArbitrary = fc.constantFrom(...PROFILE_IDS);

const triggerArbitrary: fc.Arbitrary<TriggerSeed> = fc.oneof(
  fc.tuple(hourArbitrary, hourArbitrary).map(([start, end]) => createWindow(start, end)),
  ssidArbitrary.map(createWifiTrigger),
  fc.integer({ min: 10, max: 90 }).map((maxPct) => ({
    type: 'battery' as const,
    params: { minPct: 0, maxPct, charging: 'any' as const },
  })),
);

const eventArbitrary = fc.record({
  priority: fc.integer({ min: -1, max: 1 }),
  startProfileId: fc.option(profileIdArbitrary, { freq: 8 }),
  endProfileId: fc.option(profileIdArbitrary, { freq: 2 }),
  undoPrevious: fc.boolean(),
  ignoreManual: fc.boolean(),
  matchMode: fc.constantFrom('all', 'any'),
  delaySec: fc.constantFrom(0, 0, 600),
  endDelaySec: fc.constantFrom(0, 0, 600),
  triggers: fc.array(triggerArbitrary, { minLength: 1, maxLength: 2 }),
});

type RandomSetup = { profiles: ProfileSeed[]; events: EventSeed[] };

export const setupArbitrary: fc.Arbitrary<RandomSetup> = fc.record({
  profiles: fc
    .tuple(...PROFILE_IDS.map((id) => settingsArbitrary.map((settings) => ({ id, settings }))))
    .map((profiles) => [HOME, ...profiles]),
  events: fc.tuple(...EVENT_IDS.map((id) => eventArbitrary.map((event) => ({ id, ...event })))),
});

const signalArbitrary = fc.oneof(
  fc.record({ type: fc.constant('wifi'), ssid: fc.option(ssidArbitrary, { freq: 3 }) }),
  fc.record({ type: fc.constant('battery'), levelPct: fc.integer({ min: 0, max: 100 }) }),
  fc.record({ type: fc.constant('wifiDropout') }),
);

const waitArbitrary = fc.record({
  type: fc.constant('wait'),
  minutes: fc.integer({ min: 1, max: 400 }),
});

const tapArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('activate'),
    profileId: profileIdArbitrary,
    source: fc.constantFrom('manual', 'widget', 'shortcut'),
    minutes: fc.option(fc.integer({ min: 1, max: 120 }), { freq: 2 }),
  }),
  fc.record({ type: fc.constant('resume') }),
);

const switchArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('switchEvent'),
    eventId: fc.constantFrom(...EVENT_IDS),
    isOn: fc.boolean(),
  }),
  fc.record({ type: fc.constant('switchAll'), isOn: fc.boolean() }),
);

export const automaticStepArbitrary = fc.oneof(signalArbitrary, waitArbitrary);
export const instantStepArbitrary = fc.oneof(signalArbitrary, tapArbitrary);
export const stepArbitrary = fc.oneof(
  signalArbitrary,
  waitArbitrary,
  tapArbitrary,
  switchArbitrary,
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function startRandomPhone(setup: RandomSetup) {
  const readings = { wifi: createWifiReading(null), battery: { levelPct: 100, isCharging: false } };
  return startPhone({ ...setup, state: { deviceValues: INITIAL_VALUES, readings } });
}

/** Issues the step's command before it returns, so that callers can interleave steps. */
export function runStep(phone: FakePhone, step: Step): Promise<unknown> {
  const nowMs = phone.services.clock.getNowMs();
  switch (step.type) {
    case 'wifi':
      return phone.setReading('wifi', createWifiReading(step.ssid));
    case 'wifiDropout':
      return phone.setReading('wifi', null);
    case 'battery':
      return phone.setReading('battery', { levelPct: step.levelPct, isCharging: false });
    case 'wait':
      return phone.advanceClock(nowMs + step.minutes * MINUTE_MS);
    case 'activate': {
      const untilMs = step.minutes === null ? undefined : nowMs + step.minutes * MINUTE_MS;
      return phone.engine.activateProfile(step.profileId, { source: step.source, untilMs });
    }
    case 'resume':
      return phone.engine.resumeEvents();
    case 'switchEvent':
      return phone.engine.setEventEnabled(step.eventId, step.isOn);
    case 'switchAll':
      return phone.engine.setEventsEnabled(step.isOn);
  }
}
