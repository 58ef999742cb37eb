import range from 'lodash/range';
import { type ReactElement, useState } from 'react';

import {
  createTimeline,
  FORECAST_DAY_COUNT,
  getDayStartMs,
  getTimelineDay,
} from '@/domain/forecast/timeline';
import { useEngineState } from '@/hooks/useEngineState';
import type { Forecast } from '@/hooks/useForecast';
import { useTriggerTextContext } from '@/hooks/useTriggerTextContext';

import type { SpanView } from '../business/span-view';
import { DayChanges } from './DayChanges';
import { SpanSheet } from './SpanSheet';
import { WeekChart } from './WeekChart';

export function WeekForecast({ forecast }: { forecast: Forecast }): ReactElement {
  const log = useEngineState(({ data }) => data.log);
  const textContext = useTriggerTextContext();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [openSpan, setOpenSpan] = useState<SpanView | null>(null);

  const timeline = createTimeline(log, forecast.spans);
  const days = range(FORECAST_DAY_COUNT).map((dayOffset) =>
    getTimelineDay(timeline, getDayStartMs(forecast.fromMs, dayOffset)),
  );
  const selectedDay = days[selectedIndex];
  const context = { profiles: forecast.data.profiles, nowMs: forecast.fromMs, textContext };

  return (
    <>
      <WeekChart
        days={days}
        selectedIndex={selectedIndex}
        context={context}
        onSelectDay={setSelectedIndex}
        onOpenSpan={setOpenSpan}
      />
      {selectedDay && (
        <DayChanges
          key={selectedIndex}
          day={selectedDay}
          context={context}
          onOpenSpan={setOpenSpan}
        />
      )}
      <SpanSheet view={openSpan} onClose={() => setOpenSpan(null)} />
    </>
  );
}
