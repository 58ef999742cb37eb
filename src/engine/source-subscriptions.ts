import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { keepIfEqual, withFields } from '@/domain/collections';
import type { RequiredSources } from '@/domain/evaluation/required-sources';
import type { SourceState, SourceStates, SourceType } from '@/domain/triggers/source-state';
import type { Trigger, TriggerParams } from '@/domain/triggers/trigger';
import type { TriggerSource } from '@/ports/trigger-source';
import type { Unsubscribe } from '@/ports/unsubscribe';

import { callPort } from './call-port';

/** A slower source counts as having no answer, so that it does not hold up the others. */
const READ_TIMEOUT_MS = 2000;
const NO_ANSWER: SourceState = { status: 'noAnswer' };

type Subscription = { triggers: readonly Trigger[]; unsubscribe: Unsubscribe };

export type SourceSubscriptions = {
  getStates(): SourceStates;
  /** Records a signal. Returns false when it changes nothing. */
  acceptSignal(type: SourceType, state: SourceState): boolean;
  /** Subscribes to exactly `required`. Resolves to whether `getStates` changed. */
  updateSubscriptions(required: RequiredSources): Promise<boolean>;
  /** Reads every subscribed source again. */
  refreshStates(): Promise<void>;
  unsubscribeAll(): void;
};

function incrementCount(counts: Map<SourceType, number>, type: SourceType): void {
  counts.set(type, (counts.get(type) ?? 0) + 1);
}

/** The caller passes each signal that `onSignal` reports to `acceptSignal`, in order. */
export function createSourceSubscriptions(
  triggerSource: TriggerSource,
  onSignal: (type: SourceType, state: SourceState) => void,
): SourceSubscriptions {
  const subscriptions = new Map<SourceType, Subscription>();
  const signalCounts = new Map<SourceType, number>();
  const acceptedCounts = new Map<SourceType, number>();
  let states: SourceStates = {};

  function queueSignal(type: SourceType, state: SourceState): void {
    incrementCount(signalCounts, type);
    onSignal(type, state);
  }

  /** A source that refuses the subscription is still read by each check. */
  function listenToSource(type: SourceType, triggers: readonly Trigger[]): Unsubscribe {
    const params = triggers.map((trigger) => trigger.params) as TriggerParams<SourceType>[];
    try {
      return triggerSource.subscribe(type, params, (state) => queueSignal(type, state));
    } catch (error) {
      console.warn(`subscribe(${type}) failed`, error);
      return () => undefined;
    }
  }

  function subscribeToSource(type: SourceType, triggers: readonly Trigger[]): void {
    const unsubscribe = listenToSource(type, triggers);
    // The old subscription ends last, so that the source keeps running in between.
    subscriptions.get(type)?.unsubscribe();
    subscriptions.set(type, { triggers, unsubscribe });
  }

  async function readSource(type: SourceType): Promise<void> {
    const signalCount = signalCounts.get(type);
    // A read would overtake the queued signals, which would then replay older states.
    if (type in states && signalCount !== acceptedCounts.get(type)) return;

    let isTimedOut = false;
    const readAnswer = async (): Promise<SourceState> => {
      const answer = await triggerSource.current(type);
      if (isTimedOut && signalCounts.get(type) === signalCount) queueSignal(type, answer);
      return answer;
    };
    const state = await callPort(`current(${type})`, readAnswer, NO_ANSWER, READ_TIMEOUT_MS);
    isTimedOut = true;
    states = withFields(states, { [type]: keepIfEqual(states[type], state) });
  }

  return {
    getStates: () => states,

    acceptSignal(type, state) {
      incrementCount(acceptedCounts, type);
      if (!subscriptions.has(type) || isEqual(states[type], state)) return false;
      states = { ...states, [type]: state };
      return true;
    },

    async updateSubscriptions(required) {
      const previousStates = states;
      for (const [type, { unsubscribe }] of subscriptions) {
        if (required.has(type)) continue;
        unsubscribe();
        subscriptions.delete(type);
        states = omit(states, type);
      }

      const changedTypes: SourceType[] = [];
      for (const [type, triggers] of required) {
        if (isEqual(subscriptions.get(type)?.triggers, triggers)) continue;
        subscribeToSource(type, triggers);
        changedTypes.push(type);
      }
      await Promise.all(changedTypes.map(readSource));
      return states !== previousStates;
    },

    async refreshStates() {
      await Promise.all([...subscriptions.keys()].map(readSource));
    },

    unsubscribeAll() {
      for (const { unsubscribe } of subscriptions.values()) unsubscribe();
      subscriptions.clear();
    },
  };
}
