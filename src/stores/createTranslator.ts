// Hermes has no Intl.PluralRules. Without this import i18next picks the wrong Arabic forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { ar } from '../constants/translations/ar';
import { en } from '../constants/translations/en';
import type { Language } from '../domain/language';

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: en }, ar: { translation: ar } },
    // React renders text as text, and the PDF template escapes its own values.
    interpolation: { escapeValue: false },
  });
  return translator;
}
