import type { notifications as english } from '../en/notifications';
import type { TranslationOf } from '../translationOf';

export const notifications: TranslationOf<typeof english> = {
  channelName: 'التذكيرات',
  refreshTitle: 'مستحق',
  refreshBody: 'افتح «مستحق» لتبقى تذكيراتك مفعّلة',
  document: {
    today: 'تنتهي الصلاحية اليوم، {{date}}.',
    inDays_zero: 'تنتهي الصلاحية اليوم، {{date}}.',
    inDays_one: 'تنتهي الصلاحية غداً، {{date}}.',
    inDays_two: 'تنتهي الصلاحية بعد يومين، في {{date}}.',
    inDays_few: 'تنتهي الصلاحية بعد {{count}} أيام، في {{date}}.',
    inDays_many: 'تنتهي الصلاحية بعد {{count}} يوماً، في {{date}}.',
    inDays_other: 'تنتهي الصلاحية بعد {{count}} يوم، في {{date}}.',
  },
  salary: {
    today: 'موعد الراتب اليوم، {{date}}.',
    inDays_zero: 'موعد الراتب اليوم، {{date}}.',
    inDays_one: 'موعد الراتب غداً، {{date}}.',
    inDays_two: 'موعد الراتب بعد يومين، في {{date}}.',
    inDays_few: 'موعد الراتب بعد {{count}} أيام، في {{date}}.',
    inDays_many: 'موعد الراتب بعد {{count}} يوماً، في {{date}}.',
    inDays_other: 'موعد الراتب بعد {{count}} يوم، في {{date}}.',
  },
  custom: {
    today: 'الموعد اليوم، {{date}}.',
    inDays_zero: 'الموعد اليوم، {{date}}.',
    inDays_one: 'الموعد غداً، {{date}}.',
    inDays_two: 'الموعد بعد يومين، في {{date}}.',
    inDays_few: 'الموعد بعد {{count}} أيام، في {{date}}.',
    inDays_many: 'الموعد بعد {{count}} يوماً، في {{date}}.',
    inDays_other: 'الموعد بعد {{count}} يوم، في {{date}}.',
  },
};
