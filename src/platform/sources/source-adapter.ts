import type { Reading, SourceState, SourceType } from '@/domain/triggers/source-state';
import type { TriggerParams } from '@/domain/triggers/trigger';

import type { SourceSnapshots } from '../../../modules/attune-device/src/source-snapshots';
import type { SamplingOptions } from '../../../modules/attune-device/src/sources-module';

export type Snapshot<Type extends SourceType> = SourceSnapshots[Type];

type SourceResult<Type extends SourceType> = {
  state: SourceState<Type>;
  /** Requests another read, for a state that can change without a signal from Android. */
  refreshDelayMs?: number;
};

/** Interprets one Kotlin source. `params` holds the triggers of all subscribers. */
export type SourceAdapter<Type extends SourceType> = {
  convertSnapshot(
    snapshot: Snapshot<Type>,
    params: readonly TriggerParams<Type>[],
  ): SourceResult<Type> | Promise<SourceResult<Type>>;
  getSamplingOptions?(params: readonly TriggerParams<Type>[]): Partial<SamplingOptions>;
};

export const NO_ANSWER = { state: { status: 'noAnswer' } } as const;

export function createAnswer<Value extends Reading>(
  reading: Value,
): { state: { status: 'available'; reading: Value } } {
  return { state: { status: 'available', reading } };
}
