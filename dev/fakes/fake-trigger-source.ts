import type { SourceState, SourceType } from '@/domain/triggers/source-state';
import { listTriggerPermissions } from '@/platform/permissions/required-permissions';
import type { SourceSupport, TriggerSource } from '@/ports/trigger-source';

import { isGranted } from './fake-permissions';
import type { PhoneState, PhoneStore } from './phone-state';

function getSupport(state: PhoneState, type: SourceType): SourceSupport {
  if (state.unsupportedSources.includes(type)) return 'unsupported';
  const isAllowed = listTriggerPermissions(type, state.apiLevel).every((id) =>
    isGranted(state, id),
  );
  return isAllowed && !state.deniedSources.includes(type) ? 'ok' : 'denied';
}

function getSourceState<Type extends SourceType>(state: PhoneState, type: Type): SourceState<Type> {
  const support = getSupport(state, type);
  if (support !== 'ok') return { status: support };
  const reading = state.readings[type];
  return reading ? { status: 'available', reading } : { status: 'noAnswer' };
}

/** Keeps one entry in `subscribedTypes` for each live subscription. */
export function createFakeTriggerSource(
  store: PhoneStore,
  subscribedTypes: SourceType[],
): TriggerSource {
  return {
    isSupported: (type) => Promise.resolve(getSupport(store.getState(), type)),
    current: (type) => Promise.resolve(getSourceState(store.getState(), type)),
    subscribe(type, _params, listener) {
      subscribedTypes.push(type);
      const unsubscribe = store.subscribe((state, previous) => {
        const isChanged =
          state.readings[type] !== previous.readings[type] ||
          getSupport(state, type) !== getSupport(previous, type);
        if (isChanged) listener(getSourceState(state, type));
      });
      return () => {
        subscribedTypes.splice(subscribedTypes.indexOf(type), 1);
        unsubscribe();
      };
    },
  };
}
