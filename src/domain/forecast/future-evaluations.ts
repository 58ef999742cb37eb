import type { AppData } from '../app-data';
import { type Evaluation, evaluateAutomation } from '../evaluation/evaluate-automation';
import type { SourceStates } from '../triggers/source-state';

export type TimedEvaluation = Evaluation & { atMs: number };

/** Yields the evaluation at `fromMs` and at each wake-up before `toMs`, with `sources` unchanged. */
export function* generateEvaluations(
  data: AppData,
  sources: SourceStates,
  fromMs: number,
  toMs: number,
): Generator<TimedEvaluation, void> {
  let previous: Evaluation | null = null;
  let atMs: number | null = fromMs;
  while (atMs !== null && atMs < toMs) {
    const evaluation = evaluateAutomation({
      data: previous?.data ?? data,
      command: { type: 'check' },
      sources,
      nowMs: atMs,
      previousMatches: previous?.matches ?? null,
    });
    yield { ...evaluation, atMs };
    previous = evaluation;
    atMs = evaluation.wakeUpMs;
  }
}

/** Returns when an event or a timer was first due to start or end from `fromMs` to `toMs`. */
export function findFirstChangeMs(
  data: AppData,
  sources: SourceStates,
  fromMs: number,
  toMs: number,
): number | null {
  for (const { activations, atMs } of generateEvaluations(data, sources, fromMs, toMs)) {
    if (activations.length > 0) return atMs;
  }
  return null;
}
