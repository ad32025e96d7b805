import { MAX_STORED_BYTE_COUNT } from '../../constants/limits';
import { CALCULATION_KEY_PREFIX, REMINDER_KEY_PREFIX } from './recordFormat';

const textEncoder = new TextEncoder();

function countBytes(text = ''): number {
  return textEncoder.encode(text).length;
}

/** The other records are small and fixed in number, and must stay writable in a full store. */
function isLimitedKey(key: string): boolean {
  return key.startsWith(CALCULATION_KEY_PREFIX) || key.startsWith(REMINDER_KEY_PREFIX);
}

/** Entries that add nothing are allowed even when `storedTexts` is already above the limit. */
export function exceedsByteLimit(
  storedTexts: ReadonlyMap<string, string>,
  entries: [key: string, text: string][],
): boolean {
  const addedByteCount = entries
    .filter(([key]) => isLimitedKey(key))
    .reduce((sum, [key, text]) => sum + countBytes(text) - countBytes(storedTexts.get(key)), 0);
  if (addedByteCount <= 0) return false;

  const limitedTexts = [...storedTexts].flatMap(([key, text]) => (isLimitedKey(key) ? text : []));
  return countBytes(limitedTexts.join('')) + addedByteCount > MAX_STORED_BYTE_COUNT;
}
