const GROUPED_NUMBER_PATTERN = /^\d{1,3}(,\d{3})+(\.\d+)?$/;

/**
 * Drops the grouping commas when the user edits a formatted number in place. Otherwise deleting
 * the last digit of "9,000" would leave "9,00", which reads as 9 with a decimal comma.
 */
export function removeGroupingOnEdit(previousText: string, text: string): string {
  if (!GROUPED_NUMBER_PATTERN.test(previousText)) return text;

  const retainedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < retainedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength++;
  }
  const suffixIndex = text.length - (retainedLength - prefixLength);
  const suffix = text.slice(suffixIndex);
  const isInsertionOrDeletion = previousText.endsWith(suffix);
  if (!isInsertionOrDeletion) return text;

  const insertedText = text.slice(prefixLength, suffixIndex);
  return (
    text.slice(0, prefixLength).replaceAll(',', '') + insertedText + suffix.replaceAll(',', '')
  );
}
