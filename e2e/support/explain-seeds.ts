import { MAX_STARTS_PER_MINUTE } from '@/domain/events/loop-guard';

import type { EventSeed, Seed } from '../../dev/fakes/seed-data';
import { SAMPLE_EVENTS, SAMPLE_PROFILES } from '../../dev/sample-data';
import type { AppDriver } from './app-driver';

/** The sample setup with every event enabled, so that each day has several profiles. */
export const FULL_WEEK_SEED: Seed = {
  profiles: SAMPLE_PROFILES,
  events: SAMPLE_EVENTS.map((event) => ({ ...event, state: 'waiting' })),
  appSettings: { activeProfileId: 'home' },
};

const FLAWED_EVENTS: EventSeed[] = [
  {
    id: 'low-battery',
    name: 'Low battery',
    startProfileId: 'saver',
    triggers: [{ type: 'battery', params: { minPct: 0, maxPct: 20, charging: 'any' } }],
  },
  {
    id: 'lunch',
    name: 'Lunch',
    startProfileId: 'home',
    undoPrevious: true,
    delaySec: 3600,
    triggers: [{ type: 'time', params: { days: [1, 2, 3, 4, 5], start: '12:00', end: '12:30' } }],
  },
];

/** Two events and one profile that the setup check reports. */
export const FLAWED_SEED: Seed = {
  profiles: [
    ...SAMPLE_PROFILES,
    {
      id: 'outdoors',
      name: 'Outdoors',
      icon: 'walk',
      settings: { ringerMode: 'ring', volumes: { ring: 0 } },
    },
  ],
  events: [...SAMPLE_EVENTS.filter(({ id }) => id === 'office-hours'), ...FLAWED_EVENTS],
};

/** An event that switches off the radio which starts it. */
export const LOOPING_SEED: Seed = {
  profiles: [{ id: 'offline', name: 'Offline', settings: { wifi: false } }],
  events: [
    {
      id: 'save-power',
      name: 'Save power',
      startProfileId: 'offline',
      undoPrevious: true,
      triggers: [{ type: 'radio', params: { radioStates: { wifi: true } } }],
    },
  ],
};

/** Switches Wi-Fi off and on as the event of `LOOPING_SEED` and its undo do on a phone. */
export async function startRepeatedly(app: AppDriver): Promise<void> {
  for (let startCount = 0; startCount < MAX_STARTS_PER_MINUTE; startCount += 1) {
    await app.setReading('radio', { wifi: false });
    await app.setReading('radio', { wifi: true });
  }
}
