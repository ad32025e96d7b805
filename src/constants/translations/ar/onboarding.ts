import type { onboarding as english } from '../en/onboarding';
import type { TranslationOf } from '../translationOf';

export const onboarding: TranslationOf<typeof english> = {
  step: 'الخطوة {{stepNumber}} من {{stepCount}}',
  headline: 'اعرف\nمستحقاتك.',
  otherLanguageHeadline: '\u2066Know what is due.\u2069',
  introduction: 'مكافأة نهاية الخدمة والراتب والإجازة ومواعيد التجديد، لكل من يعمل في الإمارات.',
  disclaimer: {
    title: 'قبل أن تبدأ',
    accept: 'أوافق',
    estimateTitle: 'تقديرات غير رسمية',
    estimateMessage:
      'تستند النتائج إلى قانون العمل لسنة 2021 وإلى الأرقام التي تدخلها، وليست استشارة قانونية.',
    confirmTitle: 'تحقّق لدى الجهات المختصة',
    confirmMessage:
      'قد تختلف شروط عقدك. راجع وزارة الموارد البشرية والتوطين قبل أن تعتمد على أي نتيجة.',
    independentTitle: 'تطبيق مستقل',
    independentMessage: 'لا صلة لتطبيق «مستحق» بالوزارة ولا بأي جهة حكومية.',
  },
  tracking: {
    title: 'الإعلانات وخصوصيتك',
    dataTitle: 'أرقامك تبقى عندك',
    dataMessage: 'الرواتب والتواريخ والوثائق تبقى على هاتفك، ولا تصل إلى المعلنين أبداً.',
    adsTitle: 'الإعلانات تُبقي التطبيق مجانياً',
    adsMessage:
      'إذا سمحت بالتتبّع، يُستخدم المعرّف الإعلاني لهاتفك لتخصيص الإعلانات عبر تطبيقات شركات أخرى.',
    choiceTitle: 'القرار لك',
    choiceMessage: 'يعمل التطبيق كما هو في الحالتين، ويمكنك تغيير اختيارك من الإعدادات.',
    allow: 'السماح بالتتبّع',
    deny: 'عدم السماح',
  },
};
