import { MINUTE_MS } from '@/domain/timestamps';

import type { FakePhone } from '../fakes/fake-phone';
import type { PhoneState } from '../fakes/phone-state';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;
const TICK_INTERVAL_MS = 250;

export type PhoneClock = {
  /** Lets time pass until `atMs`; alarms and periodic checks fire at their exact times. */
  advanceTo: (atMs: number) => Promise<void>;
  /** Sets the clock as the owner would: nothing fires in between. */
  setTime: (atMs: number) => Promise<void>;
  setRunning: (isClockRunning: boolean) => void;
};

export function getBaseMs({ isClockRunning }: Pick<PhoneState, 'isClockRunning'>): number {
  return isClockRunning ? Date.now() : 0;
}

export function startPhoneClock(phone: FakePhone): PhoneClock {
  const getNowMs = (): number => phone.services.clock.getNowMs();
  let nextCheckMs = getNowMs() + CHECK_INTERVAL_MS;

  async function advanceTo(atMs: number): Promise<void> {
    while (nextCheckMs <= atMs) {
      const checkMs = nextCheckMs;
      nextCheckMs += CHECK_INTERVAL_MS;
      await phone.advanceClock(checkMs);
      if (phone.getState().isBackgroundRequired) await phone.engine.runCheck();
    }
    await phone.advanceClock(atMs);
  }

  setInterval(() => {
    if (phone.getState().isClockRunning) void advanceTo(getNowMs());
  }, TICK_INTERVAL_MS);

  return {
    advanceTo,
    async setTime(atMs) {
      nextCheckMs = atMs + CHECK_INTERVAL_MS;
      phone.updateState({ clockOffsetMs: atMs - getBaseMs(phone.getState()) });
      await phone.engine.handleClockChange();
      await phone.engine.waitUntilIdle();
    },
    setRunning(isClockRunning) {
      const clockOffsetMs = getNowMs() - getBaseMs({ isClockRunning });
      phone.updateState({ isClockRunning, clockOffsetMs });
    },
  };
}
