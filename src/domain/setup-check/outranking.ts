import { groupByKey } from '../collections';
import type { CheckedEvent } from './checked-event';
import { containsSchedule } from './weekly-schedule';

/** Events by their first condition, highest priority first. `undefined` keys those with none. */
export type RivalIndex = ReadonlyMap<string | undefined, CheckedEvent[]>;

export function createRivalIndex(checkedEvents: readonly CheckedEvent[]): RivalIndex {
  const rivals = checkedEvents
    .filter(({ event, startProblem }) => event.startProfileId !== null && !startProblem)
    .sort((first, second) => second.event.priority - first.event.priority);
  return groupByKey(rivals, ({ conditionKeys }) => conditionKeys[0]);
}

function runsThroughout(rival: CheckedEvent, checked: CheckedEvent): boolean {
  return (
    rival.event.delaySec <= checked.event.delaySec &&
    rival.event.endDelaySec >= checked.event.endDelaySec &&
    // Otherwise a manual choice would pause the rival alone.
    (rival.event.ignoreManual || !checked.event.ignoreManual) &&
    rival.conditionKeys.every((key) => checked.conditionKeys.includes(key)) &&
    containsSchedule(rival.schedule, checked.schedule)
  );
}

/** At equal priority the later start wins, so the list order decides only for equal starts. */
function ranksHigher(rival: CheckedEvent, checked: CheckedEvent): boolean {
  if (rival.event.priority !== checked.event.priority) {
    return rival.event.priority > checked.event.priority;
  }
  return rival.event.manualOrder < checked.event.manualOrder && runsThroughout(checked, rival);
}

/** An event that runs whenever `checked` does, ranks higher, and overrides all of its settings. */
export function findPermanentWinner(
  checked: CheckedEvent,
  rivalIndex: RivalIndex,
): CheckedEvent | undefined {
  const { event, conditionKeys, hourMask, settingKeys } = checked;
  if (event.startProfileId === null) return undefined;

  for (const conditionKey of [undefined, ...conditionKeys]) {
    for (const rival of rivalIndex.get(conditionKey) ?? []) {
      if (rival.event.priority < event.priority) break;
      if ((rival.hourMask & hourMask) !== hourMask) continue;
      const isWinner =
        rival.event.id !== event.id &&
        rival.event.startProfileId !== event.startProfileId &&
        runsThroughout(rival, checked) &&
        ranksHigher(rival, checked) &&
        settingKeys.every((key) => rival.settingKeys.includes(key));
      if (isWinner) return rival;
    }
  }
  return undefined;
}
