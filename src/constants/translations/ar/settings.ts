import type { settings as english } from '../en/settings';
import type { TranslationOf } from '../translationOf';

export const settings: TranslationOf<typeof english> = {
  preferences: 'التفضيلات',
  language: 'اللغة',
  pensionRate: 'نسبة اشتراك المعاش',
  pensionRateLabel: 'نسبة اشتراكك',
  pensionRateHint: 'يبدأ حساب صافي الراتب بهذه النسبة للمواطنين.',
  pensionRateSaved: 'تم حفظ النسبة',
  tracking: 'التتبّع الإعلاني',
  trackingStatus: { unknown: 'لم تختر بعد', granted: 'مسموح', denied: 'غير مسموح' },
  trackingSystemHint: 'هذا الاختيار محفوظ في إعدادات هاتفك، ويمكنك تغييره من «السماح بالتتبع».',
  data: 'بياناتك',
  about: 'عن التطبيق',
  disclaimer: 'إخلاء المسؤولية',
  version: 'الإصدار {{version}}',
  unreadableRecord:
    'تعذّرت قراءة بعض إعداداتك أو أرقامك السابقة، فاستُخدمت القيم الافتراضية. لم يتأثر أي شيء آخر.',
  deleteAll: {
    action: 'حذف كل البيانات',
    title: 'حذف كل البيانات؟',
    message:
      'ستُحذف من هذا الهاتف نتائجك وتذكيراتك وإشعاراتها وأرقامك السابقة وتفضيلاتك، ولا يمكن التراجع عن ذلك.\n\nتبقى اللغة وموافقتك على إخلاء المسؤولية واختيار التتبّع واشتراك بريميوم.',
    confirm: 'حذف كل شيء',
    deleted: 'تم حذف كل البيانات',
    incomplete: 'حُذفت سجلاتك، لكن قد تبقى بعض الإشعارات أو الملفات أو التفضيلات. أعد المحاولة.',
  },
  sources: {
    title: 'المصادر',
    introduction: 'تستند التقديرات إلى هذه القوانين بصيغتها السارية في يناير 2027.',
    labourLawTitle: 'المرسوم بقانون اتحادي رقم (33) لسنة 2021',
    labourLawMessage:
      'مكافأة نهاية الخدمة (المادة 51)، والإجازة السنوية (29)، والإجازة بدون أجر (33)، وفترة التجربة (9)، ومدة الإنذار (43)، والسداد خلال 14 يوماً (53)، واحتساب السنة والشهر (67).',
    cabinetResolutionTitle: 'قرار مجلس الوزراء رقم (1) لسنة 2022',
    cabinetResolutionMessage: 'البدل النقدي عن الإجازة (المادة 19).',
    pensionLawsTitle: 'القانون رقم (7) لسنة 1999 والمرسوم بقانون رقم (57) لسنة 2023',
    pensionLawsMessage: 'نسب اشتراك المواطنين في المعاش، وراتب حساب الاشتراك وحدوده.',
    authorities: 'تحقّق لدى الجهات المختصة',
    labourMinistry: 'وزارة الموارد البشرية والتوطين',
    pensionAuthority: 'الهيئة العامة للمعاشات',
    identityAuthority: 'الهيئة الاتحادية للهوية والجنسية',
  },
};
