import type { backup as english } from '../en/backup';
import type { TranslationOf } from '../translationOf';

export const backup: TranslationOf<typeof english> = {
  title: 'النسخ الاحتياطي والاستعادة',
  calculations: 'النتائج',
  reminders: 'التذكيرات',
  rememberedInputs: 'أرقامك السابقة',
  onThisPhone: 'على هذا الهاتف',
  includesRememberedInputs: 'ومعها آخر راتب أدخلته وتاريخ بدء العمل.',
  nothingToBackUp: 'لا توجد بيانات لنسخها بعد.',
  saveTitle: 'نسخة كاملة في ملف واحد',
  saveMessage: 'بياناتك على هذا الهاتف فقط. احفظ الملف في مكان آخر تحسّباً لفقدان الهاتف.',
  restoreTitle: 'استعدها على أي هاتف',
  restoreMessage: 'تضيف الاستعادة ما ينقصك ولا تستبدل شيئاً، وتراجع ما ستضيفه أولاً.',
  salaryNotice: 'يحتوي الملف على أرقام راتبك وهو غير مشفّر، فاحفظه في مكان آمن.',
  unreadableRecords: 'لا تشمل النسخة العناصر التي تعذّرت قراءتها على هذا الهاتف.',
  save: 'حفظ نسخة احتياطية',
  saveFailed: 'تعذّرت مشاركة النسخة. أفرغ بعض المساحة ثم أعد المحاولة.',
  chooseFile: 'الاستعادة من ملف',
  chooseAnotherFile: 'اختيار ملف آخر',
  preview: {
    createdOn: 'نسخة بتاريخ {{date}}',
    changes: 'ما ستضيفه الاستعادة',
    addedCount: 'الجديد: {{number}}',
    nothingAdded: 'لا شيء',
    existingCount: 'الموجود لديك: {{number}}',
    excludedCount: 'المستبعد: {{number}}',
    inputsAdded: 'مشمولة',
    inputsAddedMessage: 'الراتب وتاريخ بدء العمل',
    inputsKeptMessage: 'تبقى بياناتك الحالية',
    nothingNew: 'لا جديد في هذه النسخة لإضافته.',
    nothingOverwritten: 'لن يُستبدل أو يُحذف أي شيء موجود على هذا الهاتف.',
    freeLimitTitle: 'بعض العناصر يتطلب بريميوم',
    freeLimitMessage:
      'تتّسع الباقة المجانية لنتيجة واحدة و{{reminderLimit}} تذكيرات، لذا نبدأ بأحدث نتيجة وأقرب التذكيرات. احتفظ بالملف لتستعيد البقية لاحقاً.',
    seePremium: 'تعرّف على بريميوم',
    maxLimitTitle: 'لا متّسع لبعض العناصر',
    maxLimitMessage:
      'يتّسع التطبيق لـ{{calculationLimit}} نتيجة و{{reminderLimit}} تذكير. احذف بعضها ثم استعد الملف مرة أخرى.',
    restore: 'استعادة البيانات',
    restored: 'تمت استعادة النسخة',
    partlyRestored: 'تمت استعادة جزء من النسخة',
  },
  refusal: {
    nothingChanged: 'لم يتغيّر شيء على هذا الهاتف',
    notJson: {
      title: 'تعذّرت قراءة هذا الملف',
      message: 'هذا ملف من نوع آخر. اختر ملف النسخة الاحتياطية الأصلي.',
    },
    notBackup: {
      title: 'هذا الملف ليس نسخة احتياطية من «مستحق»',
      message: 'اختر الملف الذي يبدأ اسمه هكذا:\n\u2066mustahaq-backup\u2069',
    },
    damaged: {
      title: 'هذه النسخة تالفة',
      message: 'جزء منها ناقص أو معدَّل. جرّب الملف الأصلي أو نسخة أخرى.',
    },
    newerVersion: {
      title: 'هذه النسخة من إصدار أحدث',
      message: 'حدّث التطبيق ثم اختر الملف مرة أخرى.',
    },
    tooLarge: {
      title: 'حجم الملف يتجاوز 5 ميغابايت',
      message: 'النسخ الاحتياطية أصغر من ذلك دائماً. تأكد أنك اخترت الملف الصحيح.',
    },
    readFailed: {
      title: 'تعذّر فتح الملف',
      message:
        'تأكد من أنه ملف النسخة الاحتياطية. إن كان في التخزين السحابي فنزّله أولاً، وإن عدّلته فاحفظه بترميز \u2066UTF-8\u2069.',
    },
  },
};
