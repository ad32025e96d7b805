import { ALTERNATIVE_MONTH_NAMES, MONTH_NAMES, SHORT_MONTH_NAMES } from '../constants/monthNames';
import { WEEKDAY_NAMES } from '../constants/weekdayNames';

export type DateToken =
  | { kind: 'number' | 'ordinal'; digits: string }
  | { kind: 'month'; month: number }
  | { kind: 'weekday'; weekdayIndex: number }
  /** A word between the parts of a written date, such as "of". */
  | { kind: 'connector' }
  | { kind: 'hijriEra' }
  | { kind: 'unknown' };

// A number with its ordinal suffix, a word, or any other character that is not a separator.
// The two Levantine words start the only month names that contain a space.
const TOKEN_PATTERN =
  /\d+(?:st|nd|rd|th| (?:st|nd|rd|th)\b)?|[a-z]+|(?:تشرين |كانون )?[\u0621-\u064A]+|[^\s/\\.,'()\u060D-]/g;

/** Gives one spelling to the letters that writers and keyboards interchange. */
function foldSpelling(text: string): string {
  return text
    .toLowerCase()
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك');
}

function createWordTokens(): Map<string, DateToken> {
  const wordTokens = new Map<string, DateToken>();
  const addWords = (words: readonly string[], token: DateToken): void =>
    words.forEach((word) => wordTokens.set(foldSpelling(word), token));

  for (const names of [MONTH_NAMES.en, MONTH_NAMES.ar, SHORT_MONTH_NAMES.en]) {
    names.forEach((name, index) => addWords([name], { kind: 'month', month: index + 1 }));
  }
  ALTERNATIVE_MONTH_NAMES.forEach((names, index) =>
    addWords(names, { kind: 'month', month: index + 1 }),
  );
  WEEKDAY_NAMES.forEach((names, weekdayIndex) =>
    addWords(names, { kind: 'weekday', weekdayIndex }),
  );
  addWords(['first', 'الأول'], { kind: 'ordinal', digits: '1' });
  addWords(['of', 'the', 'من', 'شهر', 'عام', 'لعام', 'سنة', 'لسنة'], { kind: 'connector' });
  addWords(['ah', 'ه', 'هجري', 'هجرية'], { kind: 'hijriEra' });
  return wordTokens;
}

const WORD_TOKENS = createWordTokens();

// "On the day of", "corresponding to" and the Gregorian era add nothing to the date.
const IGNORED_WORD_PATTERN = /^(?:on|يوم) |الموافق|(?:م|ميلادي|ميلاديه)\.?$/g;

function createToken(text: string): DateToken {
  const digits = /^\d+/.exec(text)?.[0];
  if (digits) return { kind: digits === text ? 'number' : 'ordinal', digits };
  return WORD_TOKENS.get(text) ?? { kind: 'unknown' };
}

/** `normalizedText` is the output of normalizeTypedText. Separators give no token. */
export function tokenizeDate(normalizedText: string): DateToken[] {
  const text = foldSpelling(normalizedText).replace(/\s+/g, ' ').replace(IGNORED_WORD_PATTERN, ' ');
  return (text.match(TOKEN_PATTERN) ?? []).map(createToken);
}
