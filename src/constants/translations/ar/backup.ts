import type { backup as english } from '../en/backup';
import type { TranslationOf } from '../translationOf';

export const backup: TranslationOf<typeof english> = { title: 'النسخ الاحتياطي والاستعادة' };
