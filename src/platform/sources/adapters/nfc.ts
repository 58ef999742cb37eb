import { SECOND_MS, toTimestamp } from '@/domain/timestamps';

import { createAnswer, type SourceAdapter } from '../source-adapter';

/** A tag at the edge of the field is discovered repeatedly, which would toggle a trigger back. */
const MIN_SCAN_INTERVAL_MS = 2 * SECOND_MS;

export const nfcAdapter: SourceAdapter<'nfc'> = {
  convertSnapshot({ occurrences }) {
    const scans = occurrences
      .filter(({ tagId, atMs }, index) => {
        const previous = occurrences[index - 1];
        return previous?.tagId !== tagId || atMs - previous.atMs >= MIN_SCAN_INTERVAL_MS;
      })
      .map(({ tagId, atMs }) => ({ tagId, at: toTimestamp(atMs) }));
    return createAnswer({ scans });
  },
};
