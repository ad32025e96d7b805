// Every pattern here matches the output of normalizeTypedText.

const DIRHAM_NAME = [
  'aed',
  'dhm?s?',
  '(?:uae |emirati )?d[ie]rhams?',
  '(?:درهما?|دراهم)(?: [اإأ]ماراتي[اةه]?)?',
  'د\\.? ?[اإ]',
  // The dirham sign.
  '\u20C3',
].join('|');
const DIRHAM_PREFIX_PATTERN = new RegExp(`^(?:${DIRHAM_NAME})[.:]?`);
const DIRHAM_SUFFIX_PATTERN = new RegExp(`(?:${DIRHAM_NAME})\\.?$`);
const NO_FILS_SUFFIX_PATTERN = /\/ ?[-=]\s*$/;

const OTHER_CURRENCY_PATTERNS = [
  /[$¢£¥\u09F3\u20A0-\u20C2]/,
  /(?:^|[^a-z])(?:usd|eur|gbp|chf|cad|aud|cny|jpy|rub|zar|inr|pkr|bdt|lkr|npr|php|idr)(?![a-z])/,
  /(?:^|[^a-z])(?:sar|qar|omr|kwd|bhd|jod|egp|lbp|mad|ngn|kes|rs|sr|qr|kd|bd|tk)(?![a-z])/,
  /dollar|euro|pound|rupee|peso|taka|riy?al|dinar|moroccan/,
  /دولار|يورو|جنيه|روبي|بيزو|ر[يی]ال|دينار|ليرة|مغربي/,
  /ر\. ?[سقع]|د\. ?[كبأم]|ج\. ?م/,
];

/** Removes a dirham name from either end of `text`, and the "/-" that marks a whole amount. */
export function removeDirhamUnit(text: string): string {
  return text
    .replace(DIRHAM_PREFIX_PATTERN, '')
    .replace(NO_FILS_SUFFIX_PATTERN, '')
    .trim()
    .replace(DIRHAM_SUFFIX_PATTERN, '')
    .replace(NO_FILS_SUFFIX_PATTERN, '');
}

export function hasOtherCurrency(text: string): boolean {
  return OTHER_CURRENCY_PATTERNS.some((pattern) => pattern.test(text));
}
