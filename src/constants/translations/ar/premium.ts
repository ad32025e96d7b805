import type { premium as english } from '../en/premium';
import type { TranslationOf } from '../translationOf';

export const premium: TranslationOf<typeof english> = {};
