import type { saved as english } from '../en/saved';
import type { TranslationOf } from '../translationOf';

export const saved: TranslationOf<typeof english> = {
  emptyTitle: 'لا توجد نتائج محفوظة بعد',
  emptyMessage: 'احفظ أي نتيجة لتجدها هنا وتقارنها لاحقاً.',
  freeCount: 'المحفوظات المجانية: {{usedCount}}\u00A0من\u00A0{{maxCount}}',
  overFreeLimit: 'نتائجك كلها باقية.',
  saveMore: 'احفظ المزيد مع بريميوم',
  unreadableTitle_zero: 'لا توجد نتائج تعذّرت قراءتها',
  unreadableTitle_one: 'تعذّرت قراءة نتيجة واحدة',
  unreadableTitle_two: 'تعذّرت قراءة نتيجتين',
  unreadableTitle_few: 'تعذّرت قراءة {{count}} نتائج',
  unreadableTitle_many: 'تعذّرت قراءة {{count}} نتيجة',
  unreadableTitle_other: 'تعذّرت قراءة {{count}} نتيجة',
  unreadableMessage: 'لم يُحذف شيء، وبقية بياناتك سليمة. قد يحلّ تحديث التطبيق المشكلة.',
  deleteTitle: 'حذف هذه النتيجة المحفوظة؟',
  deleteMessage: 'ستُحذف نتيجة «{{label}}» من هذا الهاتف، ولا يمكن التراجع عن ذلك.',
  deleted: 'تم حذف النتيجة',
};
