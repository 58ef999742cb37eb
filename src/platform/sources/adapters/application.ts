import { SECOND_MS } from '@/domain/timestamps';

import { createAnswer, type SourceAdapter } from '../source-adapter';

export const applicationAdapter: SourceAdapter<'application'> = {
  convertSnapshot: ({ isScreenOn, lastResumedAppId }) =>
    createAnswer({ foregroundAppId: isScreenOn ? lastResumedAppId : null }),
  getSamplingOptions: () => ({ intervalMs: SECOND_MS }),
};
