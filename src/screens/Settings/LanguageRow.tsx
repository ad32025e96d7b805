import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageOptions } from '../../components/LanguageOptions';
import { ListItem } from '../../components/ListItem';
import { Sheet } from '../../components/Sheet';
import { LANGUAGE_NAMES } from '../../constants/languageNames';
import { useLanguage } from '../../hooks/useLanguage';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListItem
        icon={Languages}
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language')} onClose={closeSheet}>
          <LanguageOptions onSelected={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
