import type { scanner as english } from '../en/scanner';
import type { TranslationOf } from '../translationOf';

export const scanner: TranslationOf<typeof english> = {};
