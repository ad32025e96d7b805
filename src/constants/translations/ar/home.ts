import type { home as english } from '../en/home';
import type { TranslationOf } from '../translationOf';

export const home: TranslationOf<typeof english> = {};
