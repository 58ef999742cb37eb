import type { Activation } from '../activation-log';
import type { AppData } from '../app-data';
import { findLeadingEvent } from '../automation-status';
import type { AutomationEvent } from '../events/event';
import type { SourceStates } from '../triggers/source-state';
import { type Condition, findAssumedCondition } from './conditions';
import { generateEvaluations } from './future-evaluations';

/** The state of the automation after one evaluation. */
export type ForecastPoint = {
  startMs: number;
  profileId: string | null;
  /** The change that made `profileId` active at `startMs`, if there was one. */
  activation?: Activation;
  /** The running event whose start profile is `profileId`. */
  leadingEvent?: AutomationEvent;
  /** The previous leading event, when it is still running beneath `leadingEvent`. */
  outrankedEvent?: AutomationEvent;
  /** What must stay true, outside the schedule, for `leadingEvent` to run. */
  condition?: Condition;
};

/** From `startMs` (inclusive) to `endMs` (exclusive), with one active profile and one cause. */
export type ProfileSpan = ForecastPoint & { endMs: number };

/** Yields one point for each evaluation from `fromMs` to `toMs`, with `sources` unchanged. */
export function* generateForecastPoints(
  data: AppData,
  sources: SourceStates,
  fromMs: number,
  toMs: number,
): Generator<ForecastPoint, void> {
  let previousEventId = findLeadingEvent(data)?.id;
  for (const evaluation of generateEvaluations(data, sources, fromMs, toMs)) {
    const leadingEvent = findLeadingEvent(evaluation.data);
    const outrankedEvent = evaluation.data.events.find(
      (event) =>
        event.id === previousEventId && event !== leadingEvent && event.state === 'running',
    );
    yield {
      startMs: evaluation.atMs,
      profileId: evaluation.data.appSettings.activeProfileId,
      activation: evaluation.activations.findLast(({ isActive }) => isActive),
      leadingEvent,
      outrankedEvent: leadingEvent && outrankedEvent,
      condition: leadingEvent && findAssumedCondition(leadingEvent, evaluation.matches),
    };
    previousEventId = leadingEvent?.id;
  }
}

/** Ends `points` once it has reached `minEndMs` and contains a change of profile. */
export function* takeUntilNextChange(
  points: Iterable<ForecastPoint>,
  minEndMs: number,
): Generator<ForecastPoint, void> {
  const profileIds = new Set<string | null>();
  for (const point of points) {
    yield point;
    profileIds.add(point.profileId);
    if (point.startMs >= minEndMs && profileIds.size > 1) return;
  }
}

/** Joins each point that activates nothing to the span before it. The last span ends at `toMs`. */
export function createSpans(points: Iterable<ForecastPoint>, toMs: number): ProfileSpan[] {
  const spans: ProfileSpan[] = [];
  for (const point of points) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.profileId === point.profileId && !point.activation) {
      lastSpan.condition ??= point.condition;
      lastSpan.leadingEvent ??= point.leadingEvent;
      continue;
    }
    if (lastSpan) lastSpan.endMs = point.startMs;
    spans.push({ ...point, endMs: toMs });
  }
  return spans;
}

/** The active profiles from `fromMs` to `toMs`, without gaps, if `sources` stay as they are. */
export function createForecast(
  data: AppData,
  sources: SourceStates,
  fromMs: number,
  toMs: number,
): ProfileSpan[] {
  return createSpans(generateForecastPoints(data, sources, fromMs, toMs), toMs);
}
