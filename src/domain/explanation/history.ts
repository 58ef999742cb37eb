import type { LogEntry, Notice } from '../activation-log';
import { groupByKey } from '../collections';
import { getDayStartMs } from '../forecast/timeline';

export type HistoryItem = { id: string; atMs: number } & (
  { type: 'entry'; entry: LogEntry } | { type: 'notice'; notice: Notice }
);

export type HistoryDay = { dayMs: number; items: HistoryItem[] };

/** Newest first. A notice is listed above the entries of the same instant. */
export function groupHistoryByDay(
  log: readonly LogEntry[],
  notices: readonly Notice[],
): HistoryDay[] {
  const items = [
    ...log.map((entry): HistoryItem => {
      return { type: 'entry', id: entry.id, atMs: Date.parse(entry.at), entry };
    }),
    ...notices.map((notice, index): HistoryItem => {
      return { type: 'notice', id: `notice-${index}`, atMs: Date.parse(notice.at), notice };
    }),
  ]
    .reverse()
    .sort((first, second) => second.atMs - first.atMs);
  const itemsByDay = groupByKey(items, ({ atMs }) => getDayStartMs(atMs));
  return [...itemsByDay].map(([dayMs, dayItems]) => ({ dayMs, items: dayItems }));
}
