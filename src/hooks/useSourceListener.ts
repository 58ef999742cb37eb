import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { groupByKey } from '@/domain/collections';
import type { SourceState, SourceType } from '@/domain/triggers/source-state';
import type { TriggerParams } from '@/domain/triggers/trigger';
import type { TriggerSource } from '@/ports/trigger-source';
import type { Unsubscribe } from '@/ports/unsubscribe';

import { useApp } from './useApp';
import { useEngineState } from './useEngineState';

export type SourceRequest<Type extends SourceType> = { type: Type; params: TriggerParams<Type> };

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Reports the present state of a source, and then each change. */
function watchSource<Type extends SourceType>(
  triggerSource: TriggerSource,
  type: Type,
  params: TriggerParams<Type>[],
  listener: (state: SourceState<Type>) => void,
): Unsubscribe {
  let isReadObsolete = false;
  const unsubscribe = triggerSource.subscribe(type, params, (state) => {
    isReadObsolete = true;
    listener(state);
  });
  void triggerSource
    .current(type)
    .catch((): SourceState<Type> => ({ status: 'noAnswer' }))
    .then((state) => isReadObsolete || listener(state));
  return () => {
    isReadObsolete = true;
    unsubscribe();
  };
}

/**
 * Reads the sources of `requests` while the app is in the foreground, and again when a permission
 * changes. It resubscribes when the identity of `requests` changes.
 */
export function useSourceListener<Type extends SourceType>(
  requests: readonly SourceRequest<Type>[],
  listener: (state: SourceState<Type>, type: Type) => void,
): void {
  const { triggerSource } = useApp().services;
  const capabilities = useEngineState((state) => state.capabilities);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const reportState = useEffectEvent(listener);

  useEffect(() => {
    if (isInBackground) return;
    const unsubscribes = [...groupByKey(requests, ({ type }) => type)].map(([type, group]) =>
      watchSource(
        triggerSource,
        type,
        group.map(({ params }) => params),
        (state) => reportState(state, type),
      ),
    );
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [triggerSource, requests, capabilities, isInBackground]);
}
