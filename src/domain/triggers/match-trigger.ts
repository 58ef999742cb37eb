import type { AutomationEvent } from '../events/event';
import { clampTimestamp, SECOND_MS, toTimestamp } from '../timestamps';
import type { MatchOutcome, TriggerState } from './definition';
import { getTriggerDefinition } from './registry';
import type { SourceState } from './source-state';
import type { Trigger } from './trigger';

const NO_ANSWER_TIMEOUT_MS = 30 * SECOND_MS;
const CLOCK_SOURCE: SourceState = { status: 'available', reading: null };
const NO_ANSWER: MatchOutcome = { isMatch: null };

export type Match = 'matched' | 'unmatched' | 'pending';

export type TriggerResult = {
  match: Match;
  /** The next instant at which `match` can change without a new reading, or Infinity. */
  boundaryMs: number;
  state: TriggerState;
};

function clearNoAnswer(state: TriggerState): TriggerState {
  if (state.noAnswerSince === undefined) return state;
  const { noAnswerSince, ...remainingState } = state;
  return remainingState;
}

function waitForAnswer(state: TriggerState, nowMs: number): TriggerResult {
  const noAnswerSince = clampTimestamp(state.noAnswerSince ?? toTimestamp(nowMs), nowMs);
  const timeoutMs = Date.parse(noAnswerSince) + NO_ANSWER_TIMEOUT_MS;
  return nowMs < timeoutMs
    ? { match: 'pending', boundaryMs: timeoutMs, state: { ...state, noAnswerSince } }
    : { match: 'unmatched', boundaryMs: Infinity, state };
}

/** `sourceState` is undefined while nothing reads the source; a time trigger ignores it. */
export function matchTrigger(
  trigger: Trigger,
  sourceState: SourceState | undefined,
  state: TriggerState,
  nowMs: number,
): TriggerResult {
  const source = trigger.type === 'time' ? CLOCK_SOURCE : sourceState;
  if (!source) return { match: 'pending', boundaryMs: Infinity, state: clearNoAnswer(state) };
  if (source.status === 'denied' || source.status === 'unsupported') {
    return { match: 'unmatched', boundaryMs: Infinity, state: clearNoAnswer(state) };
  }

  const definition = getTriggerDefinition(trigger.type);
  const outcome =
    source.status === 'available'
      ? definition.matchReading(trigger.params, source.reading, { nowMs, state })
      : NO_ANSWER;
  if (outcome.isMatch === null) return waitForAnswer(state, nowMs);
  return {
    match: outcome.isMatch !== trigger.isNegated ? 'matched' : 'unmatched',
    boundaryMs: outcome.boundaryMs ?? Infinity,
    state: outcome.state ?? clearNoAnswer(state),
  };
}

/** The result of one trigger that decides an event, whatever its other triggers give. */
export function getDecidingMatch(matchMode: AutomationEvent['matchMode']): Match {
  return matchMode === 'all' ? 'unmatched' : 'matched';
}

/** Combines the results of an event's enabled triggers; an event with none never matches. */
export function combineMatches(
  matches: readonly Match[],
  matchMode: AutomationEvent['matchMode'],
): Match {
  const decidingMatch = getDecidingMatch(matchMode);
  if (matches.includes(decidingMatch)) return decidingMatch;
  if (matches.includes('pending')) return 'pending';
  return matches[0] ?? 'unmatched';
}
