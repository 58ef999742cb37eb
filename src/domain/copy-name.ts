import truncate from 'lodash/truncate';

import { MAX_NAME_LENGTH } from './common-schemas';

const COPY_SUFFIX = ' (copy)';

/** Returns "<name> (copy)", with `name` cut between two characters so that the result fits. */
export function createCopyName(name: string): string {
  const maxLength = MAX_NAME_LENGTH - COPY_SUFFIX.length;
  // `truncate` counts an emoji as one, whereas the limit counts UTF-16 code units.
  let stem = name;
  for (let length = maxLength; stem.length > maxLength; length -= 1) {
    stem = truncate(name, { length, omission: '' });
  }
  return stem.trimEnd() + COPY_SUFFIX;
}
