import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PHONE_STATE_KEY } from '../../dev/browser-phone/storage-keys';
import { createFakeStorage } from '../../dev/fakes/fake-storage';
import type { PhoneState } from '../../dev/fakes/phone-state';
import { type Seed, storeSeed } from '../../dev/fakes/seed-data';
import { createSamplePhoneState } from '../../dev/sample-phone';

/** A Monday. */
const DEFAULT_START_TIME = '2027-01-11T10:24';

export type InitialStorage = {
  seed?: Seed;
  /** Laid over the sample phone; `readings` and `deviceValues` merge by key. */
  state?: Partial<PhoneState>;
  /** The local time at which the clock stands. */
  time?: string;
  /** Raw values by storage key, written after the seed. */
  storage?: Record<string, string>;
};

/** Replaces the browser's storage on the next navigation only, so that a reload keeps the data. */
export async function setInitialStorage(page: Page, options: InitialStorage): Promise<void> {
  const { seed, state, time = DEFAULT_START_TIME, storage = {} } = options;
  const values = new Map<string, string>();
  if (seed) await storeSeed(createFakeStorage(values), seed);
  values.set(PHONE_STATE_KEY, JSON.stringify(createSamplePhoneState(Date.parse(time), state)));

  await page.addInitScript(
    ({ entries, markerKey }) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem(markerKey)) return;
      sessionStorage.setItem(markerKey, 'applied');
      localStorage.clear();
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    { entries: [...values, ...Object.entries(storage)], markerKey: randomUUID() },
  );
}
