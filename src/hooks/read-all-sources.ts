import type { AppData } from '@/domain/app-data';
import { listTriggersInUse } from '@/domain/evaluation/trigger-index';
import { SOURCE_TYPES, type SourceState, type SourceStates } from '@/domain/triggers/source-state';
import { callPort } from '@/engine/call-port';
import type { TriggerSource } from '@/ports/trigger-source';

const NO_ANSWER: SourceState = { status: 'noAnswer' };
const READ_TIMEOUT_MS = 2000;

/** Adds to `subscribedSources` the sources in use that the engine does not need at present. */
export async function readAllSources(
  data: AppData,
  subscribedSources: SourceStates,
  triggerSource: TriggerSource,
): Promise<SourceStates> {
  const typesInUse = new Set(listTriggersInUse(data).map(({ type }) => type));
  const entries = await Promise.all(
    SOURCE_TYPES.filter((type) => typesInUse.has(type)).map(async (type) => {
      const readSource = (): Promise<SourceState> => triggerSource.current(type);
      const state =
        subscribedSources[type] ??
        (await callPort(`current(${type})`, readSource, NO_ANSWER, READ_TIMEOUT_MS));
      return [type, state] as const;
    }),
  );
  return Object.fromEntries(entries);
}
