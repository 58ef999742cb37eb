import { groupByKey } from '../collections';
import type { CheckedEvent } from './checked-event';
import { containsSchedule } from './weekly-schedule';

/** Events by their first condition, highest priority first. `undefined` keys those with none. */
export type CompetitorIndex = ReadonlyMap<string | undefined, CheckedEvent[]>;

export function createCompetitorIndex(checkedEvents: readonly CheckedEvent[]): CompetitorIndex {
  const competitors = checkedEvents
    .filter(({ event, startProblem }) => event.startProfileId !== null && !startProblem)
    .sort((first, second) => second.event.priority - first.event.priority);
  return groupByKey(competitors, ({ conditionKeys }) => conditionKeys[0]);
}

function runsThroughout(competitor: CheckedEvent, checked: CheckedEvent): boolean {
  return (
    competitor.event.delaySec <= checked.event.delaySec &&
    competitor.event.endDelaySec >= checked.event.endDelaySec &&
    // Otherwise a manual choice would pause the competitor alone.
    (competitor.event.ignoreManual || !checked.event.ignoreManual) &&
    competitor.conditionKeys.every((key) => checked.conditionKeys.includes(key)) &&
    containsSchedule(competitor.schedule, checked.schedule)
  );
}

/** At equal priority the later start wins, so the list order decides only for equal starts. */
function ranksHigher(competitor: CheckedEvent, checked: CheckedEvent): boolean {
  if (competitor.event.priority !== checked.event.priority) {
    return competitor.event.priority > checked.event.priority;
  }
  return (
    competitor.event.manualOrder < checked.event.manualOrder && runsThroughout(checked, competitor)
  );
}

/** An event that runs whenever `checked` does, ranks higher, and overrides all of its settings. */
export function findDominatingEvent(
  checked: CheckedEvent,
  competitorIndex: CompetitorIndex,
): CheckedEvent | undefined {
  const { event, conditionKeys, hourMask, settingKeys } = checked;
  if (event.startProfileId === null) return undefined;

  for (const conditionKey of [undefined, ...conditionKeys]) {
    for (const competitor of competitorIndex.get(conditionKey) ?? []) {
      if (competitor.event.priority < event.priority) break;
      if ((competitor.hourMask & hourMask) !== hourMask) continue;
      const isWinner =
        competitor.event.id !== event.id &&
        competitor.event.startProfileId !== event.startProfileId &&
        runsThroughout(competitor, checked) &&
        ranksHigher(competitor, checked) &&
        settingKeys.every((key) => competitor.settingKeys.includes(key));
      if (isWinner) return competitor;
    }
  }
  return undefined;
}
