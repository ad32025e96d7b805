import type { saved as english } from '../en/saved';
import type { TranslationOf } from '../translationOf';

export const saved: TranslationOf<typeof english> = {
  emptyTitle: 'لا توجد حسابات محفوظة بعد',
  emptyMessage: 'احفظ أي نتيجة لتجدها هنا وتقارنها لاحقاً.',
  freeCount: 'المحفوظات المجانية: {{usedCount}} من {{maxCount}}',
  overFreeLimit: 'حساباتك كلها باقية.',
  saveMore: 'احفظ المزيد مع بريميوم',
  unreadableTitle_zero: 'لا توجد حسابات تعذّرت قراءتها',
  unreadableTitle_one: 'تعذّرت قراءة حساب واحد',
  unreadableTitle_two: 'تعذّرت قراءة حسابين',
  unreadableTitle_few: 'تعذّرت قراءة {{count}} حسابات',
  unreadableTitle_many: 'تعذّرت قراءة {{count}} حساباً',
  unreadableTitle_other: 'تعذّرت قراءة {{count}} حساب',
  unreadableMessage: 'لم يُحذف شيء، وبقية بياناتك سليمة. قد يحلّ تحديث التطبيق المشكلة.',
  deleteTitle: 'حذف هذه النتيجة المحفوظة؟',
  deleteMessage: 'ستُحذف «{{label}}» من هذا الهاتف، ولا يمكن التراجع عن ذلك.',
  deleted: 'تم حذف النتيجة',
};
