import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { Calculation } from '../../domain/calculation';
import { toCalendarDate } from '../../domain/calendarDate';
import { formatLongDate } from '../../domain/formatDate';
import { useLanguage } from '../../hooks/useLanguage';

/** A blank label is left out, because the header already shows its default. */
export function SavedHeading({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { label, createdAt } = calculation;
  const date = formatLongDate(toCalendarDate(new Date(createdAt)), language);
  return (
    <View accessible>
      {label !== '' && <Text weight="medium">{label}</Text>}
      <Text variant="caption" color="textMuted">
        {t('results.savedOn', { date })}
      </Text>
    </View>
  );
}
