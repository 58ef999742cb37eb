import type { SourceState, SourceType } from '@/domain/triggers/source-state';
import type { TriggerParams } from '@/domain/triggers/trigger';

import type { Unsubscribe } from './unsubscribe';

export type SourceSupport = 'ok' | 'unsupported' | 'denied';

export interface TriggerSource {
  isSupported(type: SourceType): Promise<SourceSupport>;
  /**
   * Calls `listener` on each change. `params` lists the triggers that the caller evaluates, which
   * tells the source how much to sample; it may be empty. A type can have several subscribers.
   */
  subscribe<Type extends SourceType>(
    type: Type,
    params: readonly TriggerParams<Type>[],
    listener: (state: SourceState<Type>) => void,
  ): Unsubscribe;
  /** Reads the present state without waiting for a scan or a location fix. */
  current<Type extends SourceType>(type: Type): Promise<SourceState<Type>>;
}
