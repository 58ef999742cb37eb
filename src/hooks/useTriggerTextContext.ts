import { useMemo } from 'react';

import type { TriggerTextContext } from '@/text/trigger-text';

import { useCatalog } from './useCatalog';
import { useLocale } from './useLocale';

/** Loads three catalogs, so call it once per list and pass the result to the rows. */
export function useTriggerTextContext(): TriggerTextContext {
  const { languageTag, uses24HourClock, firstWeekday } = useLocale();
  const apps = useCatalog('apps');
  const bluetoothDevices = useCatalog('bluetoothDevices');
  const calendars = useCatalog('calendars');

  return useMemo(
    () => ({
      locale: { languageTag, uses24HourClock, firstWeekday },
      apps,
      bluetoothDevices,
      calendars,
    }),
    [languageTag, uses24HourClock, firstWeekday, apps, bluetoothDevices, calendars],
  );
}
