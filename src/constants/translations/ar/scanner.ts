import type { scanner as english } from '../en/scanner';
import type { TranslationOf } from '../translationOf';

export const scanner: TranslationOf<typeof english> = {
  title: 'تصوير الهوية',
  framingTitle: 'ضع البطاقة داخل الإطار',
  framingMessage: 'أظهِر تاريخ انتهاء الهوية أو الإقامة أو الجواز.',
  readingTitle: 'تجري قراءة التواريخ',
  privacyNote: 'تُقرأ الصورة على هاتفك ولا تُحفظ.',
  takePhoto: 'التقاط صورة',
  torch: 'الإضاءة',
  typeDate: 'كتابة التاريخ',
  scanAgain: 'إعادة التصوير',
  useDate: 'اعتماد التاريخ',
  datesFound: 'التواريخ المقروءة',
  confirmTitle: 'هل هذا تاريخ الانتهاء؟',
  confirmMessage: 'طابِقه مع وثيقتك قبل اعتماده.',
  chooseTitle: 'ما تاريخ الانتهاء؟',
  chooseMessage: 'لم نتمكّن من تحديده. اختره من القائمة، أو صوّر الوجه الآخر إن لم تجده.',
  expiryDate: 'تاريخ الانتهاء',
  likelyExpiry: 'الأرجح',
  pastDate: 'تاريخ مضى',
  messages: {
    asking: {
      title: 'اسمح باستخدام الكاميرا',
      message: 'يلتقط «مستحق» صورة واحدة ليقرأ تاريخ الانتهاء على هاتفك، ثم يحذفها.',
    },
    denied: {
      title: 'إذن الكاميرا غير مفعّل',
      message: 'اسمح باستخدام الكاميرا من إعدادات هاتفك، أو اكتب التاريخ بنفسك.',
    },
    nothingFound: {
      title: 'لم نجد أي تاريخ',
      message:
        'جرّب الوجه الآخر، فتاريخ الانتهاء في الهويات الإماراتية القديمة على ظهر البطاقة فقط. واحرص على إضاءة جيدة دون انعكاس.',
    },
    recognizerUnavailable: {
      title: 'قراءة الصور غير جاهزة بعد',
      message:
        'تعذّرت قراءة النص الآن. ربما لا يزال هاتفك ينزّل ما يلزم لذلك، فاتصل بالإنترنت وأعد المحاولة بعد قليل.',
    },
    cameraFailed: {
      title: 'تعذّر تشغيل الكاميرا',
      message: 'ربما يستخدمها تطبيق آخر. أغلقه ثم أعد المحاولة.',
    },
  },
};
