import type { results as english } from '../en/results';
import type { TranslationOf } from '../translationOf';

export const results: TranslationOf<typeof english> = {};
