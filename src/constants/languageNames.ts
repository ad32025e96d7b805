/** Each language is named in itself, so that its readers find it whatever the current language. */
export const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' } as const;
