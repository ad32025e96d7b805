export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Where the currency stands relative to an amount, in reading order. */
export function getCurrencyPosition(language: Language): 'before' | 'after' {
  return language === 'ar' ? 'after' : 'before';
}
