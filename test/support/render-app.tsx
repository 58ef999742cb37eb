import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppContext } from '@/hooks/app-context';
import type { Services } from '@/ports/services';

import { createFakePhone } from '../../dev/fakes/fake-phone';
import type { PhoneState } from '../../dev/fakes/phone-state';
import { type Seed, storeSeed } from '../../dev/fakes/seed-data';
import { createSamplePhoneState } from '../../dev/sample-phone';

type RenderAppOptions = {
  seed?: Seed;
  state?: Partial<PhoneState>;
  services?: Partial<Services>;
  /** The local time at which the phone's clock stands. */
  time?: string;
  route?: string;
};

/** Runs pending promises, animations and timers. */
export function advanceTimers(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app's routes on a started fake phone. `renderRouter` turns fake timers on. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { seed, state, services, time = '2027-01-11T10:24', route = '/' } = options;
  const phone = createFakePhone({
    state: createSamplePhoneState(Date.parse(time), state),
    services,
  });
  if (seed) await storeSeed(phone.services.storage, seed);
  await phone.startApp();

  const dependencies = { engine: phone.engine, services: phone.services };
  function Wrapper({ children }: { children: ReactNode }) {
    return <AppContext value={dependencies}>{children}</AppContext>;
  }
  const router = renderRouter('src/app', { initialUrl: route, wrapper: Wrapper });
  await advanceTimers();
  return { phone, router };
}
