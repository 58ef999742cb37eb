/** "1 profile" or "3 profiles". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? noun : pluralNoun}`;
}

/** "A", "A and B", "A, B and C", or "A, B, C and 2 more" past `maxCount` names. */
export function formatNames(
  names: readonly string[],
  conjunction: 'and' | 'or' = 'and',
  maxCount = 3,
): string {
  const hiddenCount = names.length - maxCount;
  const parts = hiddenCount > 0 ? [...names.slice(0, maxCount), `${hiddenCount} more`] : names;
  if (parts.length <= 1) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} ${conjunction} ${parts.at(-1)}`;
}
