import type { AppData } from '@/domain/app-data';
import type { EventState } from '@/domain/events/event';
import { findTimedLayer } from '@/domain/layers/layer';
import type { Locale } from '@/ports/locale';

import { formatNames } from './list-text';
import { formatTime } from './time-text';

export const NO_ACTIVE_PROFILE = 'No active profile';

/** One line for the notification and the one-row widget: "Until 07:00 · Running: Bedtime". */
export function formatEventsStatus(
  { events, appSettings, runtime }: AppData,
  locale: Locale,
): string {
  const listEvents = (label: string, state: EventState): string | false => {
    const names = events.filter((event) => event.state === state).map(({ name }) => name);
    return names.length > 0 && `${label}: ${formatNames(names)}`;
  };
  const timedLayer = findTimedLayer(runtime.layers);
  const parts = [
    timedLayer && `Until ${formatTime(Date.parse(timedLayer.endAt), locale)}`,
    listEvents('Running', 'running'),
    listEvents('Paused', 'paused'),
    !appSettings.eventsEnabled && 'Events are off',
  ];
  return parts.filter(Boolean).join(' · ') || 'No events running';
}
