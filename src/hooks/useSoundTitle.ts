import { useEffect, useState } from 'react';

import { useApp } from './useApp';

/** Undefined while it loads or without a `uri`; null when the sound is not on this phone. */
export function useSoundTitle(uri: string | null | undefined): string | null | undefined {
  const { catalogs } = useApp().services;
  const [sound, setSound] = useState<{ uri: string; title: string | null }>();

  useEffect(() => {
    if (!uri) return;
    let isCurrent = true;
    void catalogs
      .getSoundTitle(uri)
      .catch(() => null)
      .then((title) => isCurrent && setSound({ uri, title }));
    return () => {
      isCurrent = false;
    };
  }, [catalogs, uri]);

  return sound?.uri === uri ? sound?.title : undefined;
}
