import type { Reading, SourceType } from '@/domain/triggers/source-state';
import type { TriggerParams } from '@/domain/triggers/trigger';
import type { Snapshot, SourceAdapter } from '@/platform/sources/source-adapter';

/** Returns the reading, or the status when there is none. */
export async function convertToReading<Type extends SourceType>(
  adapter: SourceAdapter<Type>,
  snapshot: Snapshot<Type>,
  params: TriggerParams<Type>[] = [],
): Promise<Reading<Type> | string> {
  const { state } = await adapter.convertSnapshot(snapshot, params);
  return state.status === 'available' ? state.reading : state.status;
}
