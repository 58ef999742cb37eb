import sortBy from 'lodash/sortBy';

import { createAnswer, NO_ANSWER, type SourceAdapter } from '../source-adapter';

export const notificationAdapter: SourceAdapter<'notification'> = {
  convertSnapshot({ notifications }) {
    if (notifications === null) return NO_ANSWER;
    const entries = notifications.map(({ appId, title, text, expandedText }) => ({
      appId,
      title: title ?? '',
      text: [text, expandedText].filter(Boolean).join('\n'),
    }));
    // Android reorders the list by rank, which is no change to a trigger.
    return createAnswer({ notifications: sortBy(entries, ['appId', 'title', 'text']) });
  },
};
