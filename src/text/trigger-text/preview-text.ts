import type { TriggerPreview } from '@/domain/evaluation/trigger-preview';
import { MINUTE_MS } from '@/domain/timestamps';
import type { Match } from '@/domain/triggers/match-trigger';
import type { SourceType } from '@/domain/triggers/source-state';

import { formatCount } from '../list-text';
import { formatMoment } from '../time-text';
import type { TriggerTextContext } from './context';
import { formatReading } from './reading-text';

/** A later boundary can be the end of the range that the trigger looks ahead, not a real change. */
const MAX_BOUNDARY_DISTANCE_MS = 7 * 24 * 60 * MINUTE_MS;

export const MATCHES_NOW = 'Matches now';

function formatReason(
  { trigger, source, match, boundaryMs }: TriggerPreview,
  context: TriggerTextContext,
  nowMs: number,
): string {
  const isMatched = match === 'matched';
  if (boundaryMs !== null && boundaryMs - nowMs <= MAX_BOUNDARY_DISTANCE_MS) {
    return `${isMatched ? 'ends' : 'starts'} ${formatMoment(boundaryMs, nowMs, context.locale)}`;
  }
  if (trigger.type === 'time') return 'the times cover the whole week';
  if (source?.status !== 'available' || source.reading === null) return 'no answer from the phone';
  const isConditionMet = isMatched !== trigger.isNegated;
  return formatReading<SourceType>(trigger, source.reading, { ...context, isConditionMet });
}

/** "Matches now: battery at 15%, not charging" or "No match: connected to Cafe". */
export function formatPreview(
  preview: TriggerPreview,
  context: TriggerTextContext,
  nowMs: number,
): string {
  if (preview.match === 'pending') return 'Waiting for an answer…';
  if (preview.state.noAnswerSince) return 'No match: no answer from the phone';
  const verdict = preview.match === 'matched' ? MATCHES_NOW : 'No match';
  return `${verdict}: ${formatReason(preview, context, nowMs)}`;
}

/** "1 of 3 triggers matches now", for the results of an event's enabled triggers. */
export function formatMatchCount(matches: readonly Match[]): string {
  if (matches.length === 0) return 'Needs an enabled trigger to start';
  const matchCount = matches.filter((match) => match === 'matched').length;
  if (matches.length === 1)
    return `Its trigger ${matchCount === 1 ? 'matches' : 'does not match'} now`;
  const verb = matchCount === 1 ? 'matches' : 'match';
  return `${matchCount} of ${formatCount(matches.length, 'trigger')} ${verb} now`;
}
