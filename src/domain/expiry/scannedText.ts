import { normalizeDigits } from '../digits';

/** Several times the text of a passport page. Longer input is cut to bound the matching time. */
const MAX_SCANNED_TEXT_LENGTH = 5_000;

const BIDI_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const DIACRITICS = /[\u0300-\u036f\u0640\u064b-\u065f]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Removes Latin accents and Arabic hamza and vowel marks, which recognisers read unreliably. */
export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(DIACRITICS, '');
}

/** Returns trimmed, non-empty lines with Western digits and single spaces, joined by \n. */
export function normalizeScannedText(text: string): string {
  return normalizeDigits(removeDiacritics(text.slice(0, MAX_SCANNED_TEXT_LENGTH)))
    .replace(BIDI_MARKS, '')
    .replace(DASHES, '-')
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}
