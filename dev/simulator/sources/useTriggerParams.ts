import type { TriggerParams, TriggerType } from '@/domain/triggers/trigger';
import { useEngineState } from '@/hooks/useEngineState';

/** The params of the saved triggers of `type`, so that a control can offer the values they name. */
export function useTriggerParams<Type extends TriggerType>(type: Type): TriggerParams<Type>[] {
  return useEngineState(({ data }) => data.triggers)
    .filter((trigger) => trigger.type === type)
    .map(({ params }) => params as TriggerParams<Type>);
}
