import type { results as english } from '../en/results';
import type { TranslationOf } from '../translationOf';

export const results: TranslationOf<typeof english> = {
  dayUnit_zero: 'يوم',
  dayUnit_one: 'يوم',
  dayUnit_two: 'يوم',
  dayUnit_few: 'أيام',
  dayUnit_many: 'يوماً',
  dayUnit_other: 'يوم',
};
