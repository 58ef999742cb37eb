import type { AppSettings } from '@/domain/app-settings';

import type { Seed } from '../../dev/fakes/seed-data';
import { SAMPLE_EVENTS, SAMPLE_PROFILES, SAMPLE_SEED } from '../../dev/sample-data';

export function createEventListSeed(appSettings: Partial<AppSettings> = {}): Seed {
  return { ...SAMPLE_SEED, appSettings: { editorView: 'events', ...appSettings } };
}

export function createLargeSeed(profileCount: number): Seed {
  return {
    profiles: Array.from({ length: profileCount }, (_, index) => ({
      ...SAMPLE_PROFILES[index % SAMPLE_PROFILES.length],
      id: `profile-${index + 1}`,
      name: `Profile ${index + 1}`,
      sourceProfileId: null,
    })),
  };
}

/** "Office hours" runs at the default time and ignores manual activation. */
export const OVERRIDING_SEED: Seed = {
  profiles: SAMPLE_PROFILES,
  events: SAMPLE_EVENTS.map((event) => ({ ...event, ignoreManual: true })),
};
