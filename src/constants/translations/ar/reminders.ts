import type { reminders as english } from '../en/reminders';
import type { TranslationOf } from '../translationOf';

export const reminders: TranslationOf<typeof english> = {};
