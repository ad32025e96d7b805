import type { saved as english } from '../en/saved';
import type { TranslationOf } from '../translationOf';

export const saved: TranslationOf<typeof english> = {};
