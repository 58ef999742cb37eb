import { useEffect, useState } from 'react';

import type { CatalogItem } from '@/ports/device-catalogs';

import { useApp } from './useApp';
import { useEngineState } from './useEngineState';

const LIST_METHODS = {
  apps: 'listApps',
  bluetoothDevices: 'listBluetoothDevices',
  calendars: 'listCalendars',
} as const;

/** Undefined while it loads or while `isNeeded` is false. It loads again when a permission changes. */
export function useCatalog(
  name: keyof typeof LIST_METHODS,
  isNeeded = true,
): CatalogItem[] | undefined {
  const { catalogs } = useApp().services;
  const capabilities = useEngineState((state) => state.capabilities);
  const [items, setItems] = useState<CatalogItem[]>();

  useEffect(() => {
    if (!isNeeded) return;
    let isCurrent = true;
    void catalogs[LIST_METHODS[name]]()
      .catch(() => [])
      .then((loadedItems) => isCurrent && setItems(loadedItems));
    return () => {
      isCurrent = false;
    };
  }, [catalogs, name, isNeeded, capabilities]);

  return items;
}
