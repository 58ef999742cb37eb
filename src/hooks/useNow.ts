import { useSyncExternalStore } from 'react';

import { useApp } from './useApp';

const TICK_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The clock, rounded down to `resolutionMs`. It renders again when that value changes. */
export function useNow(resolutionMs: number): number {
  const { clock } = useApp().services;
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getNowMs() / resolutionMs) * resolutionMs,
  );
}
