import { MAX_TYPED_TEXT_LENGTH } from '../constants/limits';
import { normalizeDigits } from './digits';
import { createFailure, type ParseResult } from './parseResult';

export type TypedTextErrorCode = 'empty' | 'tooLong';

// U+202E (right-to-left override) is kept, and so refused: it displays digits in reverse order.
const INVISIBLE_PATTERN = /[\u00AD\u061C\u200B-\u200F\u202A-\u202D\u2060\u2066-\u2069\uFEFF]/g;
// Only Arabic presentation forms and full-width ASCII: NFKC on all text would turn "5²" into "52".
const COMPATIBILITY_FORM_PATTERN = /[\uFB50-\uFDFF\uFE70-\uFEFC\uFF01-\uFF5E]/g;
// Tatweel (U+0640) stretches a letter; anywhere else it is typed as a dash.
const DECORATED_ARABIC_LETTER_PATTERN =
  /([\u0621-\u063A\u0641-\u064A])[\u0640\u064B-\u0655\u0670]+/g;
// Tabs and line breaks are kept, so that two pasted cells are not read as one grouped number.
const SPACE_PATTERN = /[\u00A0\u2000-\u200A\u202F\u205F\u3000]/g;
const DASH_PATTERN = /[\u0640\u2010-\u2015\u2212\uFE63]/g;

/**
 * Returns `text` trimmed and in lower case, without invisible marks, and with one form of each
 * digit, space, dash, apostrophe, comma and decimal point.
 */
export function normalizeTypedText(text: string): ParseResult<string, TypedTextErrorCode> {
  if (text.length > MAX_TYPED_TEXT_LENGTH) return createFailure('tooLong');
  const value = normalizeDigits(text)
    .replace(INVISIBLE_PATTERN, '')
    .replace(COMPATIBILITY_FORM_PATTERN, (character) => character.normalize('NFKC'))
    .replace(DECORATED_ARABIC_LETTER_PATTERN, '$1')
    .replace(SPACE_PATTERN, ' ')
    .replace(DASH_PATTERN, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\u060C/g, ',')
    .replace(/\u066B/g, '.')
    .trim()
    .toLowerCase();
  return value === '' ? createFailure('empty') : { ok: true, value };
}
