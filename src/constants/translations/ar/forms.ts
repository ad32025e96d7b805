import type { forms as english } from '../en/forms';
import type { TranslationOf } from '../translationOf';

export const forms: TranslationOf<typeof english> = {
  calculate: 'احسب',
  basicSalary: 'الراتب الأساسي الشهري',
  basicSalaryHint: 'الراتب الأساسي في عقدك، دون البدلات.',
  startDate: 'تاريخ بدء العمل',
  endDate: 'تاريخ انتهاء العمل',
  endDateHint: 'آخر يوم في عملك، شاملاً مدة الإنذار.',
  lastDay: 'آخر يوم، شاملاً مدة الإنذار',
  endDateNotAfterStart: 'يجب أن يكون تاريخ الانتهاء بعد تاريخ البدء.',
  today: 'اليوم',
  in30Days: 'بعد 30 يوماً',
  in90Days: 'بعد 90 يوماً',
  unpaidLeaveDays: 'أيام الإجازة بدون أجر',
  unpaidLeaveTooLong: 'لا يمكن أن تزيد الإجازة بدون أجر على عدد الأيام بين التاريخين ({{max}}).',
  label: 'اسم الحساب',
  labelPlaceholder: 'مثلاً: الوظيفة الحالية',
};
