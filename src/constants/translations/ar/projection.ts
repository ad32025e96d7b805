import type { projection as english } from '../en/projection';
import type { TranslationOf } from '../translationOf';

export const projection: TranslationOf<typeof english> = {
  title: 'إذا بقيت في عملك',
  leavingOn: 'إذا تركت العمل في {{date}}',
  more: 'بزيادة {{amount}}',
  less: 'أقل بمقدار {{amount}}',
  unchanged: 'دون تغيير',
  chartLabel: 'تاريخ ترك العمل',
  nextMonth: 'بعد شهر',
  previousMonth: 'قبل شهر',
  extraMonths: { plus3: 'بعد 3 أشهر', plus6: 'بعد 6 أشهر', plus12: 'بعد سنة' },
  milestones: { oneYearDate: 'سنة', fiveYearDate: '5 سنوات', capDate: 'الحد الأقصى' },
  assumption:
    'اسحب الرسم لاختيار تاريخ آخر. يفترض التقدير بقاء راتبك الحالي وعدم أخذ إجازة أخرى بدون أجر.',
};
