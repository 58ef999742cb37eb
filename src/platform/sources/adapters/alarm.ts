import { toTimestamp } from '@/domain/timestamps';

import { createAnswer, type SourceAdapter } from '../source-adapter';

export const alarmAdapter: SourceAdapter<'alarm'> = {
  convertSnapshot({ triggerAtMs, creatorAppId, clockAppIds }) {
    // Calendar and reminder apps set alarm clocks too. Some manufacturers' clocks name no creator.
    const isFromClockApp = creatorAppId === null || clockAppIds.includes(creatorAppId);
    return createAnswer({
      nextAlarmAt: triggerAtMs !== null && isFromClockApp ? toTimestamp(triggerAtMs) : null,
    });
  },
};
