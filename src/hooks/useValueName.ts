import { useEffect, useState } from 'react';

import { type DeviceItem, getSettingItem } from '@/domain/device-items';
import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';

import { useApp } from './useApp';
import { useCatalog } from './useCatalog';
import { useSoundTitle } from './useSoundTitle';

type ValueName = { name: string | undefined; isMissing: boolean };

function useIsImageMissing(uri: string | undefined): boolean {
  const { catalogs } = useApp().services;
  const [missingUri, setMissingUri] = useState<string>();
  useEffect(() => {
    if (uri === undefined) return;
    void catalogs
      .hasImage(uri)
      .catch(() => false)
      .then((exists) => !exists && setMissingUri(uri));
  }, [catalogs, uri]);
  return uri !== undefined && uri === missingUri;
}

/** The name of the app or sound that `value` refers to, and whether this phone lacks the item. */
export function useValueName(key: SettingKey, value: SettingValue | undefined): ValueName {
  const item = value === undefined ? null : getSettingItem({ key, value });
  const getId = (kind: DeviceItem['kind']): string | undefined =>
    item?.kind === kind ? item.id : undefined;

  const apps = useCatalog('apps', item?.kind === 'app');
  const soundTitle = useSoundTitle(getId('sound'));
  const isImageMissing = useIsImageMissing(getId('image'));

  if (item?.kind !== 'app') {
    return { name: soundTitle ?? undefined, isMissing: soundTitle === null || isImageMissing };
  }
  const app = apps?.find(({ id }) => id === item.id);
  return { name: app?.name, isMissing: apps !== undefined && !app };
}
