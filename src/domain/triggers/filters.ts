const MIN_NATIONAL_DIGIT_COUNT = 7;
const COMPARED_DIGIT_COUNT = 9;

/** An empty `list` accepts any value. */
export function isListedOrAny(list: readonly string[], value: string): boolean {
  return list.length === 0 || list.includes(value);
}

export function containsText(text: string, filter: string): boolean {
  return text.toLowerCase().includes(filter.toLowerCase());
}

/** Compares trailing digits, so that national and international spellings are equal. */
function isSamePhoneNumber(first: string, second: string): boolean {
  const isSenderName = /\p{L}/u.test(first + second);
  if (isSenderName) return first.trim().toLowerCase() === second.trim().toLowerCase();

  const firstDigits = first.replace(/\D/g, '');
  const secondDigits = second.replace(/\D/g, '');
  const [shorter, longer] =
    firstDigits.length <= secondDigits.length
      ? [firstDigits, secondDigits]
      : [secondDigits, firstDigits];
  if (shorter.length < MIN_NATIONAL_DIGIT_COUNT) return shorter !== '' && shorter === longer;
  return longer.endsWith(shorter.slice(-COMPARED_DIGIT_COUNT));
}

/** An empty `phoneNumbers` accepts any caller; a withheld number (null) matches nothing else. */
export function isListedPhoneNumber(
  phoneNumbers: readonly string[],
  phoneNumber: string | null,
): boolean {
  if (phoneNumbers.length === 0) return true;
  return !!phoneNumber && phoneNumbers.some((listed) => isSamePhoneNumber(listed, phoneNumber));
}
