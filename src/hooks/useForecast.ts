import { useEffect, useState } from 'react';

import type { AppData } from '@/domain/app-data';
import {
  generateForecastPoints,
  type ProfileSpan,
  takeUntilNextChange,
  createSpans,
} from '@/domain/forecast/forecast';
import { FORECAST_DAY_COUNT, getDayStartMs } from '@/domain/forecast/timeline';
import type { SourceStates } from '@/domain/triggers/source-state';

import { collectInSlices } from './collect-in-slices';
import { readAllSources } from './read-all-sources';
import { useApp } from './useApp';
import { useEngineState } from './useEngineState';
import { useTodayMs } from './useTodayMs';

/** `spans` with the input from which they were computed. */
export type Forecast = {
  spans: ProfileSpan[];
  data: AppData;
  sources: SourceStates;
  fromMs: number;
};

function hasSameAutomation(previous: AppData, next: AppData): boolean {
  return (
    previous.profiles === next.profiles &&
    previous.events === next.events &&
    previous.triggers === next.triggers &&
    previous.runtime.layers === next.runtime.layers &&
    previous.runtime.triggerStates === next.runtime.triggerStates &&
    previous.appSettings.eventsEnabled === next.appSettings.eventsEnabled
  );
}

/**
 * Undefined until the first result. It is computed again only when the automation, a source or the
 * date changes. The range `today` continues past midnight until it contains a change of profile.
 */
export function useForecast(range: 'today' | 'week'): Forecast | undefined {
  const { clock, triggerSource } = useApp().services;
  const data = useEngineState((state) => state.data, hasSameAutomation);
  const subscribedSources = useEngineState((state) => state.sources);
  const todayMs = useTodayMs();
  const [forecast, setForecast] = useState<Forecast>();

  useEffect(() => {
    const controller = new AbortController();
    async function updateForecast(): Promise<void> {
      const sources = await readAllSources(data, subscribedSources, triggerSource);
      const fromMs = clock.getNowMs();
      const toMs = getDayStartMs(fromMs, FORECAST_DAY_COUNT);
      const minEndMs = range === 'today' ? getDayStartMs(fromMs, 1) : toMs;
      const points = await collectInSlices(
        takeUntilNextChange(generateForecastPoints(data, sources, fromMs, toMs), minEndMs),
        controller.signal,
      );
      if (points) setForecast({ spans: createSpans(points, toMs), data, sources, fromMs });
    }
    void updateForecast();
    return () => controller.abort();
  }, [clock, triggerSource, data, subscribedSources, todayMs, range]);

  return forecast;
}
