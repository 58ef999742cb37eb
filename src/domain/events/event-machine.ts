import memoize from 'lodash/memoize';
import { createMachine, transition } from 'xstate';

import { withFields } from '../collections';
import { clampTimestamp, SECOND_MS, toTimestamp } from '../timestamps';
import type { Match } from '../triggers/match-trigger';
import { type AutomationEvent, type EventState, isInProgress } from './event';

type EventSignal =
  | 'enable'
  | 'disable'
  | 'suspend'
  | 'pause'
  | 'resume'
  | 'matchWithinDelay'
  | 'matchAfterDelay'
  | 'unmatchWithinDelay'
  | 'unmatchAfterDelay';

const eventMachine = createMachine({
  types: {} as { events: { type: EventSignal } },
  initial: 'waiting',
  on: { disable: '.stopped' },
  states: {
    stopped: { on: { enable: 'waiting' } },
    waiting: { on: { matchWithinDelay: 'delaying', matchAfterDelay: 'running' } },
    delaying: {
      on: {
        matchAfterDelay: 'running',
        unmatchWithinDelay: 'waiting',
        unmatchAfterDelay: 'waiting',
        suspend: 'waiting',
      },
    },
    running: { on: { unmatchAfterDelay: 'waiting', pause: 'paused', suspend: 'waiting' } },
    paused: { on: { unmatchAfterDelay: 'waiting', resume: 'running', suspend: 'waiting' } },
  },
});

/** The machine has no context, so each pair of state and signal is resolved once. */
const getNextState = memoize(
  (state: EventState, type: EventSignal): EventState => {
    const [snapshot] = transition(eventMachine, eventMachine.resolveState({ value: state }), {
      type,
    });
    return snapshot.value as EventState;
  },
  (state, type) => `${state} ${type}`,
);

/** Returns `event` itself when the signal changes nothing. */
export function sendSignal(
  event: AutomationEvent,
  signal: EventSignal,
  nowMs: number,
): AutomationEvent {
  const state = getNextState(event.state, signal);
  if (state === event.state) return event;

  const next = { ...event, state };
  // A pause or a resume leaves a running end delay alone.
  if (isInProgress(event) && isInProgress(next)) return next;

  const now = toTimestamp(nowMs);
  return {
    ...next,
    delayStartedAt: state === 'delaying' ? now : null,
    lastStartAt: state === 'running' ? now : event.lastStartAt,
    lastEndAt: isInProgress(event) ? now : event.lastEndAt,
  };
}

function isDelayOver(event: AutomationEvent, delaySec: number, nowMs: number): boolean {
  const startedMs = event.delayStartedAt === null ? nowMs : Date.parse(event.delayStartedAt);
  return startedMs + delaySec * SECOND_MS <= nowMs;
}

/** Keeps a running delay from outlasting its duration after the clock was set back. */
export function clampDelayStart(event: AutomationEvent, nowMs: number): AutomationEvent {
  if (event.delayStartedAt === null) return event;
  return withFields(event, { delayStartedAt: clampTimestamp(event.delayStartedAt, nowMs) });
}

/** Moves `event` on by the combined result of its triggers. */
export function applyMatch(event: AutomationEvent, match: Match, nowMs: number): AutomationEvent {
  if (match === 'pending') return event;

  if (match === 'matched') {
    if (isInProgress(event)) {
      return event.delayStartedAt === null ? event : { ...event, delayStartedAt: null };
    }
    const isOver = isDelayOver(event, event.delaySec, nowMs);
    return sendSignal(event, isOver ? 'matchAfterDelay' : 'matchWithinDelay', nowMs);
  }

  const isOver = isDelayOver(event, event.endDelaySec, nowMs);
  const next = sendSignal(event, isOver ? 'unmatchAfterDelay' : 'unmatchWithinDelay', nowMs);
  const startsEndDelay = isInProgress(next) && next.delayStartedAt === null;
  return startsEndDelay ? { ...next, delayStartedAt: toTimestamp(nowMs) } : next;
}
