import type { EventFilter, EventSort, ProfileFilter } from '@/domain/editor-lists';
import type { AutomationEvent } from '@/domain/events/event';
import type { SettingValues } from '@/domain/settings/setting-values';

import { formatSettingSummary, SETTING_DISPLAY_ORDER } from './setting-text';

export const FILTER_LABELS: Record<ProfileFilter | EventFilter, string> = {
  all: 'All',
  activator: 'In the Activator',
  running: 'Running',
  paused: 'Paused',
  stopped: 'Stopped',
};

export const EVENT_SORT_LABELS: Record<EventSort, string> = {
  name: 'Name',
  priority: 'Priority',
  startProfile: 'Start profile',
  manual: 'Manual',
};

/** "All · by priority" or "Running · manual order". */
export function formatEventListSubtitle(filter: EventFilter, sort: EventSort): string {
  const order = sort === 'manual' ? 'manual order' : `by ${EVENT_SORT_LABELS[sort].toLowerCase()}`;
  return `${FILTER_LABELS[filter]} · ${order}`;
}

/** "Based on Work · Silent · Opens Maps", from a profile's own `values`. */
export function formatProfileSummary(
  values: SettingValues,
  { sourceName, appName }: { sourceName?: string; appName?: string },
): string {
  const parts = SETTING_DISPLAY_ORDER.flatMap((key) => {
    const value = values[key];
    if (value === undefined) return [];
    return formatSettingSummary({ key, value }, key === 'launchAppId' ? appName : undefined);
  });
  if (sourceName) parts.unshift(`Based on ${sourceName}`);
  return parts.join(' · ') || 'Changes nothing yet';
}

/** "Work, then back · Priority 2". Undo comes before the end profile, as when the event ends. */
export function formatEventSummary(
  { undoPrevious, priority }: Pick<AutomationEvent, 'undoPrevious' | 'priority'>,
  { startName, endName }: { startName?: string; endName?: string },
): string {
  const ending = undoPrevious ? startName && 'back' : endName;
  const profiles = [startName ?? 'No start profile', ending].filter(Boolean).join(', then ');
  return priority === 0 ? profiles : `${profiles} · Priority ${priority}`;
}
