import type { privacy as english } from '../en/privacy';
import type { TranslationOf } from '../translationOf';

export const privacy: TranslationOf<typeof english> = { title: 'سياسة الخصوصية' };
