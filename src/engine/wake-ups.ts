import { appendNotices } from '@/domain/activation-log';
import type { AppData } from '@/domain/app-data';
import { findFirstChangeMs } from '@/domain/forecast/future-evaluations';
import { findTimedLayer } from '@/domain/layers/layer';
import { MINUTE_MS, toTimestamp } from '@/domain/timestamps';
import type { SourceStates } from '@/domain/triggers/source-state';
import type { Scheduler } from '@/ports/clock';

import { callPort, runPortCall } from './call-port';

const LATENESS_TOLERANCE_MS = 2 * MINUTE_MS;
/** Time triggers repeat weekly, so a longer search finds nothing new. */
const MAX_SEARCH_MS = 8 * 24 * 60 * MINUTE_MS;

export type WakeUps = {
  /** Reads the alarm that an earlier process set. */
  restoreAlarm(): Promise<void>;
  /** The time of the latest alarm, or null when there is none. */
  getDueMs(): number | null;
  /** Makes the next `scheduleWakeUp` set the alarm even if its time is unchanged. */
  invalidateAlarm(): void;
  /** After the clock was set, the alarm's time no longer tells whether the app was late. */
  forgetDueTime(): void;
  /** Returns `next`, with a notice if a change in `previous` fell due long before `nowMs`. */
  noteLateness(previous: AppData, next: AppData, sources: SourceStates, nowMs: number): AppData;
  scheduleWakeUp(wakeUpMs: number | null, data: AppData): Promise<void>;
};

function isBackgroundRequired({ appSettings, events, runtime }: AppData): boolean {
  if (findTimedLayer(runtime.layers)) return true;
  return appSettings.eventsEnabled && events.some(({ state }) => state !== 'stopped');
}

export function createWakeUps(scheduler: Scheduler): WakeUps {
  let dueMs: number | null = null;
  let isAlarmSet = false;
  let runsInBackground: boolean | undefined;

  return {
    async restoreAlarm() {
      dueMs = await callPort('getAlarmMs', () => scheduler.getAlarmMs(), null);
    },

    getDueMs: () => dueMs,

    invalidateAlarm() {
      isAlarmSet = false;
    },

    forgetDueTime() {
      dueMs = null;
    },

    noteLateness(previous, next, sources, nowMs) {
      if (dueMs === null || nowMs - dueMs <= LATENESS_TOLERANCE_MS) return next;
      const searchEndMs = Math.min(nowMs - LATENESS_TOLERANCE_MS, dueMs + MAX_SEARCH_MS);
      const changeMs = findFirstChangeMs(previous, sources, dueMs, searchEndMs);
      if (changeMs === null) return next;
      const notices = appendNotices(next.notices, [
        { type: 'lateWakeUp', at: toTimestamp(nowMs), dueAt: toTimestamp(changeMs) },
      ]);
      return { ...next, notices };
    },

    async scheduleWakeUp(wakeUpMs, data) {
      if (!isAlarmSet || wakeUpMs !== dueMs) {
        dueMs = wakeUpMs;
        isAlarmSet = await runPortCall('setAlarm', () => scheduler.setAlarm(wakeUpMs));
      }
      const isRequired = isBackgroundRequired(data);
      if (isRequired === runsInBackground) return;
      const isSet = await runPortCall('setBackgroundRequired', () =>
        scheduler.setBackgroundRequired(isRequired),
      );
      runsInBackground = isSet ? isRequired : undefined;
    },
  };
}
