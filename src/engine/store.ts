import { type ActorRefFromLogic, createActor, fromTransition } from 'xstate';

import { type AppData, EMPTY_APP_DATA } from '@/domain/app-data';
import { withFields } from '@/domain/collections';
import type { SourceStates } from '@/domain/triggers/source-state';
import type { LoadProblem } from '@/storage/repository';

import type { Capabilities } from './capabilities';

export type StorageProblem = LoadProblem | 'writeFailed';

export type EngineState = {
  /** False until storage has been read. */
  isLoaded: boolean;
  data: AppData;
  /** The sources that the engine is subscribed to. */
  sources: SourceStates;
  /** Null until the device has answered. */
  capabilities: Capabilities | null;
  storageProblem: StorageProblem | null;
};

const INITIAL_STATE: EngineState = {
  isLoaded: false,
  data: EMPTY_APP_DATA,
  sources: {},
  capabilities: null,
  storageProblem: null,
};

type StoreEvent = { type: 'update'; changes: Partial<EngineState> };

const storeLogic = fromTransition(
  (state: EngineState, { changes }: StoreEvent) => ({ ...state, ...changes }),
  INITIAL_STATE,
);

/** Screens read the actor's `context`; only the engine sends to it. */
export type EngineStore = ActorRefFromLogic<typeof storeLogic>;

export function createStore(): EngineStore {
  return createActor(storeLogic).start();
}

export function getState(store: EngineStore): EngineState {
  return store.getSnapshot().context;
}

/** Notifies subscribers only when a field changes. */
export function updateState(store: EngineStore, changes: Partial<EngineState>): void {
  const state = getState(store);
  if (withFields(state, changes) !== state) store.send({ type: 'update', changes });
}
