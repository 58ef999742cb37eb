import { toTimestamp } from '@/domain/timestamps';

import { createAnswer, type SourceAdapter } from '../source-adapter';

export const smsAdapter: SourceAdapter<'sms'> = {
  convertSnapshot: ({ occurrences }) =>
    createAnswer({
      messages: occurrences.map(({ phoneNumber, textParts, atMs }) => ({
        phoneNumber: phoneNumber || null,
        text: textParts.join(''),
        at: toTimestamp(atMs),
      })),
    }),
};
