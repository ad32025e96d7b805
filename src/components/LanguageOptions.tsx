import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES } from '../constants/languageNames';
import { LANGUAGES } from '../domain/language';
import { useLanguage } from '../hooks/useLanguage';
import { useTheme } from '../hooks/useTheme';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { RadioCard } from './RadioCard';

export function LanguageOptions({ onSelected }: { onSelected?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const currentLanguage = useLanguage();
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={tw`gap-3`}>
      {LANGUAGES.map((language) => (
        <RadioCard
          key={language}
          title={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => {
            onSelected?.();
            void updateSettings({ language });
          }}
        />
      ))}
    </View>
  );
}
