import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../domain/language';
import { LanguageContext } from '../hooks/useLanguage';
import { useStores } from '../hooks/useStores';

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

/** The language travels by context, not by i18next's event, so a subtree can defer a switch. */
export function LanguageProvider({ language, children }: LanguageProviderProps): ReactElement {
  const { translators } = useStores();
  return (
    <I18nextProvider i18n={translators[language]}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
